from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.errors import ConflictError
from crewmark.pagination import Page
from crewmark.schemas import Id, LocationIdQuery
from crewmark.tasks import completion, overdue, proof, queries, supervision
from crewmark.tasks.schemas import (
    ItemCheckRequest,
    OverdueGroupsResponse,
    OverdueTaskQuery,
    ReopenDayRequest,
    SkipDayRequest,
    TaskActionRequest,
    TaskDayQuery,
    TaskDayResponse,
    TaskPhotoRequest,
    TaskReasonRequest,
    TaskResponse,
)
from crewmark.tasks.template_router import router as template_router
from crewmark.transactions import UserRunner

router = APIRouter(tags=["tasks"])


@router.get("/tasks")
async def list_tasks(
    query: Annotated[TaskDayQuery, Query()], runner: UserRunner
) -> TaskDayResponse:
    return await runner.read(queries.list_day_tasks, query)


@router.get("/tasks/overdue-groups")
async def list_overdue_task_groups(
    location_id: LocationIdQuery, runner: UserRunner
) -> OverdueGroupsResponse:
    return await runner.read(overdue.list_overdue_groups, location_id)


@router.get("/tasks/overdue")
async def list_overdue_tasks(
    query: Annotated[OverdueTaskQuery, Query()], runner: UserRunner
) -> Page[TaskResponse]:
    return await runner.read(overdue.list_overdue_tasks, query)


@router.post("/tasks/skip-day")
async def skip_task_day(body: SkipDayRequest, runner: UserRunner) -> TaskDayResponse:
    return await runner.write(supervision.skip_day, body)


@router.post("/tasks/reopen-day")
async def reopen_task_day(body: ReopenDayRequest, runner: UserRunner) -> TaskDayResponse:
    return await runner.write(supervision.reopen_day, body)


@router.get("/tasks/{task_id}")
async def get_task(task_id: Id, runner: UserRunner) -> TaskResponse:
    return await runner.read(queries.get_task, task_id)


@router.put("/tasks/{task_id}/items/{item_id}")
async def set_task_item_check(
    task_id: Id, item_id: Id, body: ItemCheckRequest, runner: UserRunner
) -> TaskResponse:
    return await runner.write(proof.set_item_check, task_id, item_id, body)


@router.put("/tasks/{task_id}/photo")
async def set_task_photo(task_id: Id, body: TaskPhotoRequest, runner: UserRunner) -> TaskResponse:
    result = await runner.write(proof.set_photo, task_id, body)
    if isinstance(result, ConflictError):
        raise result
    return result


@router.post("/tasks/{task_id}/complete")
async def complete_task(task_id: Id, body: TaskActionRequest, runner: UserRunner) -> TaskResponse:
    return await runner.write(completion.complete_task, task_id, body)


@router.post("/tasks/{task_id}/undo")
async def undo_task_completion(
    task_id: Id, body: TaskActionRequest, runner: UserRunner
) -> TaskResponse:
    return await runner.write(completion.undo_completion, task_id, body)


@router.post("/tasks/{task_id}/reopen")
async def reopen_task(task_id: Id, body: TaskReasonRequest, runner: UserRunner) -> TaskResponse:
    return await runner.write(supervision.reopen_task, task_id, body.reason)


@router.post("/tasks/{task_id}/skip")
async def skip_task(task_id: Id, body: TaskReasonRequest, runner: UserRunner) -> TaskResponse:
    return await runner.write(supervision.skip_task, task_id, body.reason)


router.include_router(template_router)
