from pathlib import Path
from secrets import token_urlsafe

from crewmark.clock import Clock
from crewmark.database import Database
from crewmark.integrations.transcriber import create_transcriber
from crewmark.runtime import Runtime
from crewmark.settings import Settings
from dev.fake_translator import FakeTranslator
from dev.fakes import FakeMailer, FakePushSender


def create_dev_settings(data_directory: Path, database_url: str | None = None) -> Settings:
    """Return settings for `data_directory`, ignoring the environment's."""
    data_directory.mkdir(parents=True, exist_ok=True)
    secret_key_path = data_directory / "secret-key"
    if not secret_key_path.exists():
        secret_key_path.write_text(token_urlsafe(32))
    return Settings(
        secret_key=secret_key_path.read_text(),
        database_url=database_url or f"sqlite:///{data_directory / 'crewmark.db'}",
        media_directory=data_directory / "media",
        smtp_url="smtp://127.0.0.1",
        mail_from="Crewmark <crewmark@example.com>",
        push_gateway_url=None,
        translation_url=None,
        transcription_url=None,
    )


def create_dev_runtime(
    settings: Settings, clock: Clock, mailer: FakeMailer, push_sender: FakePushSender
) -> Runtime:
    return Runtime(
        settings=settings,
        database=Database(settings.database_url),
        clock=clock,
        mailer=mailer,
        push_sender=push_sender,
        translator=FakeTranslator(),
        transcriber=create_transcriber(settings),
        push_retry_delay_seconds=0,
    )
