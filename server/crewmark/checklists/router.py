from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.checklists import service
from crewmark.checklists.schemas import (
    ChecklistCreate,
    ChecklistQuery,
    ChecklistResponse,
    ChecklistUpdate,
)
from crewmark.pagination import Page
from crewmark.schemas import Id
from crewmark.transactions import UserRunner

router = APIRouter(prefix="/checklists", tags=["checklists"])


@router.get("")
async def list_checklists(
    query: Annotated[ChecklistQuery, Query()], runner: UserRunner
) -> Page[ChecklistResponse]:
    return await runner.read(service.list_checklists, query)


@router.post("", status_code=201)
async def create_checklist(body: ChecklistCreate, runner: UserRunner) -> ChecklistResponse:
    return await runner.write(service.create_checklist, body)


@router.get("/{checklist_id}")
async def get_checklist(checklist_id: Id, runner: UserRunner) -> ChecklistResponse:
    return await runner.read(service.get_checklist, checklist_id)


@router.patch("/{checklist_id}")
async def update_checklist(
    checklist_id: Id, body: ChecklistUpdate, runner: UserRunner
) -> ChecklistResponse:
    return await runner.write(service.update_checklist, checklist_id, body)


@router.delete("/{checklist_id}", status_code=204)
async def delete_checklist(checklist_id: Id, runner: UserRunner) -> None:
    await runner.write(service.delete_checklist, checklist_id)
