"""In-memory stand-ins for the clock, SMTP and the push gateway."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from time import monotonic

from crewmark.integrations.mailer import MailUnavailableError
from crewmark.integrations.push_sender import PushError


class SettableClock:
    """Stands still at the set instant, unless `is_running`."""

    def __init__(self, now: datetime, *, is_running: bool = False) -> None:
        self._is_running = is_running
        self.set_now(now)

    def get_now(self) -> datetime:
        elapsed_seconds = monotonic() - self._set_at if self._is_running else 0
        return self._now + timedelta(seconds=elapsed_seconds)

    def set_now(self, now: datetime) -> None:
        self._now = now
        self._set_at = monotonic()

    def advance(self, **duration: float) -> None:
        self.set_now(self.get_now() + timedelta(**duration))


@dataclass(frozen=True)
class SentMail:
    recipient: str
    subject: str
    text: str


@dataclass
class FakeMailer:
    should_print: bool = False
    is_down: bool = False
    sent: list[SentMail] = field(default_factory=list)

    async def send(self, recipient: str, subject: str, text: str) -> None:
        if self.is_down:
            raise MailUnavailableError
        self.sent.append(SentMail(recipient, subject, text))
        if self.should_print:
            print(f"Mail to {recipient}: {subject}\n{text}\n", flush=True)


@dataclass(frozen=True)
class SentPush:
    user_id: str
    title: str
    body: str
    data: dict[str, str]


@dataclass
class FakePushSender:
    remaining_failure_count: int = 0
    user_ids_without_device: set[str] = field(default_factory=set)
    sent: list[SentPush] = field(default_factory=list)

    async def send(self, user_id: str, title: str, body: str, data: dict[str, str]) -> bool:
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            raise PushError("Simulated gateway failure.")
        if user_id in self.user_ids_without_device:
            return False
        self.sent.append(SentPush(user_id, title, body, data))
        return True
