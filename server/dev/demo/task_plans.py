"""The demo business's task templates, and what happened to them on particular days."""

from dataclasses import dataclass, field

from crewmark.tasks.models import CheckKind, RecurrenceType
from crewmark.tasks.template_schemas import Recurrence
from dev.demo.business import EGLE, JONAS, LINA, MARTA, OLEH, RUTA, TOMAS, DemoPerson

DAILY = Recurrence(type=RecurrenceType.DAILY)
ONE_OFF = Recurrence(type=RecurrenceType.NONE)


@dataclass(frozen=True)
class TaskPlan:
    title: str
    due_time: str
    # They take turns by day. The first is the assignee, unless a role tag or a machine is.
    workers: tuple[DemoPerson, ...]
    role_tag: str | None = None
    machine_name: str | None = None
    description: str = ""
    recurrence: Recurrence = field(default_factory=lambda: DAILY)
    checklist_name: str = ""
    required_items: tuple[str, ...] = ()
    optional_items: tuple[str, ...] = ()
    photo_scene: str | None = None
    check_kind: CheckKind | None = None
    # Days are counted back from today.
    first_day: int = 21
    late_days: tuple[int, ...] = ()
    skipped_days: tuple[int, ...] = ()
    missed_days: tuple[int, ...] = ()


def repeat_weekly(*weekdays: int) -> Recurrence:
    return Recurrence(type=RecurrenceType.WEEKLY, weekdays=list(weekdays))


ESPRESSO_BAR = TaskPlan(
    "Open the espresso bar",
    "09:30",
    (RUTA, JONAS),
    role_tag="Barista",
    checklist_name="Espresso bar opening",
    required_items=("Flush both group heads", "Dial in the grinder"),
    optional_items=("Top up the syrups",),
    photo_scene="espresso_machine",
    first_day=7,
    late_days=(4,),
    missed_days=(0,),
)

OLD_TOWN_PLANS = (
    TaskPlan(
        "Sanitize the counters",
        "07:30",
        (TOMAS, RUTA),
        role_tag="Cleaner",
        checklist_name="Counter cleaning",
        required_items=("Wash with hot soapy water", "Spray sanitizer and wait 30 seconds"),
        check_kind=CheckKind.CLEANING,
        late_days=(3, 12),
        skipped_days=(8,),
        missed_days=(5,),
    ),
    TaskPlan(
        "Check the fire exits",
        "08:00",
        (JONAS, RUTA),
        role_tag="Barista",
        description="Both doors open freely and nothing blocks the corridor.",
        check_kind=CheckKind.SAFETY,
        late_days=(2,),
        skipped_days=(8,),
        missed_days=(4, 6),
    ),
    TaskPlan(
        "Check the milk delivery",
        "08:30",
        (RUTA,),
        description="Count the crates against the delivery note and photograph the dates.",
        recurrence=ONE_OFF,
        photo_scene="fridge",
        first_day=0,
        missed_days=(0,),
    ),
    ESPRESSO_BAR,
    TaskPlan("Empty the floor robot", "09:30", (TOMAS,), machine_name="Scrubber 1", late_days=(6,)),
    TaskPlan(
        "Close the till",
        "01:30",
        (JONAS, RUTA),
        role_tag="Barista",
        checklist_name="Closing the till",
        required_items=(
            "Print the Z report",
            "Count the cash",
            "Leave a €150 float",
            "Lock the envelope in the safe",
        ),
        optional_items=("Order change for tomorrow",),
    ),
    TaskPlan(
        "Fill the pastry case",
        "07:45",
        (EGLE,),
        role_tag="Baker",
        photo_scene="pastry_case",
        first_day=4,
    ),
    TaskPlan(
        "Deep-clean the oven",
        "15:00",
        (EGLE,),
        role_tag="Baker",
        recurrence=repeat_weekly(1, 4),
        checklist_name="Oven care",
        required_items=("Soak the racks", "Degrease the walls and door"),
        photo_scene="clean_counter",
        check_kind=CheckKind.CLEANING,
    ),
    TaskPlan("Order coffee beans", "12:00", (MARTA,), recurrence=repeat_weekly(1)),
    TaskPlan(
        "Test the smoke alarms",
        "11:00",
        (MARTA,),
        recurrence=Recurrence(type=RecurrenceType.MONTHLY, month_day=1),
        check_kind=CheckKind.SAFETY,
    ),
    TaskPlan("Put up the new menu boards", "10:00", (RUTA,), recurrence=ONE_OFF, first_day=-2),
)

RIVERSIDE_PLANS = (
    TaskPlan(
        "Open the kiosk",
        "08:00",
        (OLEH,),
        role_tag="Barista",
        checklist_name="Kiosk opening",
        required_items=("Raise the shutters", "Fill the water tank"),
        optional_items=("Put out the chairs",),
        late_days=(1, 9),
    ),
    TaskPlan(
        "Wipe the serving hatch",
        "17:00",
        (OLEH, JONAS),
        role_tag="Barista",
        check_kind=CheckKind.CLEANING,
        missed_days=(2,),
    ),
    TaskPlan("Count the cups and lids", "14:00", (LINA,), recurrence=repeat_weekly(1, 5)),
)
