"""Three weeks of morning and evening readings. The checks come from the task demo."""

from crewmark.food_safety.schemas import TempLogCreate, TempLogMistakeRequest
from crewmark.food_safety.temp_logs import create_temp_log, mark_mistake
from crewmark.orm import generate_id
from dev.demo.business import EGLE, HISTORY_DAY_COUNT, JONAS, MARTA, OLEH, RUTA, Demo, DemoPerson

# Each unit's morning time, and the values that its readings cycle through, newest first.
UNITS = {
    "Milk fridge": ("08:20", (3.4, 4.8, 3.6, 3.2, 2.4, 3.0, 2.7, 3.1, 2.2, 2.9, 3.8)),
    "Display fridge": ("08:18", (3.2, 2.8, 3.7, 2.4, 3.4, 2.1, 3.0, 2.6, 3.9)),
    "Freezer": ("08:15", (-19.5, -19.8, -20.6, -22.0, -21.0, -20.1, -20.5, -21.4)),
    "Counter fridge": ("08:05", (2.9, 3.3, 4.1, 3.6, 2.5, 3.0, 3.8)),
}
EVENING_TIME = "17:30"
# By unit, days ago and time.
FAILS = {
    ("Milk fridge", 0, "08:20"): (8.0, "Moved milk to the display."),
    ("Freezer", 9, "08:15"): (-14.5, "Door was left ajar. Closed it; stock still frozen solid."),
}


def log_reading(
    demo: Demo, person: DemoPerson, unit_name: str, days_ago: int, time: str, value_c: float
) -> str | None:
    """Return the id of the new TempLog, or None if its time is still ahead."""
    logged_at = demo.get_instant(days_ago, time)
    if logged_at > demo.now:
        return None
    location = demo.riverside if unit_name == "Counter fridge" else demo.old_town
    value_c, note = FAILS.get((unit_name, days_ago, time), (value_c, None))
    request = TempLogCreate(
        id=generate_id(),
        equipment_id=demo.get_member_id(location, unit_name),
        value_c=value_c,
        note=note,
    )
    return create_temp_log(demo.get_context(person, logged_at), request).id


def seed_food_safety(demo: Demo) -> None:
    for unit_name, (morning_time, values_c) in UNITS.items():
        evening_people = (OLEH,) if unit_name == "Counter fridge" else (RUTA, EGLE)
        for days_ago in range(HISTORY_DAY_COUNT):
            morning_c, evening_c = (values_c[(2 * days_ago - i) % len(values_c)] for i in (0, 1))
            evening_person = evening_people[days_ago % len(evening_people)]
            log_reading(demo, JONAS, unit_name, days_ago, morning_time, morning_c)
            log_reading(demo, evening_person, unit_name, days_ago, EVENING_TIME, evening_c)

    if log_id := log_reading(demo, JONAS, "Milk fridge", 2, "08:19", 32):
        context = demo.get_context(MARTA, demo.get_instant(2, "09:05"))
        mark_mistake(context, log_id, TempLogMistakeRequest(reason="Typed 32 instead of 3.2."))
