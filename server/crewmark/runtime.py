from dataclasses import dataclass

from crewmark.clock import Clock
from crewmark.database import Database
from crewmark.integrations.mailer import Mailer
from crewmark.integrations.push_sender import PushSender
from crewmark.integrations.transcriber import Transcriber
from crewmark.integrations.translator import Translator
from crewmark.settings import Settings


@dataclass(frozen=True)
class Runtime:
    """The server's dependencies. An entry point chooses the implementations."""

    settings: Settings
    database: Database
    clock: Clock
    mailer: Mailer
    push_sender: PushSender | None
    translator: Translator | None
    transcriber: Transcriber
    push_retry_delay_seconds: float = 2
