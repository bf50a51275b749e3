from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from crewmark.members.models import MemberKind, Role
from crewmark.members.roster import get_role_tag_key
from crewmark.schemas import ApiModel, Email, Id, Name, RoleTag, Text

MAX_ROLE_TAG_COUNT = 20


def deduplicate_role_tags(role_tags: list[str]) -> list[str]:
    """Keep the first spelling of each tag."""
    role_tags_by_key: dict[str, str] = {}
    for role_tag in role_tags:
        role_tags_by_key.setdefault(get_role_tag_key(role_tag), role_tag)
    return list(role_tags_by_key.values())


RoleTags = Annotated[
    list[RoleTag], Field(max_length=MAX_ROLE_TAG_COUNT), AfterValidator(deduplicate_role_tags)
]
TemperatureLimit = Annotated[float, Field(ge=-100, le=200)]


class MemberResponse(ApiModel):
    id: str
    user_id: str | None
    location_id: str
    kind: MemberKind
    display_name: str
    role: Role
    role_tags: list[str]
    active: bool
    min_c: float | None
    max_c: float | None
    on_shift: bool = Field(False, description="Staff are told only about their own shift.")


class UnassignedTask(ApiModel):
    template_id: str
    title: str


class MemberDetail(MemberResponse):
    email: str | None
    active_location_ids: list[str] = Field(description="Among those that the caller manages.")
    unassigned_tasks: list[UnassignedTask]


class MemberCreate(ApiModel):
    id: Id
    location_id: Id
    kind: Literal[MemberKind.ROBOT, MemberKind.EQUIPMENT]
    display_name: Name
    role_tags: RoleTags = Field(default_factory=list)
    min_c: TemperatureLimit | None = None
    max_c: TemperatureLimit | None = None


class MemberUpdate(ApiModel):
    role: Role | None = None
    role_tags: RoleTags | None = None
    active: bool | None = None
    all_locations: bool | None = Field(
        None, description="With `active: false`, an owner deactivates at every location."
    )
    display_name: Name | None = Field(None, description="For a robot or equipment only.")
    min_c: TemperatureLimit | None = Field(None, description="An explicit null clears the limit.")
    max_c: TemperatureLimit | None = Field(None, description="An explicit null clears the limit.")


class MemberLocationCreate(ApiModel):
    location_id: Id


class InviteCreate(ApiModel):
    id: Id
    location_id: Id
    role: Role
    role_tags: RoleTags = Field(default_factory=list)
    email: Email | None = None


class InviteResponse(ApiModel):
    id: str
    location_id: str
    role: Role
    role_tags: list[str]
    email: str | None
    email_sent: bool
    created_at: datetime
    expires_at: datetime
    code: str = ""


class InviteCodeRequest(ApiModel):
    code: Annotated[Text, Field(min_length=1, max_length=40)]


class InvitePreview(ApiModel):
    business_name: str
    location_name: str
    inviter_name: str
    role: Role
    role_tags: list[str]
