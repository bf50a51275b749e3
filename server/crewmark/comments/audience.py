from crewmark.comments.schemas import AudienceMember, AudienceResponse
from crewmark.context import RequestContext
from crewmark.members.names import get_display_names
from crewmark.members.roster import list_roster
from crewmark.shifts.presence import get_on_shift_member_ids
from crewmark.tasks.visibility import list_task_viewers, require_task


def get_audience(context: RequestContext, task_id: str) -> AudienceResponse:
    task, _ = require_task(context, task_id)
    on_shift_ids = get_on_shift_member_ids(context, task.location_id)
    assignee_name = task.assignee_role_tag
    if task.assignee_id:
        assignee_name = get_display_names(context, [task.assignee_id])[task.assignee_id]
    return AudienceResponse(
        task_title=task.title,
        location_id=task.location_id,
        recurring=task.is_recurring,
        assignee_name=assignee_name,
        people=[
            AudienceMember(
                id=viewer.id,
                name=viewer.display_name,
                role=viewer.role,
                role_tags=viewer.role_tags,
                on_shift=viewer.id in on_shift_ids,
            )
            for viewer in list_task_viewers(task, list_roster(context, task.location_id))
        ],
    )
