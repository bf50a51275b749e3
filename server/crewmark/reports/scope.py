"""Authorizes a report request and resolves it to plain data that a worker process can receive."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewmark.business_day import BusinessCalendar
from crewmark.businesses.models import Business, Location
from crewmark.context import RequestContext
from crewmark.errors import NotFoundError, UnprocessableError
from crewmark.localization import LocalizedText, get_base_language
from crewmark.members.access import require_manager, require_owner
from crewmark.members.models import Membership
from crewmark.reports.schemas import ReportQuery

MAX_DAY_COUNT = 366


class ReportLocation(NamedTuple):
    name: str
    calendar: BusinessCalendar


@dataclass(frozen=True, kw_only=True)
class ReportScope:
    business_name: str
    # By id, in the order of creation.
    locations: dict[str, ReportLocation]
    first_day: date
    last_day: date
    # With a member filter: that person's memberships at `locations`, and their name.
    member_ids: list[str]
    member_name: str | None
    language: str
    requester_name: str
    local_now: datetime

    @property
    def period(self) -> str:
        return f"{self.first_day} – {self.last_day}"

    @property
    def has_several_locations(self) -> bool:
        return len(self.locations) > 1

    @property
    def subject_name(self) -> str:
        """The location's name, or the business's if the report covers several."""
        first_location = next(iter(self.locations.values()))
        return self.business_name if self.has_several_locations else first_location.name

    def translate(self, label: LocalizedText, **values: object) -> str:
        return label.format(self.language, **values)

    def to_local(self, location_id: str, instant: datetime | None) -> datetime | None:
        return instant and self.locations[location_id].calendar.to_local(instant)

    def get_location_cells(self, location_id: str) -> tuple[str, str]:
        """Return the name and time zone with which every CSV row ends."""
        name, calendar = self.locations[location_id]
        return name, calendar.timezone

    def qualify_title(self, title: str, location_id: str) -> str:
        """Add the location's name to a section title if the report covers several."""
        name = self.locations[location_id].name
        return f"{title} · {name}" if self.has_several_locations else title


def load_member_names(session: Session, scope: ReportScope) -> dict[str, str]:
    """Return the names by membership id, former members and machines included."""
    members = session.execute(
        select(Membership.id, Membership.display_name).where(
            Membership.location_id.in_(scope.locations)
        )
    )
    return {member.id: member.display_name for member in members}


def validate_range(first_day: date, last_day: date) -> None:
    if last_day < first_day:
        raise UnprocessableError("report_range_reversed", "from must not be later than to.")
    if (last_day - first_day).days >= MAX_DAY_COUNT:
        raise UnprocessableError(
            "report_range_too_long",
            f"from and to must cover at most {MAX_DAY_COUNT} days.",
            {"maxDayCount": MAX_DAY_COUNT},
        )


def list_person_memberships(
    context: RequestContext, membership_id: str, location_ids: list[str]
) -> list[Membership]:
    """Return `membership_id` first, then the same person's other memberships."""
    membership = context.session.get(Membership, membership_id)
    if not membership or membership.location_id not in location_ids:
        raise NotFoundError("Member")
    others = select(Membership).where(
        Membership.person_id.is_not(None),
        Membership.person_id == membership.person_id,
        Membership.id != membership.id,
        Membership.location_id.in_(location_ids),
    )
    return [membership, *context.session.scalars(others)]


def resolve_scope(
    context: RequestContext, query: ReportQuery, membership_id: str | None = None
) -> ReportScope:
    """Module state is not checked: the records of a switched-off module stay exportable."""
    require_role = require_owner if query.all_locations else require_manager
    requester = require_role(context, query.location_id)
    validate_range(query.first_day, query.last_day)
    statement = select(Location).where(Location.business_id == requester.business_id)
    if not query.all_locations:
        statement = statement.where(Location.id == query.location_id)
    locations = {
        location.id: ReportLocation(location.name, location.calendar)
        for location in context.session.scalars(statement.order_by(Location.created_at))
    }
    memberships = (
        list_person_memberships(context, membership_id, list(locations)) if membership_id else []
    )
    return ReportScope(
        business_name=context.session.get_one(Business, requester.business_id).name,
        locations=locations,
        first_day=query.first_day,
        last_day=query.last_day,
        member_ids=[membership.id for membership in memberships],
        member_name=memberships[0].display_name if memberships else None,
        language=get_base_language(context.user.locale),
        requester_name=requester.display_name,
        local_now=requester.calendar.to_local(context.now),
    )
