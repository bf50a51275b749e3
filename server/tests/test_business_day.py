from datetime import UTC, date, datetime, time, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewmark.business_day import BusinessCalendar
from tests.support.cases import load_cases

CASES = load_cases("business-day.json")


@pytest.mark.parametrize("case", CASES["businessDay"], ids=lambda case: case["name"])
def test_business_day_of_an_instant(case):
    calendar = BusinessCalendar(case["timezone"], case["dayStartHour"])
    business_day = calendar.get_business_day(datetime.fromisoformat(case["instant"]))
    assert business_day.isoformat() == case["expectedBusinessDay"]


@pytest.mark.parametrize("case", CASES["dueAt"], ids=lambda case: case["name"])
def test_instant_of_a_due_time(case):
    calendar = BusinessCalendar(case["timezone"], case["dayStartHour"])
    due_at = calendar.get_instant(
        date.fromisoformat(case["businessDay"]), time.fromisoformat(case["dueTime"])
    )
    assert due_at == datetime.fromisoformat(case["expectedDueAt"])


@given(
    timezone=st.sampled_from(["Europe/Vilnius", "America/Los_Angeles", "Asia/Kolkata"]),
    day_start_hour=st.integers(0, 23),
    minute_offset=st.integers(0, 366 * 24 * 60),
)
def test_an_instant_lies_within_its_business_day(timezone, day_start_hour, minute_offset):
    calendar = BusinessCalendar(timezone, day_start_hour)
    instant = datetime(2027, 1, 1, tzinfo=UTC) + timedelta(minutes=minute_offset)
    day = calendar.get_business_day(instant)
    assert calendar.get_day_start(day) <= instant < calendar.get_day_start(day + timedelta(days=1))
