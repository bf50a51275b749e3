"""Configuration, read from CREWMARK_* environment variables."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import (
    AnyUrl,
    Field,
    HttpUrl,
    NameEmail,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

ENVIRONMENT_PREFIX = "CREWMARK_"

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class StorageSettings(BaseSettings):
    """The settings that operator commands need."""

    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True)

    database_url: str = "sqlite:///data/crewmark.db"
    media_directory: Path = Path("data/media")

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except ArgumentError:
            raise ValueError("not a SQLAlchemy URL") from None
        if url.get_backend_name() not in ("sqlite", "postgresql") or not url.database:
            raise ValueError("must name a SQLite file or a PostgreSQL database")
        return database_url


class Settings(StorageSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    smtp_url: SmtpUrl
    mail_from: NameEmail
    push_gateway_url: HttpUrl | None = None
    ios_bundle_id: str = "app.crewmark"
    translation_url: HttpUrl | None = None
    transcription_url: HttpUrl | None = None


SettingsT = TypeVar("SettingsT", bound=StorageSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{ENVIRONMENT_PREFIX}{str(problem['loc'][0]).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None
