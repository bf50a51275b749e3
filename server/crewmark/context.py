"""What a service function receives: its transaction, the time and the caller."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache, cached_property
from typing import Any, TypeVar

from sqlalchemy import Connection, CursorResult, Executable, Select, bindparam, select
from sqlalchemy.orm import Session

from crewmark.business_day import BusinessCalendar
from crewmark.errors import NotFoundError
from crewmark.members.models import Role
from crewmark.notifications.messages import PushMessage
from crewmark.orm import Base, Record

RecordT = TypeVar("RecordT", bound=Record)
StatementParameters = Mapping[str, Any] | Sequence[Mapping[str, Any]]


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


@cache
def build_id_query(model: type[Record]) -> Select[Any]:
    return select(model).where(model.id == bindparam("id"))


@dataclass
class TransactionContext:
    session: Session
    now: datetime
    # Sent after the commit, and discarded on a rollback.
    pushes: list[PushMessage] = field(default_factory=list, kw_only=True)

    @cached_property
    def _connection(self) -> Connection:
        return self.session.connection()

    def insert(self, record: Base) -> None:
        """Insert at once, so that defaults are filled in and later rows can reference it."""
        self.session.add(record)
        self.session.flush()

    def find_record(self, model: type[RecordT], record_id: str) -> RecordT | None:
        """Load by id. `Session.get` builds its statement on every call, at twice the cost."""
        record: RecordT | None = self.session.scalar(build_id_query(model), {"id": record_id})
        return record

    def require_record(self, model: type[RecordT], record_id: str) -> RecordT:
        """Load by id, or refuse in the same words as for a record at another location."""
        record = self.find_record(model, record_id)
        if not record:
            raise NotFoundError("Record")
        return record

    def execute(
        self, statement: Executable, parameters: StatementParameters
    ) -> CursorResult[*tuple[Any, ...]]:
        """Run a statement that returns no ORM objects, without the ORM's cost per call."""
        if self.session.autoflush:
            self.session.flush()
        return self._connection.execute(statement, parameters)

    def fetch_dicts(
        self, statement: Executable, parameters: StatementParameters
    ) -> list[dict[str, Any]]:
        """Return rows as dicts, which Pydantic reads several times faster than a Row."""
        result = self.execute(statement, parameters)
        columns = list(result.keys())
        return [dict(zip(columns, row, strict=True)) for row in result.all()]


@dataclass
class RequestContext(TransactionContext):
    user: CurrentUser

    @property
    def creation_fields(self) -> dict[str, object]:
        """The constructor arguments that every ClientRecord needs."""
        return {"created_by_user_id": self.user.id, "created_at": self.now}
