from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.pagination import Page
from crewmark.schemas import Id, LocationIdQuery
from crewmark.shifts import clock, editing, queries
from crewmark.shifts.schemas import (
    AttendanceResponse,
    ClockInRequest,
    ClockOutRequest,
    CurrentShiftResponse,
    LocationDayQuery,
    ReviewQueueQuery,
    ShiftApproval,
    ShiftChange,
    ShiftCorrection,
    ShiftCreate,
    ShiftDetailResponse,
    ShiftListQuery,
    ShiftNoteUpdate,
    ShiftResponse,
    WeekHoursResponse,
)
from crewmark.transactions import UserRunner

router = APIRouter(prefix="/shifts", tags=["shifts"])


@router.post("/clock-in", status_code=201)
async def clock_in(body: ClockInRequest, runner: UserRunner) -> ShiftResponse:
    return await runner.write(clock.clock_in, body)


@router.post("/clock-out")
async def clock_out(body: ClockOutRequest, runner: UserRunner) -> ShiftResponse:
    return await runner.write(clock.clock_out, body)


@router.get("/current")
async def get_current_shift(
    location_id: LocationIdQuery, runner: UserRunner
) -> CurrentShiftResponse:
    return await runner.read(queries.get_current_shift, location_id)


@router.get("/attendance")
async def get_attendance(
    query: Annotated[LocationDayQuery, Query()], runner: UserRunner
) -> AttendanceResponse:
    return await runner.read(queries.get_attendance, query)


@router.get("/review-queue")
async def list_review_queue(
    query: Annotated[ReviewQueueQuery, Query()], runner: UserRunner
) -> Page[ShiftResponse]:
    return await runner.read(queries.list_review_queue, query)


@router.get("/my-week")
async def get_own_week(
    query: Annotated[LocationDayQuery, Query()], runner: UserRunner
) -> WeekHoursResponse:
    return await runner.read(queries.get_own_week, query)


@router.get("")
async def list_shifts(
    query: Annotated[ShiftListQuery, Query()], runner: UserRunner
) -> Page[ShiftResponse]:
    return await runner.read(queries.list_shifts, query)


@router.post("", status_code=201)
async def create_manual_shift(body: ShiftCreate, runner: UserRunner) -> ShiftResponse:
    return await runner.write(editing.create_manual_shift, body)


@router.get("/{shift_id}")
async def get_shift(shift_id: Id, runner: UserRunner) -> ShiftDetailResponse:
    return await runner.read(queries.get_shift_detail, shift_id)


@router.patch("/{shift_id}")
async def correct_shift(shift_id: Id, body: ShiftCorrection, runner: UserRunner) -> ShiftResponse:
    return await runner.write(editing.correct_shift, shift_id, body)


@router.post("/{shift_id}/clock-out")
async def clock_out_member(shift_id: Id, body: ShiftChange, runner: UserRunner) -> ShiftResponse:
    return await runner.write(editing.clock_out_member, shift_id, body)


@router.post("/{shift_id}/void")
async def void_shift(shift_id: Id, body: ShiftChange, runner: UserRunner) -> ShiftResponse:
    return await runner.write(editing.void_shift, shift_id, body)


@router.post("/{shift_id}/approve")
async def approve_shift(
    shift_id: Id, runner: UserRunner, body: ShiftApproval | None = None
) -> ShiftResponse:
    return await runner.write(editing.approve_shift, shift_id, body)


@router.put("/{shift_id}/note")
async def set_shift_note(shift_id: Id, body: ShiftNoteUpdate, runner: UserRunner) -> ShiftResponse:
    return await runner.write(clock.set_member_note, shift_id, body)
