from fastapi import APIRouter

from crewmark.members import detail, machines, service
from crewmark.members.invite_router import router as invite_router
from crewmark.members.schemas import (
    MemberCreate,
    MemberDetail,
    MemberLocationCreate,
    MemberResponse,
    MemberUpdate,
)
from crewmark.pagination import Page
from crewmark.schemas import Id, LocationIdQuery
from crewmark.transactions import UserRunner

router = APIRouter(tags=["members"])


@router.get("/members")
async def list_members(location_id: LocationIdQuery, runner: UserRunner) -> Page[MemberResponse]:
    return await runner.read(service.list_members, location_id)


@router.post("/members", status_code=201)
async def create_member(body: MemberCreate, runner: UserRunner) -> MemberResponse:
    return await runner.write(machines.create_machine, body)


@router.get("/members/{member_id}")
async def get_member(member_id: Id, runner: UserRunner) -> MemberDetail:
    return await runner.read(detail.get_member_detail, member_id)


@router.patch("/members/{member_id}")
async def update_member(member_id: Id, body: MemberUpdate, runner: UserRunner) -> MemberResponse:
    return await runner.write(service.update_member, member_id, body)


@router.delete("/members/{member_id}", status_code=204)
async def delete_member(member_id: Id, runner: UserRunner) -> None:
    await runner.write(service.delete_member, member_id)


@router.post("/members/{member_id}/locations")
async def add_member_to_location(
    member_id: Id, body: MemberLocationCreate, runner: UserRunner
) -> MemberResponse:
    return await runner.write(service.add_member_to_location, member_id, body)


router.include_router(invite_router)
