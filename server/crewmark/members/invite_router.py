from fastapi import APIRouter, Request

from crewmark.auth.rate_limits import get_client_address
from crewmark.integrations.mailer import MailUnavailableError
from crewmark.members import invites, joining
from crewmark.members.schemas import (
    InviteCodeRequest,
    InviteCreate,
    InvitePreview,
    InviteResponse,
    MemberResponse,
)
from crewmark.pagination import Page
from crewmark.schemas import Id, LocationIdQuery
from crewmark.transactions import UserRunner

router = APIRouter()


async def send_invite_email(runner: UserRunner, issued: invites.IssuedInvite) -> InviteResponse:
    if email := issued.email:
        try:
            await runner.runtime.mailer.send(email.recipient, email.subject, email.text)
        except MailUnavailableError:
            await runner.write(invites.record_email_failure, issued.invite.id, email)
            raise
    return issued.invite


async def find_invite_id(runner: UserRunner, request: Request, code: str) -> str | None:
    """Look the code up in its own transaction, which the refusal of a wrong code cannot undo."""
    client_address = get_client_address(request)
    secret_key = runner.runtime.settings.secret_key
    return await runner.write(joining.find_invite_id, code, client_address, secret_key)


@router.get("/invites")
async def list_invites(location_id: LocationIdQuery, runner: UserRunner) -> Page[InviteResponse]:
    return await runner.read(invites.list_invites, location_id, runner.runtime.settings.secret_key)


@router.post("/invites", status_code=201)
async def create_invite(body: InviteCreate, runner: UserRunner) -> InviteResponse:
    issued = await runner.write(invites.create_invite, body, runner.runtime.settings.secret_key)
    return await send_invite_email(runner, issued)


@router.post("/invites/preview")
async def preview_invite(
    body: InviteCodeRequest, request: Request, runner: UserRunner
) -> InvitePreview:
    invite_id = await find_invite_id(runner, request, body.code)
    return await runner.read(joining.preview_invite, invite_id)


@router.post("/invites/accept")
async def accept_invite(
    body: InviteCodeRequest, request: Request, runner: UserRunner
) -> MemberResponse:
    invite_id = await find_invite_id(runner, request, body.code)
    return await runner.write(joining.accept_invite, invite_id)


@router.post("/invites/{invite_id}/resend")
async def resend_invite(invite_id: Id, runner: UserRunner) -> InviteResponse:
    secret_key = runner.runtime.settings.secret_key
    issued = await runner.write(invites.resend_invite, invite_id, secret_key)
    return await send_invite_email(runner, issued)


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite_id: Id, runner: UserRunner) -> None:
    await runner.write(invites.revoke_invite, invite_id)
