from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from crewmark.businesses.schemas import BusinessSummary, LocationResponse
from crewmark.members.models import Role
from crewmark.notifications.models import NotificationKind
from crewmark.schemas import ApiModel, Email, LanguageCode, Name, Text


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


class CodeRequest(ApiModel):
    email: Email
    locale: LanguageCode = Field("en", description="The language of an address with no account.")


class VerifyRequest(CodeRequest):
    code: Annotated[Text, Field(max_length=20), AfterValidator(remove_whitespace)]


class TokenResponse(ApiModel):
    token: str


class UserUpdate(ApiModel):
    name: Name | None = None
    locale: LanguageCode | None = None
    muted_notification_kinds: Annotated[list[NotificationKind], Field(max_length=50)] | None = None


class OwnMembership(ApiModel):
    id: str
    location_id: str
    business_id: str
    role: Role
    display_name: str
    role_tags: list[str]
    location: LocationResponse
    business: BusinessSummary


class UserResponse(ApiModel):
    id: str
    auth_id: str
    name: str
    email: str
    locale: str
    muted_notification_kinds: list[NotificationKind]
    created_at: datetime
    memberships: list[OwnMembership] = Field(default_factory=list)
