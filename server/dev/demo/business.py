"""The demo business, its two locations and its people."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy.orm import Session

from crewmark.auth.sessions import decode_token, load_current_user
from crewmark.businesses.models import Location
from crewmark.context import RequestContext, TransactionContext
from crewmark.members.models import MemberKind, Role
from crewmark.settings import Settings
from dev import factories

HISTORY_DAY_COUNT = 21


@dataclass(frozen=True)
class DemoPerson:
    email: str
    name: str
    role: Role
    role_tags: tuple[str, ...]
    location_names: tuple[str, ...]
    locale: str = "en"


OLD_TOWN, RIVERSIDE = "Old Town café", "Riverside kiosk"

OWNER = DemoPerson("owner@example.com", "Andrius Norkus", Role.OWNER, (), (OLD_TOWN, RIVERSIDE))
MARTA = DemoPerson("manager@example.com", "Marta Balčiūnė", Role.MANAGER, (), (OLD_TOWN,))
RUTA = DemoPerson(
    "staff@example.com", "Rūta Kazlauskaitė", Role.STAFF, ("Barista", "Cleaner"), (OLD_TOWN,)
)
JONAS = DemoPerson(
    "jonas@example.com", "Jonas Petraitis", Role.STAFF, ("Barista",), (OLD_TOWN, RIVERSIDE)
)
EGLE = DemoPerson("egle@example.com", "Eglė Vaitkutė", Role.STAFF, ("Baker",), (OLD_TOWN,), "lt")
TOMAS = DemoPerson("tomas@example.com", "Tomas Stankus", Role.STAFF, ("Cleaner",), (OLD_TOWN,))
LINA = DemoPerson("lina@example.com", "Lina Urbonaitė", Role.MANAGER, (), (RIVERSIDE,))
OLEH = DemoPerson("oleh@example.com", "Oleh Kovalenko", Role.STAFF, ("Barista",), (RIVERSIDE,))
PEOPLE = (OWNER, MARTA, RUTA, JONAS, EGLE, TOMAS, LINA, OLEH)

# Location, name, kind, role tags and temperature limits.
MACHINES = (
    (OLD_TOWN, "Scrubber 1", MemberKind.ROBOT, ("Cleaner",), None),
    (OLD_TOWN, "Milk fridge", MemberKind.EQUIPMENT, (), (0, 5)),
    (OLD_TOWN, "Display fridge", MemberKind.EQUIPMENT, (), (0, 5)),
    (OLD_TOWN, "Freezer", MemberKind.EQUIPMENT, (), (-25, -18)),
    (RIVERSIDE, "Counter fridge", MemberKind.EQUIPMENT, (), (0, 5)),
)


class Demo:
    """Creates the business, and lets each feature's seed call services as a person in the past."""

    def __init__(self, session: Session, settings: Settings, now: datetime) -> None:
        self.session = session
        self.settings = settings
        self.now = now
        self._member_ids: dict[tuple[str, str], str] = {}
        context = TransactionContext(session, now - timedelta(days=HISTORY_DAY_COUNT + 7))
        self._accounts = {
            person: factories.create_account(
                context, settings.secret_key, person.email, person.name, person.locale
            )
            for person in PEOPLE
        }
        business = factories.create_business(context, self._accounts[OWNER], "Linden Coffee")
        self.old_town = factories.create_location(context, business, OLD_TOWN)
        self.riverside = factories.create_location(context, business, RIVERSIDE)
        self.riverside.lat, self.riverside.lng = 54.6936, 25.2731
        self.today: date = self.old_town.calendar.get_business_day(now)
        for location in (self.old_town, self.riverside):
            self._add_members(context, location)

    def _add_members(self, context: TransactionContext, location: Location) -> None:
        for person in PEOPLE:
            if location.name in person.location_names:
                context.now += timedelta(minutes=1)
                member = factories.create_membership(
                    context, location.id, self._accounts[person], person.role, person.role_tags
                )
                self._member_ids[location.id, person.name] = member.id
        for location_name, name, kind, role_tags, limits_c in MACHINES:
            if location.name == location_name:
                context.now += timedelta(minutes=1)
                member = factories.create_machine(
                    context, location.id, name, kind, role_tags, limits_c
                )
                self._member_ids[location.id, name] = member.id

    def get_member_id(self, location: Location, name: str) -> str:
        return self._member_ids[location.id, name]

    def get_instant(self, days_ago: int, local_time: str) -> datetime:
        """Return "HH:mm" of a business day. On day 0 it can be later than `now`."""
        business_day = self.today - timedelta(days=days_ago)
        return self.old_town.calendar.get_instant(business_day, time.fromisoformat(local_time))

    def get_context(self, person: DemoPerson, now: datetime) -> RequestContext:
        token = self._accounts[person].token
        session_id = decode_token(token, self.settings.secret_key, self.now)
        return RequestContext(self.session, now, load_current_user(self.session, session_id))
