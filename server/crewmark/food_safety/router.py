from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.food_safety import checks, temp_logs, units
from crewmark.food_safety.schemas import (
    CheckQuery,
    CheckResponse,
    TemperatureUnitResponse,
    TempLogCreate,
    TempLogMistakeRequest,
    TempLogQuery,
    TempLogResponse,
)
from crewmark.pagination import Page
from crewmark.schemas import Id, LocationIdQuery
from crewmark.transactions import UserRunner

router = APIRouter(tags=["food safety"])


@router.get("/temperature-units")
async def list_temperature_units(
    location_id: LocationIdQuery, runner: UserRunner
) -> Page[TemperatureUnitResponse]:
    return await runner.read(units.list_units, location_id)


@router.post("/temp-logs", status_code=201)
async def create_temp_log(body: TempLogCreate, runner: UserRunner) -> TempLogResponse:
    return await runner.write(temp_logs.create_temp_log, body)


@router.get("/temp-logs")
async def list_temp_logs(
    query: Annotated[TempLogQuery, Query()], runner: UserRunner
) -> Page[TempLogResponse]:
    return await runner.read(temp_logs.list_temp_logs, query)


@router.put("/temp-logs/{log_id}/mistake")
async def mark_temp_log_mistake(
    log_id: Id, body: TempLogMistakeRequest, runner: UserRunner
) -> TempLogResponse:
    return await runner.write(temp_logs.mark_mistake, log_id, body)


@router.get("/checks")
async def list_checks(
    query: Annotated[CheckQuery, Query()], runner: UserRunner
) -> Page[CheckResponse]:
    return await runner.read(checks.list_checks, query)
