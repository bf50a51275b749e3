"""The declarative base and the column types that the domains' models share."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import uuid4

from sqlalchemy import (
    JSON,
    DateTime,
    Dialect,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    TypeDecorator,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime in Python, stored as naive UTC in every database."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


def generate_id() -> str:
    return str(uuid4())


class Base(DeclarativeBase):
    # SQLite migrations can alter only constraints that have names.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: UtcDateTime,
        list[str]: JSON,
        list[int]: JSON,
        dict[str, Any]: JSON,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id, sort_order=-1)


class ClientRecord(Record):
    """A record whose id the client generates. See `crewmark.idempotency`."""

    __abstract__ = True

    # No foreign key: work records outlive the account that created them.
    created_by_user_id: Mapped[str]
    created_at: Mapped[datetime]


# Deleting a business deletes every row below it through these cascades. Every foreign key must
# be the first column of an index, or each deleted row causes a scan of the referencing table.
LocationId = Annotated[str, mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))]
MembershipId = Annotated[
    str, mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), index=True)
]
TaskInstanceId = Annotated[str, mapped_column(ForeignKey("task_instances.id", ondelete="CASCADE"))]
UserId = Annotated[str, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
