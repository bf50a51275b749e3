from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.businesses import overview, plans, service, summary
from crewmark.businesses.schemas import (
    BusinessCreate,
    BusinessResponse,
    BusinessUpdate,
    LocationCreate,
    LocationOverview,
    LocationResponse,
    LocationSummary,
    LocationUpdate,
    PlanUsage,
)
from crewmark.businesses.timezones import list_current_timezones
from crewmark.pagination import Page
from crewmark.schemas import Id, Name
from crewmark.transactions import UserRunner

router = APIRouter(tags=["businesses"])


@router.post("/businesses", status_code=201)
async def create_business(body: BusinessCreate, runner: UserRunner) -> BusinessResponse:
    return await runner.write(service.create_business, body)


@router.patch("/businesses/{business_id}")
async def update_business(
    business_id: Id, body: BusinessUpdate, runner: UserRunner
) -> BusinessResponse:
    return await runner.write(service.update_business, business_id, body)


@router.delete("/businesses/{business_id}", status_code=204)
async def delete_business(
    business_id: Id,
    name: Annotated[Name, Query(description="The business's name, typed as confirmation.")],
    runner: UserRunner,
) -> None:
    # One transaction a location, so that other businesses' writes are served in between.
    has_locations = True
    while has_locations:
        has_locations = await runner.write(service.delete_next_location, business_id, name)


@router.get("/businesses/{business_id}/usage")
async def get_plan_usage(business_id: Id, runner: UserRunner) -> PlanUsage:
    return await runner.read(plans.get_plan_usage, business_id)


@router.get("/businesses/{business_id}/overview")
async def get_overview(business_id: Id, runner: UserRunner) -> Page[LocationOverview]:
    return await runner.read(overview.get_overview, business_id)


@router.post("/locations", status_code=201)
async def create_location(body: LocationCreate, runner: UserRunner) -> LocationResponse:
    return await runner.write(service.create_location, body)


@router.get("/locations/{location_id}/summary")
async def get_location_summary(location_id: Id, runner: UserRunner) -> LocationSummary:
    return await runner.read(summary.get_location_summary, location_id)


@router.patch("/locations/{location_id}")
async def update_location(
    location_id: Id, body: LocationUpdate, runner: UserRunner
) -> LocationResponse:
    return await runner.write(service.update_location, location_id, body)


@router.get("/timezones")
async def list_timezones() -> Page[str]:
    return Page(items=list_current_timezones())
