from dataclasses import replace
from datetime import datetime, timedelta

from sqlalchemy import select, update

from crewmark.businesses.models import Location
from crewmark.checklists.schemas import ChecklistCreate, ChecklistItemInput
from crewmark.checklists.service import create_checklist
from crewmark.context import RequestContext
from crewmark.notifications.models import Notification, NotificationKind
from crewmark.orm import generate_id
from crewmark.tasks import completion, proof, supervision
from crewmark.tasks.generation import catch_up_template
from crewmark.tasks.models import TaskInstance, TaskTemplate
from crewmark.tasks.schemas import TaskActionRequest, TaskPhotoRequest
from crewmark.tasks.template_schemas import TaskTemplateCreate
from crewmark.tasks.templates import create_template
from dev.demo.business import JONAS, LINA, MARTA, PEOPLE, Demo, DemoPerson
from dev.demo.photos import upload_demo_photo
from dev.demo.task_plans import ESPRESSO_BAR, OLD_TOWN_PLANS, RIVERSIDE_PLANS, TaskPlan


class TaskSeeder:
    def __init__(self, demo: Demo, location: Location, manager: DemoPerson) -> None:
        self.demo = demo
        self.location = location
        self.manager = manager
        self._contexts = {person: demo.get_context(person, demo.now) for person in PEOPLE}

    def get_context(self, person: DemoPerson, now: datetime) -> RequestContext:
        return replace(self._contexts[person], now=now)

    def add_checklist(self, context: RequestContext, plan: TaskPlan) -> str:
        items = [
            ChecklistItemInput(text=text, required=text in plan.required_items)
            for text in plan.required_items + plan.optional_items
        ]
        request = ChecklistCreate(
            id=generate_id(), location_id=self.location.id, name=plan.checklist_name, items=items
        )
        return create_checklist(context, request).id

    def add_template(self, plan: TaskPlan) -> TaskTemplate:
        created_at = self.demo.get_instant(max(plan.first_day, 0) + 1, "16:00")
        context = self.get_context(self.manager, created_at)
        assignee_name = plan.machine_name or plan.workers[0].name
        assignee_id = self.demo.get_member_id(self.location, assignee_name)
        request = TaskTemplateCreate(
            id=generate_id(),
            location_id=self.location.id,
            title=plan.title,
            description=plan.description,
            assignee_id=None if plan.role_tag else assignee_id,
            assignee_role_tag=plan.role_tag,
            checklist_id=self.add_checklist(context, plan) if plan.checklist_name else None,
            check_kind=plan.check_kind,
            photo_required=plan.photo_scene is not None,
            start_date=self.demo.today - timedelta(days=plan.first_day),
            due_time=plan.due_time,
            recurrence=plan.recurrence,
        )
        return self.demo.session.get_one(TaskTemplate, create_template(context, request).id)

    def check_items(self, context: RequestContext, task: TaskInstance, item_count: int) -> None:
        member = context.user.members_by_location_id[self.location.id]
        for index, item in enumerate(task.checklist_items[:item_count]):
            occurred_at = context.now - timedelta(minutes=2 * (item_count - 1 - index))
            proof.toggle_item(context, member, task, item, occurred_at)

    def finish_task(self, plan: TaskPlan, task: TaskInstance) -> None:
        days_ago = (self.demo.today - task.business_day).days
        delay_minutes = 35 if days_ago in plan.late_days else -4 - days_ago * 7 % 23
        finished_at = task.due_at + timedelta(minutes=delay_minutes)
        if finished_at > self.demo.now or days_ago in plan.missed_days:
            return
        if days_ago in plan.skipped_days:
            context = self.get_context(self.manager, finished_at)
            supervision.skip_task(context, task.id, "Closed for a private event")
            return
        context = self.get_context(plan.workers[days_ago % len(plan.workers)], finished_at)
        self.check_items(context, task, len(plan.required_items))
        if plan.photo_scene:
            path = upload_demo_photo(self.demo, context, self.location.id, plan.photo_scene)
            proof.set_photo(context, task.id, TaskPhotoRequest(photo_path=path))
        member = context.user.members_by_location_id[self.location.id]
        completion.mark_done(context, member, task, TaskActionRequest(id=generate_id()))

    def add_plan(self, plan: TaskPlan) -> None:
        template = self.add_template(plan)
        catch_up_template(self._contexts[self.manager], template, self.location.calendar)
        statement = select(TaskInstance).where(TaskInstance.template_id == template.id)
        for task in self.demo.session.scalars(statement).all():
            self.finish_task(plan, task)
            checked_at = self.demo.get_instant(0, "08:41")
            is_today = task.business_day == self.demo.today
            if plan is ESPRESSO_BAR and is_today and checked_at <= self.demo.now:
                self.check_items(self.get_context(JONAS, checked_at), task, 1)


def seed_tasks(demo: Demo) -> None:
    for location, manager, plans in (
        (demo.old_town, MARTA, OLD_TOWN_PLANS),
        (demo.riverside, LINA, RIVERSIDE_PLANS),
    ):
        seeder = TaskSeeder(demo, location, manager)
        for plan in plans:
            seeder.add_plan(plan)
    # The team has long since read about these assignments.
    demo.session.execute(
        update(Notification)
        .where(Notification.kind == NotificationKind.TASK_ASSIGNED)
        .values(read_at=Notification.created_at)
    )
