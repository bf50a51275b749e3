from datetime import timedelta
from math import degrees

from crewmark.orm import generate_id
from crewmark.shifts.geofence import EARTH_RADIUS_M
from dev.factories import PIN_LAT, PIN_LNG
from tests.support.server import START_TIME, read_json


def build_position(distance_m=60, **overrides):
    """Return a fresh, precise fix `distance_m` north of the pin."""
    lat = PIN_LAT + degrees(distance_m / EARTH_RADIUS_M)
    return {"lat": lat, "lng": PIN_LNG, "accuracyM": 10, "ageMs": 0, "mocked": False, **overrides}


def send_clock_in(person, site, position=None, shift_id=None):
    body = {
        "id": shift_id or generate_id(),
        "locationId": site.location_id,
        "position": position or build_position(),
    }
    return person.post("/shifts/clock-in", json=body)


def clock_in(person, site):
    return read_json(send_clock_in(person, site))


def send_clock_out(person, shift, position):
    return person.post("/shifts/clock-out", json={"shiftId": shift["id"], "position": position})


def clock_out(person, shift, distance_m=60):
    """A `distance_m` above 110 flags the shift as off site."""
    return read_json(send_clock_out(person, shift, build_position(distance_m)))


def send_manual_shift(editor, person, clock_in_at=None, hours=8, **overrides):
    """The default shift starts 24 hours before START_TIME."""
    clock_in_at = clock_in_at or START_TIME - timedelta(days=1)
    body = {
        "id": generate_id(),
        "membershipId": person.membership_id,
        "clockInAt": clock_in_at.isoformat(),
        "clockOutAt": (clock_in_at + timedelta(hours=hours)).isoformat(),
        "reason": "Phone battery was flat",
        **overrides,
    }
    return editor.post("/shifts", json=body)


def create_manual_shift(editor, person, clock_in_at=None, hours=8, **overrides):
    """More than 12 `hours` makes a shift that needs review."""
    return read_json(send_manual_shift(editor, person, clock_in_at, hours, **overrides))


def send_correction(editor, shift, **times):
    body = {"id": generate_id(), "reason": "Checked the rota"}
    body |= {field: instant.isoformat() for field, instant in times.items()}
    return editor.patch(f"/shifts/{shift['id']}", json=body)


def send_change(editor, shift, action, **overrides):
    """`action` is "void" or "clock-out"."""
    body = {"id": generate_id(), "reason": "Checked the rota", **overrides}
    return editor.post(f"/shifts/{shift['id']}/{action}", json=body)


def get_shift(person, shift):
    return read_json(person.get(f"/shifts/{shift['id']}"))
