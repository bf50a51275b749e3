from datetime import timedelta

import pytest
from sqlalchemy import select

from crewmark.shifts.models import Shift
from dev.demo.business import RUTA, TOMAS, Demo
from dev.demo.shifts import seed_shifts


@pytest.mark.parametrize("offset_hours", [-4, 1, 38, 138])
def test_demo_shifts_suit_any_time_of_day(server, runtime, offset_hours):
    def seed_and_list_shifts(context):
        now = context.now + timedelta(hours=offset_hours)
        seed_shifts(Demo(context.session, runtime.settings, now))
        return now, context.session.scalars(select(Shift)).all()

    now, shifts = server.write(seed_and_list_shifts)

    assert max(shift.clock_out_at or shift.clock_in_at for shift in shifts) <= now
    assert [shift.member_name for shift in shifts if shift.needs_review] == [TOMAS.name]
    assert all(shift.clock_out_at for shift in shifts if shift.member_name == RUTA.name)
