"""Which tasks a member may see. Comments, media, notifications and exports all ask here."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, or_

from crewmark.context import CurrentMember, RequestContext, TransactionContext
from crewmark.errors import NotFoundError
from crewmark.members.models import MemberKind
from crewmark.members.roster import RosterEntry, get_role_tag_keys, list_roster
from crewmark.tasks.models import TaskContent, TaskInstance


@dataclass(frozen=True)
class AssigneeScope:
    """The assignees whose tasks are a member's own."""

    member_ids: set[str]
    role_keys: set[str]

    def covers(self, assignee_id: str | None, role_key: str | None) -> bool:
        return assignee_id in self.member_ids or role_key in self.role_keys

    def includes(self, task: TaskContent) -> bool:
        return self.covers(task.assignee_id, task.assignee_role_key)

    def build_filter(self) -> ColumnElement[bool]:
        return or_(
            TaskInstance.assignee_id.in_(self.member_ids),
            TaskInstance.assignee_role_key.in_(self.role_keys),
        )


def get_assignee_scope(
    member: CurrentMember | RosterEntry, roster: Sequence[RosterEntry]
) -> AssigneeScope:
    """Cover the member, their role tags, and the robots and equipment that share one."""
    role_keys = get_role_tag_keys(member.role_tags)
    machine_ids = {
        entry.id
        for entry in roster
        if entry.kind != MemberKind.PERSON and role_keys & get_role_tag_keys(entry.role_tags)
    }
    return AssigneeScope({member.id, *machine_ids}, role_keys)


def build_task_filter(context: TransactionContext, member: CurrentMember) -> ColumnElement[bool]:
    """Return the condition on TaskInstance for the tasks that `member` may see."""
    at_location = TaskInstance.location_id == member.location_id
    if member.is_manager:
        return at_location
    scope = get_assignee_scope(member, list_roster(context, member.location_id))
    return and_(at_location, scope.build_filter())


def list_task_assignees(task: TaskContent, roster: Sequence[RosterEntry]) -> list[RosterEntry]:
    """Return the people who are expected to do `task`."""
    machines = [entry for entry in roster if entry.kind != MemberKind.PERSON]
    return [
        entry
        for entry in roster
        if entry.user_id and get_assignee_scope(entry, machines).includes(task)
    ]


def list_task_viewers(task: TaskContent, roster: Sequence[RosterEntry]) -> list[RosterEntry]:
    """Return the people who may see `task`: its assignees and the managers."""
    assignee_ids = {entry.id for entry in list_task_assignees(task, roster)}
    return [entry for entry in roster if entry.is_manager or entry.id in assignee_ids]


def can_see_task(context: TransactionContext, member: CurrentMember, task: TaskContent) -> bool:
    # The first scope check needs no query, and settles every task but a machine's.
    return (
        member.is_manager
        or get_assignee_scope(member, []).includes(task)
        or get_assignee_scope(member, list_roster(context, member.location_id)).includes(task)
    )


def require_task(context: RequestContext, task_id: str) -> tuple[TaskInstance, CurrentMember]:
    """Return a task that the caller may see, and the caller's membership at its location."""
    task = context.find_record(TaskInstance, task_id)
    member = context.user.members_by_location_id.get(task.location_id) if task else None
    if not task or not member or not can_see_task(context, member, task):
        raise NotFoundError("Task")
    return task, member
