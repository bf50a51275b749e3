from types import SimpleNamespace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewmark.shifts.geofence import evaluate_position, get_distance_m
from crewmark.shifts.schemas import Position
from tests.support.cases import load_cases

HALF_CIRCUMFERENCE_M = 20_015_115
coordinates = st.tuples(st.floats(-90, 90), st.floats(-180, 180))


@pytest.mark.parametrize("case", load_cases("geofence.json")["cases"], ids=lambda c: c["name"])
def test_shared_geofence_case(case):
    location = case["location"]
    geofence = SimpleNamespace(**location, radius_m=location["radiusM"])

    result = evaluate_position(geofence, Position(**case["position"], ageMs=0))

    assert result.distance_m == pytest.approx(case["expectedDistanceM"], abs=0.05)
    assert (result.refusal or "allowed") == case["expectedResult"]


@given(coordinates, coordinates)
def test_distance_is_symmetric_and_bounded(start, end):
    distance_m = get_distance_m(*start, *end)

    assert 0 <= distance_m <= HALF_CIRCUMFERENCE_M
    assert distance_m == pytest.approx(get_distance_m(*end, *start))
