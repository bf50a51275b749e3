from datetime import timedelta
from typing import Any

from sqlalchemy import select

from crewmark.comments import participation, service
from crewmark.comments.models import ReactionKind
from crewmark.comments.schemas import CommentCreate, CommentUpdate
from crewmark.orm import generate_id
from crewmark.tasks.models import TaskEvent, TaskInstance
from dev.demo.business import EGLE, JONAS, MARTA, RUTA, TOMAS, Demo, DemoPerson
from dev.demo.photos import upload_demo_photo


class DemoThread:
    """Plays a conversation on an Old Town task. Each step happens at the last time given."""

    def __init__(self, demo: Demo, title: str, days_ago: int, last_time: str) -> None:
        self.demo = demo
        self.days_ago = days_ago
        self.task = demo.session.scalars(
            select(TaskInstance).where(
                TaskInstance.location_id == demo.old_town.id,
                TaskInstance.title == title,
                TaskInstance.business_day == demo.today - timedelta(days=days_ago),
            )
        ).one()
        # Early in the day the whole conversation moves back, so that none of it is in the future.
        self._offset = min(demo.now - demo.get_instant(days_ago, last_time), timedelta())
        self._now = demo.now

    def post(self, author: DemoPerson, local_time: str, text: str, **fields: Any) -> str:
        self._now = self.demo.get_instant(self.days_ago, local_time) + self._offset
        context = self.demo.get_context(author, self._now)
        if scene := fields.pop("scene", None):
            path = upload_demo_photo(self.demo, context, self.task.location_id, scene)
            fields["photo_paths"] = [path]
        body = CommentCreate(id=generate_id(), text=text, **fields)
        service.create_comment(context, self.task.id, body)
        self._move_later_events_to_end()
        return body.id

    def _move_later_events_to_end(self) -> None:
        """The task's events were seeded first, but the timeline is in order of arrival."""
        later_events = self.demo.session.scalars(
            select(TaskEvent)
            .where(TaskEvent.task_id == self.task.id, TaskEvent.received_at > self._now)
            .order_by(TaskEvent.revision)
        )
        for event in later_events.all():
            event.revision = self.task.advance_revision()

    def edit(self, author: DemoPerson, comment_id: str, text: str) -> None:
        context = self.demo.get_context(author, self._now)
        service.update_comment(context, comment_id, CommentUpdate(text=text))

    def react(self, comment_id: str, kind: ReactionKind, *people: DemoPerson) -> None:
        for person in people:
            context = self.demo.get_context(person, self._now)
            service.set_reaction(context, comment_id, kind, is_selected=True)

    def read(self, comment_id: str, *people: DemoPerson) -> None:
        for person in people:
            context = self.demo.get_context(person, self._now)
            participation.advance_read_marker(context, self.task.id, comment_id)

    def get_member_ids(self, person: DemoPerson) -> list[str]:
        return [self.demo.get_member_id(self.demo.old_town, person.name)]


def seed_espresso_bar(demo: Demo) -> None:
    thread = DemoThread(demo, "Open the espresso bar", 0, "08:50")
    report = thread.post(
        JONAS, "08:39", "The left steam wand is dripping again.", scene="steam_wand"
    )
    thread.react(report, ReactionKind.LIKE, RUTA, MARTA)
    thread.react(report, ReactionKind.LOOKING, MARTA)
    thread.read(report, RUTA)
    answer = thread.post(MARTA, "08:45", "Engineer comes at 14:00.", reply_to_id=report)
    thread.edit(MARTA, answer, "Engineer comes at 14:00. Use the right one.")
    thread.post(
        MARTA,
        "08:47",
        "@Rūta new beans today, go one step finer.",
        mentioned_membership_ids=thread.get_member_ids(RUTA),
    )
    thread.read(thread.post(RUTA, "08:50", "Got it, thanks."), MARTA, JONAS)


def seed_till_handover(demo: Demo) -> None:
    thread = DemoThread(demo, "Close the till", 1, "21:20")
    note = thread.post(
        JONAS,
        "21:05",
        "We are low on €1 coins. Order two rolls before you close.",
        pin_to_next_instance=True,
    )
    thread.react(note, ReactionKind.THANKS, MARTA)
    thread.read(thread.post(MARTA, "21:20", "The bank opens at 09:00."), RUTA, JONAS, MARTA)


def seed_pastry_case(demo: Demo) -> None:
    thread = DemoThread(demo, "Fill the pastry case", 0, "07:52")
    question = thread.post(
        EGLE,
        "07:50",
        "@Vadovai migdolinių raguolių atvežė tik šešis.",
        mentions_managers=True,
        scene="pastry_case",
    )
    thread.post(EGLE, "07:52", "Ar užsakyti papildomai rytojui?")
    thread.read(question, EGLE)


def seed_floor_robot(demo: Demo) -> None:
    thread = DemoThread(demo, "Empty the floor robot", 1, "09:40")
    thread.post(TOMAS, "09:12", "The brush is worn down. It leaves streaks by the door.")
    thread.read(thread.post(MARTA, "09:40", "A new one is on order."), TOMAS, RUTA, MARTA)


def seed_comments(demo: Demo) -> None:
    for seed in (seed_floor_robot, seed_till_handover, seed_pastry_case, seed_espresso_bar):
        seed(demo)
