"""Three weeks of shifts at both locations, with a few that a manager changed or must review."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from random import Random

from crewmark.businesses.models import Location
from crewmark.context import RequestContext
from crewmark.orm import generate_id
from crewmark.shifts import clock, editing
from crewmark.shifts.closing import close_all_expired_shifts
from crewmark.shifts.presence import AUTO_CLOSE_AFTER
from crewmark.shifts.schemas import (
    ClockInRequest,
    ClockOutRequest,
    Position,
    ShiftCorrection,
    ShiftCreate,
    ShiftNoteUpdate,
)
from dev.demo.business import (
    EGLE,
    HISTORY_DAY_COUNT,
    JONAS,
    LINA,
    MARTA,
    OLD_TOWN,
    OLEH,
    RIVERSIDE,
    RUTA,
    TOMAS,
    Demo,
    DemoPerson,
)

# About 45 m of latitude.
MAX_OFFSET_DEGREES = 0.0004


@dataclass(frozen=True)
class RotaEntry:
    person: DemoPerson
    location_name: str
    start_time: str
    end_time: str
    iso_weekdays: tuple[int, ...] = ()


ROTA = (
    RotaEntry(EGLE, OLD_TOWN, "04:15", "08:15", (1, 2, 3, 4, 5, 6)),
    RotaEntry(RUTA, OLD_TOWN, "06:45", "14:30", (1, 2, 4, 5, 6)),
    RotaEntry(JONAS, OLD_TOWN, "07:00", "15:00", (1, 3, 7)),
    RotaEntry(MARTA, OLD_TOWN, "08:00", "16:30", (1, 2, 3, 4, 5)),
    RotaEntry(TOMAS, OLD_TOWN, "17:00", "21:30", (2, 3, 5, 6)),
    RotaEntry(OLEH, RIVERSIDE, "07:30", "14:00", (1, 2, 3, 6, 7)),
    RotaEntry(JONAS, RIVERSIDE, "07:30", "14:00", (4, 5)),
    RotaEntry(LINA, RIVERSIDE, "11:00", "18:30", (1, 3, 4, 5, 6)),
)
# Rūta is off today, so that the staff login can clock in.
TODAY_ROTA = (
    RotaEntry(EGLE, OLD_TOWN, "04:05", "08:10"),
    RotaEntry(JONAS, OLD_TOWN, "07:02", "15:00"),
    RotaEntry(MARTA, OLD_TOWN, "08:00", "19:30"),
    RotaEntry(OLEH, RIVERSIDE, "07:28", "14:00"),
    RotaEntry(LINA, RIVERSIDE, "11:00", "18:30"),
)


class ShiftSeeder:
    def __init__(self, demo: Demo) -> None:
        self.demo = demo
        self.random = Random(4)
        self.locations = {OLD_TOWN: demo.old_town, RIVERSIDE: demo.riverside}
        self.contexts = {entry.person: demo.get_context(entry.person, demo.now) for entry in ROTA}

    def get_context(self, person: DemoPerson, now: datetime) -> RequestContext:
        return replace(self.contexts[person], now=now)

    def create_position(self, location: Location) -> Position:
        assert location.lat and location.lng
        return Position(
            lat=location.lat + self.random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES),
            lng=location.lng + self.random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES),
            accuracy_m=self.random.randint(6, 24),
            age_ms=0,
        )

    def clock_in(self, person: DemoPerson, location: Location, now: datetime) -> str:
        request = ClockInRequest(
            id=generate_id(), location_id=location.id, position=self.create_position(location)
        )
        return clock.clock_in(self.get_context(person, now), request).id

    def add_shift(self, entry: RotaEntry, days_ago: int, max_delay_minutes: int) -> str | None:
        """Record as much of `entry` as lies in the past, and return the shift's id."""
        start_at, end_at = (
            self.demo.get_instant(days_ago, local_time)
            + timedelta(minutes=self.random.randint(-max_delay_minutes, max_delay_minutes))
            for local_time in (entry.start_time, entry.end_time)
        )
        if start_at > self.demo.now:
            return None
        location = self.locations[entry.location_name]
        shift_id = self.clock_in(entry.person, location, start_at)
        if end_at <= self.demo.now:
            request = ClockOutRequest(shift_id=shift_id, position=self.create_position(location))
            clock.clock_out(self.get_context(entry.person, end_at), request)
        return shift_id

    def correct_start(self, shift_id: str, days_ago: int) -> None:
        request = ShiftCorrection(
            id=generate_id(),
            clock_in_at=self.demo.get_instant(days_ago, "06:15"),
            reason="Came in early for the milk delivery",
        )
        context = self.get_context(MARTA, self.demo.get_instant(days_ago, "16:00"))
        editing.correct_shift(context, shift_id, request)

    def add_forgotten_shift(self) -> None:
        start_at = self.demo.get_instant(1, "11:30")
        shift_id = self.clock_in(TOMAS, self.demo.old_town, start_at)
        context = self.get_context(TOMAS, start_at + AUTO_CLOSE_AFTER)
        close_all_expired_shifts(context)
        note = ShiftNoteUpdate(text="Sorry, I forgot. I locked up and left at 17:45.")
        clock.set_member_note(context, shift_id, note)

    def add_manual_shift(self) -> None:
        added_at = self.demo.get_instant(0, "08:35")
        if added_at > self.demo.now:
            return
        request = ShiftCreate(
            id=generate_id(),
            membership_id=self.demo.get_member_id(self.demo.old_town, TOMAS.name),
            clock_in_at=self.demo.get_instant(0, "04:30"),
            clock_out_at=self.demo.get_instant(0, "08:30"),
            reason="Phone battery was flat",
        )
        editing.create_manual_shift(self.get_context(MARTA, added_at), request)


def seed_shifts(demo: Demo) -> None:
    seeder = ShiftSeeder(demo)
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        iso_weekday = (demo.today - timedelta(days=days_ago)).isoweekday()
        for entry in ROTA:
            is_forgotten_shift = (entry.person, days_ago) == (TOMAS, 1)
            if iso_weekday not in entry.iso_weekdays or is_forgotten_shift:
                continue
            shift_id = seeder.add_shift(entry, days_ago, max_delay_minutes=9)
            if shift_id and (entry.person, iso_weekday) == (RUTA, 4) and days_ago <= 7:
                seeder.correct_start(shift_id, days_ago)
    seeder.add_forgotten_shift()
    for entry in TODAY_ROTA:
        seeder.add_shift(entry, 0, max_delay_minutes=0)
    seeder.add_manual_shift()
