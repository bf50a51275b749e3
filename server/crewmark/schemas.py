"""The base model and the field types that the domains' schemas share."""

from datetime import UTC, date, datetime
from typing import Annotated

from fastapi import Query
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"
MAX_TITLE_LENGTH = 200


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def collapse_whitespace(text: str) -> str:
    # Python counts four control characters as whitespace that Pydantic's trimming leaves.
    if not (words := text.split()):
        raise ValueError("must not be blank")
    return " ".join(words)


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


Id = Annotated[str, StringConstraints(pattern=UUID_PATTERN, to_lower=True)]

LocationIdQuery = Annotated[Id, Query(alias="locationId")]
# Trimmed text. PostgreSQL cannot store NUL. Each use adds its own length limits.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

Name = Annotated[Text, Field(min_length=1, max_length=100), AfterValidator(collapse_whitespace)]
Title = Annotated[
    Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH), AfterValidator(collapse_whitespace)
]
RoleTag = Annotated[Text, Field(min_length=1, max_length=40), AfterValidator(collapse_whitespace)]
Reason = Annotated[Text, Field(min_length=1, max_length=500)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
LanguageCode = Annotated[str, StringConstraints(pattern=r"^[a-z]{2,3}(-[A-Za-z]{2,4})?$")]

# The bounds keep date arithmetic on client values from overflowing.
Day = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2199, 12, 31))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
]
