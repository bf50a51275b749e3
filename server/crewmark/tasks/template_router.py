from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.schemas import Id
from crewmark.tasks import supervision, template_queries, templates
from crewmark.tasks.schemas import TaskReasonRequest
from crewmark.tasks.template_schemas import (
    TaskTemplateCreate,
    TaskTemplatePage,
    TaskTemplateQuery,
    TaskTemplateResponse,
    TaskTemplateUpdate,
)
from crewmark.transactions import UserRunner

router = APIRouter(prefix="/task-templates")


@router.get("")
async def list_task_templates(
    query: Annotated[TaskTemplateQuery, Query()], runner: UserRunner
) -> TaskTemplatePage:
    return await runner.read(template_queries.list_templates, query)


@router.post("", status_code=201)
async def create_task_template(
    body: TaskTemplateCreate, runner: UserRunner
) -> TaskTemplateResponse:
    return await runner.write(templates.create_template, body)


@router.get("/{template_id}")
async def get_task_template(template_id: Id, runner: UserRunner) -> TaskTemplateResponse:
    return await runner.read(template_queries.get_template, template_id)


@router.patch("/{template_id}")
async def update_task_template(
    template_id: Id, body: TaskTemplateUpdate, runner: UserRunner
) -> TaskTemplateResponse:
    return await runner.write(templates.update_template, template_id, body)


@router.post("/{template_id}/skip-overdue", status_code=204)
async def skip_overdue_tasks(template_id: Id, body: TaskReasonRequest, runner: UserRunner) -> None:
    await runner.write(supervision.skip_overdue_tasks, template_id, body.reason)
