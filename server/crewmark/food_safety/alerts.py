"""The notification for a failed reading."""

from crewmark.context import CurrentMember, RequestContext
from crewmark.food_safety.models import TempLog
from crewmark.localization import LocalizedText
from crewmark.members.roster import list_managers
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import NotificationKind
from crewmark.notifications.outbox import notify_members

# The note comes last, because a long body is truncated.
FAILURE_BODY = LocalizedText(
    en="{value} °C, allowed {min} to {max} °C. {name}, {time}. {note}",
    lt="{value} °C, leidžiama nuo {min} iki {max} °C. {name}, {time}. {note}",
)


def format_failure_body(language: str, log: TempLog, member: CurrentMember) -> str:
    def format_celsius(value_c: float) -> str:
        text = f"{value_c:g}".replace("-", "−")
        return text.replace(".", ",") if language == "lt" else text

    logged_at = member.calendar.to_local(log.logged_at)
    # A reading made offline can arrive days later.
    is_same_day = logged_at.date() == member.calendar.to_local(log.created_at).date()
    body = FAILURE_BODY.format(
        language,
        value=format_celsius(log.value_c),
        min=format_celsius(log.min_c),
        max=format_celsius(log.max_c),
        name=member.display_name,
        time=logged_at.strftime("%H:%M" if is_same_day else "%Y-%m-%d %H:%M"),
        note=log.note,
    )
    # The outbox formats the body again, as a template.
    return body.strip().replace("{", "{{").replace("}", "}}")


def notify_temperature_failed(
    context: RequestContext, log: TempLog, unit_name: str, member: CurrentMember
) -> None:
    content = NotificationContent(
        kind=NotificationKind.TEMPERATURE_FAILED,
        location_id=log.location_id,
        actor_name=member.display_name,
        subject=unit_name,
        body=LocalizedText(
            en=format_failure_body("en", log, member), lt=format_failure_body("lt", log, member)
        ),
        target_id=log.equipment_id,
    )
    manager_ids = [manager.id for manager in list_managers(context, log.location_id)]
    notify_members(context, manager_ids, content)
