from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.comments import audience, participation, service, thread
from crewmark.comments.models import ReactionKind
from crewmark.comments.schemas import (
    AudienceResponse,
    CommentCreate,
    CommentPageQuery,
    CommentResponse,
    CommentUpdate,
    ReadMarkerUpdate,
    ThreadChanges,
    ThreadMuteUpdate,
    ThreadPage,
)
from crewmark.schemas import Id
from crewmark.transactions import UserRunner

router = APIRouter(tags=["comments"])


@router.get("/tasks/{task_id}/comments/changes")
async def get_thread_changes(
    task_id: Id, since: Annotated[int, Query(ge=0)], runner: UserRunner
) -> ThreadChanges:
    return await runner.read(thread.get_thread_changes, task_id, since)


@router.get("/tasks/{task_id}/comments")
async def list_comments(
    task_id: Id, query: Annotated[CommentPageQuery, Query()], runner: UserRunner
) -> ThreadPage:
    return await runner.read(thread.get_thread_page, task_id, query)


@router.post("/tasks/{task_id}/comments", status_code=201)
async def create_comment(task_id: Id, body: CommentCreate, runner: UserRunner) -> CommentResponse:
    return await runner.write(service.create_comment, task_id, body)


@router.put("/tasks/{task_id}/read-marker", status_code=204)
async def advance_read_marker(task_id: Id, body: ReadMarkerUpdate, runner: UserRunner) -> None:
    await runner.write(participation.advance_read_marker, task_id, body.comment_id)


@router.put("/tasks/{task_id}/mute", status_code=204)
async def set_thread_muted(task_id: Id, body: ThreadMuteUpdate, runner: UserRunner) -> None:
    await runner.write(participation.set_thread_muted, task_id, body.muted)


@router.get("/tasks/{task_id}/audience")
async def get_task_audience(task_id: Id, runner: UserRunner) -> AudienceResponse:
    return await runner.read(audience.get_audience, task_id)


@router.patch("/comments/{comment_id}")
async def update_comment(
    comment_id: Id, body: CommentUpdate, runner: UserRunner
) -> CommentResponse:
    return await runner.write(service.update_comment, comment_id, body)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: Id, runner: UserRunner) -> None:
    await runner.write(service.delete_comment, comment_id)


@router.put("/comments/{comment_id}/reactions/{kind}")
async def add_reaction(comment_id: Id, kind: ReactionKind, runner: UserRunner) -> CommentResponse:
    return await runner.write(service.set_reaction, comment_id, kind, is_selected=True)


@router.delete("/comments/{comment_id}/reactions/{kind}")
async def remove_reaction(
    comment_id: Id, kind: ReactionKind, runner: UserRunner
) -> CommentResponse:
    return await runner.write(service.set_reaction, comment_id, kind, is_selected=False)
