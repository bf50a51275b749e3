from fastapi import APIRouter

from crewmark.businesses import service
from crewmark.businesses.schemas import (
    BusinessCreate,
    BusinessResponse,
    LocationResponse,
    LocationUpdate,
    get_timezone_names,
)
from crewmark.pagination import Page
from crewmark.schemas import Id
from crewmark.transactions import UserRunner

router = APIRouter(tags=["businesses"])


@router.post("/businesses", status_code=201)
async def create_business(body: BusinessCreate, runner: UserRunner) -> BusinessResponse:
    return await runner.write(service.create_business, body)


@router.patch("/locations/{location_id}")
async def update_location(
    location_id: Id, body: LocationUpdate, runner: UserRunner
) -> LocationResponse:
    return await runner.write(service.update_location, location_id, body)


@router.get("/timezones")
async def list_timezones() -> Page[str]:
    return Page(items=sorted(get_timezone_names()))
