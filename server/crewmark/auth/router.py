from fastapi import APIRouter, Request

from crewmark.auth import profile, sessions, sign_in
from crewmark.auth.emails import CODE_SUBJECT, CODE_TEXT
from crewmark.auth.rate_limits import get_client_address, refund_attempt
from crewmark.auth.schemas import (
    CodeRequest,
    TokenResponse,
    UserResponse,
    UserUpdate,
    VerifyRequest,
)
from crewmark.errors import UnauthorizedError
from crewmark.integrations.mailer import MailUnavailableError
from crewmark.transactions import AnonymousRunner, BearerCredentials, UserRunner

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_code(body: CodeRequest, request: Request, runner: AnonymousRunner) -> None:
    client_address = get_client_address(request)
    secret_key = runner.runtime.settings.secret_key
    issued = await runner.write(sign_in.issue_code, body, client_address, secret_key)
    try:
        await runner.runtime.mailer.send(
            body.email,
            CODE_SUBJECT.format(issued.language),
            CODE_TEXT.format(issued.language, code=issued.code),
        )
    except MailUnavailableError:
        await runner.write(refund_attempt, issued.email_attempt_id)
        raise


@router.post("/auth/verify")
async def verify_code(body: VerifyRequest, runner: AnonymousRunner) -> TokenResponse:
    token = await runner.write(sign_in.verify_code, body, runner.runtime.settings.secret_key)
    if not token:
        raise UnauthorizedError("invalid_code", "code is wrong, expired or already used.")
    return TokenResponse(token=token)


@router.post("/auth/refresh")
async def refresh_token(bearer: BearerCredentials, runner: UserRunner) -> TokenResponse:
    secret_key = runner.runtime.settings.secret_key
    token = await runner.write(sessions.extend_session, bearer.credentials, secret_key)
    return TokenResponse(token=token)


@router.post("/auth/logout", status_code=204)
async def log_out(runner: UserRunner) -> None:
    await runner.write(sessions.revoke_session)


@router.get("/me")
async def get_profile(runner: UserRunner) -> UserResponse:
    return await runner.read(profile.get_profile)


@router.patch("/me")
async def update_profile(body: UserUpdate, runner: UserRunner) -> UserResponse:
    return await runner.write(profile.update_profile, body)
