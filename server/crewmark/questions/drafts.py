"""Saves a reply as a draft procedure whose title is the question."""

import re
from textwrap import shorten

from crewmark.context import RequestContext
from crewmark.errors import ConflictError
from crewmark.handbook.models import Procedure, ProcedureStatus
from crewmark.handbook.service import require_handbook_capacity
from crewmark.members.access import require_manager
from crewmark.members.models import Membership
from crewmark.questions.access import require_question
from crewmark.questions.retrieval.language import detect_language
from crewmark.questions.schemas import QuestionResponse
from crewmark.questions.service import get_question
from crewmark.schemas import MAX_TITLE_LENGTH

_GREETING = r"(?i:hi|hey|hello|labas|sveik\w+)[,!]?\s+"
_INTRODUCTION = r"(?i:it['’]?s|this is|i['’]?m|čia)\s+"


def save_reply_as_procedure(context: RequestContext, question_id: str) -> QuestionResponse:
    question, _ = require_question(context, question_id)
    manager = require_manager(context, question.location_id)
    if not question.reply:
        raise ConflictError("question_not_resolved", "The question has no reply to save.")
    if not question.saved_procedure_id:
        require_handbook_capacity(context, question.location_id)
        asker_name = context.session.get_one(Membership, question.asker_id).display_name
        text = " ".join(remove_name(question.text, asker_name).split())
        reply = remove_name(question.reply, asker_name)
        title = shorten(text, MAX_TITLE_LENGTH, placeholder="…")
        procedure = Procedure(
            location_id=question.location_id,
            title=title,
            body_markdown=reply if title == text else f"{text}\n\n{reply}",
            language=detect_language(reply, default=question.language),
            status=ProcedureStatus.DRAFT,
            updated_at=context.now,
            updated_by=manager.id,
            **context.creation_fields,
        )
        context.insert(procedure)
        question.saved_procedure_id = procedure.id
    return get_question(context, question_id)


def remove_name(text: str, full_name: str) -> str:
    """Remove the name where `text` addresses or introduces the person.

    Elsewhere it may be an ordinary word, as in "Mark the box".
    """
    first_name, _, last_name = full_name.partition(" ")
    # The Lithuanian vocative changes the ending: Jonas, Jonai; Eglė, Egle.
    root = re.sub(r"(?:as|is|ys|us|ė)$", "", first_name)
    ending = "" if root == first_name else r"(?:as|is|ys|us|ė|ai|au|[eiy])"
    name = rf"{re.escape(root)}{ending}(?: {re.escape(last_name)})?"
    opening = rf"^(?:{_GREETING})?(?:{_INTRODUCTION})?{name}(?: here)?[,.!:]\s*"
    address = rf",\s*{name}(?=[,.!?]|$)|(?<=[.!?\n])\s*[-–]?\s*{name}$"
    remainder = re.sub(address, "", re.sub(opening, "", text)).strip() or text
    return remainder if text.startswith(remainder[:1]) else remainder[:1].upper() + remainder[1:]
