"""What a service function receives: its transaction, the time and the caller."""

from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.orm import Session

from crewmark.business_day import BusinessCalendar
from crewmark.members.models import Role
from crewmark.notifications.messages import PushMessage
from crewmark.orm import Base


@dataclass(frozen=True)
class CurrentMember:
    """One of the caller's active memberships."""

    id: str
    location_id: str
    business_id: str
    role: Role
    display_name: str
    role_tags: list[str]
    calendar: BusinessCalendar

    @property
    def is_manager(self) -> bool:
        """Owners are managers too."""
        return self.role != Role.STAFF


@dataclass(frozen=True)
class CurrentUser:
    id: str
    email: str
    name: str
    locale: str
    session_id: str
    members_by_location_id: dict[str, CurrentMember]

    @property
    def display_name(self) -> str:
        """The name that a new membership starts with."""
        return self.name or self.email.partition("@")[0]


@dataclass
class TransactionContext:
    session: Session
    now: datetime
    # Sent after the commit, and discarded on a rollback.
    pushes: list[PushMessage] = field(default_factory=list, kw_only=True)

    def insert(self, record: Base) -> None:
        """Insert at once, so that defaults are filled in and later rows can reference it."""
        self.session.add(record)
        self.session.flush()


@dataclass
class RequestContext(TransactionContext):
    user: CurrentUser

    @property
    def creation_fields(self) -> dict[str, object]:
        """The constructor arguments that every ClientRecord needs."""
        return {"created_by_user_id": self.user.id, "created_at": self.now}
