from sqlalchemy import update

from crewmark.notifications.models import Notification, NotificationKind
from crewmark.orm import generate_id
from crewmark.questions.answering import find_answer
from crewmark.questions.asking import store_question
from crewmark.questions.handbook_cache import read_handbook
from crewmark.questions.schemas import QuestionCreate, QuestionReplyCreate
from crewmark.questions.service import reply_to_question
from dev.demo.business import EGLE, JONAS, MARTA, RUTA, TOMAS, Demo

# Asker, days ago, time, question and the manager's reply. All are asked at Old Town.
QUESTIONS = (
    (RUTA, 4, "10:12", "Can guests leave a suitcase with us?", "Yes, in the storeroom, until six."),
    (JONAS, 3, "13:40", "Where do I park my bike?", "In the yard, by the bins. The code is 2417."),
    (RUTA, 2, "17:55", "How much do we leave in the drawer when closing the till?", None),
    (EGLE, 2, "12:30", "Kaip grąžinti pinigus klientui?", None),
    (TOMAS, 1, "09:20", "How do I descale the dishwasher?", None),
    (EGLE, 1, "14:05", "Ar galiu pasiimti vakarykščių bandelių namo?", None),
)
NOTIFICATION_KINDS = (
    NotificationKind.QUESTION_ESCALATED,
    NotificationKind.QUESTION_REPLIED,
    NotificationKind.TRANSLATION_REQUESTED,
)


def seed_questions(demo: Demo) -> None:
    demo.old_town.translate_to = ["uk"]
    demo.riverside.translate_to = ["pl", "uk"]
    for asker, days_ago, local_time, text, reply in QUESTIONS:
        context = demo.get_context(asker, demo.get_instant(days_ago, local_time))
        finding = find_answer(read_handbook(context, demo.old_town.id), text, asker.locale)
        body = QuestionCreate(id=generate_id(), location_id=demo.old_town.id, text=text)
        store_question(context, body, finding)
        if reply:
            context = demo.get_context(MARTA, demo.get_instant(days_ago, "16:10"))
            reply_to_question(context, body.id, QuestionReplyCreate(text=reply))
    demo.session.execute(
        update(Notification)
        .where(Notification.kind.in_(NOTIFICATION_KINDS))
        .values(read_at=demo.now)
    )
