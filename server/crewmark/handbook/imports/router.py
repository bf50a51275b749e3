from fastapi import APIRouter

from crewmark.handbook.imports import service
from crewmark.handbook.imports.processing import process_import
from crewmark.handbook.imports.schemas import ProcedureImportCreate, ProcedureImportResponse
from crewmark.schemas import Id
from crewmark.transactions import UserRunner, create_system_runner

router = APIRouter(prefix="/procedure-imports")


@router.post("", status_code=202)
async def create_procedure_import(
    body: ProcedureImportCreate, runner: UserRunner
) -> ProcedureImportResponse:
    record = await runner.write(service.create_import, body)
    if not record:
        return await runner.read(service.get_import, body.id)
    # A system runner, so that the import finishes even if its author signs out meanwhile.
    system_runner = create_system_runner(runner.runtime, runner.background_tasks)
    runner.background_tasks.add_task(process_import, system_runner, record)
    return ProcedureImportResponse.model_validate(record)


@router.get("/{import_id}")
async def get_procedure_import(import_id: Id, runner: UserRunner) -> ProcedureImportResponse:
    return await runner.read(service.get_import, import_id)
