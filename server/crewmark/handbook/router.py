from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.handbook import languages, queries, service
from crewmark.handbook.imports.router import router as import_router
from crewmark.handbook.schemas import (
    ProcedureCreate,
    ProcedureQuery,
    ProcedureResponse,
    ProcedureSummary,
    ProcedureUpdate,
    ProcedureVersionSave,
)
from crewmark.pagination import Page
from crewmark.schemas import Id, LanguageCode, LocationIdQuery
from crewmark.transactions import UserRunner
from crewmark.translations.schemas import TranslationLanguage

router = APIRouter(tags=["handbook"])
router.include_router(import_router)


@router.get("/procedures")
async def list_procedures(
    query: Annotated[ProcedureQuery, Query()], runner: UserRunner
) -> Page[ProcedureSummary]:
    return await runner.read(queries.list_procedures, query)


@router.post("/procedures", status_code=201)
async def create_procedure(body: ProcedureCreate, runner: UserRunner) -> ProcedureResponse:
    return await runner.write(service.create_procedure, body)


@router.get("/procedures/{procedure_id}")
async def get_procedure(procedure_id: Id, runner: UserRunner) -> ProcedureResponse:
    return await runner.read(queries.get_procedure, procedure_id)


@router.patch("/procedures/{procedure_id}")
async def update_procedure(
    procedure_id: Id, body: ProcedureUpdate, runner: UserRunner
) -> ProcedureResponse:
    return await runner.write(service.update_procedure, procedure_id, body)


@router.delete("/procedures/{procedure_id}", status_code=204)
async def delete_procedure(procedure_id: Id, runner: UserRunner) -> None:
    await runner.write(service.delete_procedure, procedure_id)


@router.put("/procedures/{procedure_id}/versions/{language}")
async def save_procedure_version(
    procedure_id: Id, language: LanguageCode, body: ProcedureVersionSave, runner: UserRunner
) -> ProcedureResponse:
    return await runner.write(service.save_version, procedure_id, language, body)


@router.delete("/procedures/{procedure_id}/versions/{language}")
async def delete_procedure_version(
    procedure_id: Id, language: LanguageCode, runner: UserRunner
) -> ProcedureResponse:
    return await runner.write(service.delete_version, procedure_id, language)


@router.get("/procedure-languages")
async def list_procedure_languages(
    location_id: LocationIdQuery, runner: UserRunner
) -> Page[TranslationLanguage]:
    return await runner.read(languages.list_writing_languages, location_id)
