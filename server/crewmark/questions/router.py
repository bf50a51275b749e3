from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.pagination import Page
from crewmark.questions import asking, drafts, service, translation_requests
from crewmark.questions.schemas import (
    InboxCountResponse,
    QuestionCreate,
    QuestionListQuery,
    QuestionReplyCreate,
    QuestionResponse,
    TranslationRequestResponse,
)
from crewmark.schemas import Id, LocationIdQuery
from crewmark.transactions import UserRunner

router = APIRouter(tags=["questions"])


@router.post("/questions", status_code=201)
async def ask_question(body: QuestionCreate, runner: UserRunner) -> QuestionResponse:
    return await asking.ask_question(runner, body)


@router.get("/questions")
async def list_questions(
    query: Annotated[QuestionListQuery, Query()], runner: UserRunner
) -> Page[QuestionResponse]:
    return await runner.read(service.list_questions, query)


@router.get("/questions/inbox-count")
async def count_question_inbox(
    location_id: LocationIdQuery, runner: UserRunner
) -> InboxCountResponse:
    return await runner.read(service.count_inbox, location_id)


@router.get("/questions/{question_id}")
async def get_question(question_id: Id, runner: UserRunner) -> QuestionResponse:
    return await runner.read(service.get_question, question_id)


@router.post("/questions/{question_id}/escalate")
async def escalate_question(question_id: Id, runner: UserRunner) -> QuestionResponse:
    return await runner.write(service.escalate_question, question_id)


@router.post("/questions/{question_id}/reply")
async def reply_to_question(
    question_id: Id, body: QuestionReplyCreate, runner: UserRunner
) -> QuestionResponse:
    return await runner.write(service.reply_to_question, question_id, body)


@router.post("/questions/{question_id}/procedure")
async def save_reply_as_procedure(question_id: Id, runner: UserRunner) -> QuestionResponse:
    return await runner.write(drafts.save_reply_as_procedure, question_id)


@router.get("/translation-requests")
async def list_translation_requests(
    location_id: LocationIdQuery, runner: UserRunner
) -> Page[TranslationRequestResponse]:
    return await runner.read(translation_requests.list_translation_requests, location_id)
