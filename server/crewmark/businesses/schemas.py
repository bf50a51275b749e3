from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field

from crewmark.businesses.models import Module, Plan
from crewmark.businesses.timezones import get_accepted_timezones
from crewmark.schemas import ApiModel, Id, LanguageCode, Name, Text


def validate_timezone(timezone: str) -> str:
    if timezone not in get_accepted_timezones():
        raise ValueError("not an IANA time zone name")
    return timezone


Timezone = Annotated[Text, AfterValidator(validate_timezone)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class LocationResponse(ApiModel):
    id: str
    business_id: str
    name: str
    lat: float | None
    lng: float | None
    radius_m: int
    timezone: str
    day_start_hour: int
    language: str
    translate_to: list[str]


class LocationCreate(ApiModel):
    id: Id
    business_id: Id
    name: Name
    timezone: Timezone
    language: LanguageCode


class LocationUpdate(ApiModel):
    name: Name | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_m: Annotated[int, Field(ge=25, le=1000)] | None = None
    timezone: Timezone | None = None
    day_start_hour: Annotated[int, Field(ge=0, le=23)] | None = None
    language: LanguageCode | None = None
    translate_to: Annotated[list[LanguageCode], Field(max_length=20)] | None = None


class BusinessSummary(ApiModel):
    id: str
    name: str
    owner_id: str
    plan: Plan
    staff_limit: int
    module_limit: int
    enabled_modules: list[Module]


class BusinessResponse(BusinessSummary):
    locations: list[LocationResponse] = Field(default_factory=list)


class BusinessCreate(ApiModel):
    id: Id
    name: Name
    location_name: Name
    timezone: Timezone
    language: LanguageCode


class BusinessUpdate(ApiModel):
    name: Name | None = None
    enabled_modules: Annotated[list[Module], Field(max_length=10)] | None = None


class PlanUsage(ApiModel):
    plan: Plan
    staff_limit: int
    active_people_count: int


class LocationSummary(ApiModel):
    has_team: bool = Field(description="Another person has joined, or an invite is pending.")
    has_any_template: bool
    review_shift_count: int
    temperature_fail_count: int
    open_question_count: int


class LocationOverview(ApiModel):
    location_id: str
    name: str
    business_day: date
    on_shift_names: list[str]
    task_count: int = Field(description="The day's tasks, without the skipped ones.")
    done_task_count: int
    overdue_task_count: int
    review_shift_count: int
    temperature_fail_count: int
    open_question_count: int
