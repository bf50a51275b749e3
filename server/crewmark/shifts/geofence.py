"""The clock-in rule. lib/geofence.ts applies the same rule in the app."""

from dataclasses import dataclass
from enum import StrEnum
from math import asin, cos, radians, sin, sqrt
from typing import Protocol

from crewmark.shifts.schemas import Position

EARTH_RADIUS_M = 6_371_008.8
MAX_ACCURACY_M = 100
MAX_ACCURACY_ALLOWANCE_M = 50
MAX_POSITION_AGE_MS = 30_000


class Geofence(Protocol):
    @property
    def lat(self) -> float | None: ...
    @property
    def lng(self) -> float | None: ...
    @property
    def radius_m(self) -> int: ...


class Refusal(StrEnum):
    GEOFENCE_NOT_SET = "geofence_not_set"
    POSITION_MOCKED = "position_mocked"
    POSITION_STALE = "position_stale"
    POSITION_IMPRECISE = "position_imprecise"
    OUTSIDE_GEOFENCE = "outside_geofence"


REFUSAL_MESSAGES = {
    Refusal.GEOFENCE_NOT_SET: "The location has no lat and lng.",
    Refusal.POSITION_MOCKED: "position.mocked is true.",
    Refusal.POSITION_STALE: f"position.ageMs is above {MAX_POSITION_AGE_MS}.",
    Refusal.POSITION_IMPRECISE: f"position.accuracyM is not between 0 and {MAX_ACCURACY_M}.",
    Refusal.OUTSIDE_GEOFENCE: "position is outside the location's geofence.",
}


@dataclass(frozen=True)
class GeofenceResult:
    refusal: Refusal | None
    distance_m: float | None


def get_distance_m(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(lat_b - lat_a) / 2) ** 2
        + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lng_b - lng_a) / 2) ** 2
    )
    # Rounding can take the value past 1 for antipodal points.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def find_refusal(position: Position, distance_m: float, radius_m: int) -> Refusal | None:
    if position.mocked:
        return Refusal.POSITION_MOCKED
    if position.age_ms > MAX_POSITION_AGE_MS:
        return Refusal.POSITION_STALE
    # iOS reports an invalid fix with a negative accuracy.
    if position.accuracy_m is None or not 0 <= position.accuracy_m <= MAX_ACCURACY_M:
        return Refusal.POSITION_IMPRECISE
    if distance_m > radius_m + min(position.accuracy_m, MAX_ACCURACY_ALLOWANCE_M):
        return Refusal.OUTSIDE_GEOFENCE
    return None


def evaluate_position(geofence: Geofence, position: Position) -> GeofenceResult:
    if geofence.lat is None or geofence.lng is None:
        return GeofenceResult(Refusal.GEOFENCE_NOT_SET, None)
    distance_m = get_distance_m(geofence.lat, geofence.lng, position.lat, position.lng)
    return GeofenceResult(find_refusal(position, distance_m, geofence.radius_m), distance_m)
