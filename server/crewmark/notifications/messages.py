"""What a notification says, and its push message in the recipient's language."""

from dataclasses import dataclass

from crewmark.localization import LocalizedText
from crewmark.notifications.models import NotificationKind

PUSH_TITLES = {
    NotificationKind.COMMENT: LocalizedText(
        en="{actor} commented on “{subject}”", lt="{actor} pakomentavo užduotį „{subject}“"
    ),
    NotificationKind.MENTION: LocalizedText(
        en="{actor} mentioned you in “{subject}”",
        lt="{actor} paminėjo jus užduotyje „{subject}“",
    ),
    NotificationKind.REPLY: LocalizedText(
        en="{actor} replied to you in “{subject}”",
        lt="{actor} atsakė jums užduotyje „{subject}“",
    ),
    NotificationKind.TASK_ASSIGNED: LocalizedText(
        en="{actor} gave you a task: “{subject}”", lt="{actor} paskyrė jums užduotį „{subject}“"
    ),
    NotificationKind.TASK_REOPENED: LocalizedText(
        en="{actor} reopened “{subject}”", lt="{actor} grąžino užduotį „{subject}“"
    ),
    NotificationKind.SHIFT_AUTO_CLOSED: LocalizedText(
        en="Shift closed automatically: {subject}", lt="Pamaina baigta automatiškai: {subject}"
    ),
    NotificationKind.SHIFT_CHANGED: LocalizedText(
        en="{actor} changed your hours", lt="{actor} pakeitė jūsų darbo laiką"
    ),
    NotificationKind.TEMPERATURE_FAILED: LocalizedText(
        en="Temperature out of range: {subject}", lt="Netinkama temperatūra: {subject}"
    ),
    NotificationKind.QUESTION_ESCALATED: LocalizedText(
        en="{actor} has a question", lt="{actor} turi klausimą"
    ),
    NotificationKind.QUESTION_REPLIED: LocalizedText(
        en="{actor} answered your question", lt="{actor} atsakė į jūsų klausimą"
    ),
    NotificationKind.TRANSLATION_REQUESTED: LocalizedText(
        en="“{subject}” needs a translation", lt="Reikia išversti instrukciją „{subject}“"
    ),
    NotificationKind.TRANSLATION_PUBLISHED: LocalizedText(
        en="“{subject}” is now in your language",
        lt="Instrukcija „{subject}“ jau parengta jūsų kalba",
    ),
}


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    kind: NotificationKind
    location_id: str
    actor_name: str = ""
    # The name of the task, member, unit or procedure.
    subject: str = ""
    # A user's text is passed as `str`. LocalizedText is rendered for each recipient.
    body: str | LocalizedText = ""
    task_id: str | None = None
    target_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    user_id: str
    title: str
    body: str
    data: dict[str, str]
    # The address to email when the push cannot be delivered.
    fallback_email: str | None
