from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from crewmark.food_safety.check_outcomes import CheckOutcome
from crewmark.pagination import PageQuery
from crewmark.schemas import ApiModel, Id, Instant, Reason, Text
from crewmark.tasks.models import CheckKind


class TempLogCreate(ApiModel):
    id: Id
    equipment_id: Id
    value_c: Annotated[float, Field(ge=-100, le=200, strict=True)]
    note: Annotated[Text, Field(max_length=2000)] | None = None
    occurred_at: Instant | None = None


class TempLogMistakeRequest(ApiModel):
    reason: Reason


class TempLogQuery(PageQuery):
    equipment_id: Id


class TempLogMistake(ApiModel):
    reason: str
    marked_by_name: str
    marked_at: datetime


class TempLogResponse(ApiModel):
    id: str
    location_id: str
    equipment_id: str
    business_day: date
    value_c: float
    min_c: float
    max_c: float
    passed: bool = Field(serialization_alias="pass")
    note: str
    logged_by: str
    logged_by_name: str
    logged_at: datetime
    received_at: datetime
    mistake: TempLogMistake | None


class TemperatureUnitResponse(ApiModel):
    id: str
    name: str
    min_c: float
    max_c: float
    # Newest first, without mistakes.
    recent_logs: list[TempLogResponse]


class CheckQuery(PageQuery):
    location_id: Id
    kind: CheckKind


class CheckSignOff(ApiModel):
    text: str
    checked_by_name: str | None
    checked_at: datetime | None


class CheckResponse(ApiModel):
    task_id: str
    title: str
    business_day: date
    due_at: datetime
    outcome: CheckOutcome
    signed_by_name: str | None
    signed_at: datetime | None
    received_at: datetime | None
    skip_reason: str | None
    photo_path: str | None
    sign_offs: list[CheckSignOff]
