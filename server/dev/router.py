"""Routes that only the dev server has: test logins and control over the fakes."""

from fastapi import APIRouter

from crewmark.scheduler import run_jobs
from crewmark.schemas import ApiModel, Email, Instant
from crewmark.transactions import AnonymousRunner
from dev.demo.business import PEOPLE
from dev.factories import create_account
from dev.fakes import FakeMailer, FakePushSender, SentMail, SentPush, SettableClock
from dev.snapshot import DataSnapshot


class Login(ApiModel):
    email: str
    name: str
    description: str


class SignInRequest(ApiModel):
    email: Email
    name: str = ""


class ClockRequest(ApiModel):
    now: Instant


LOGINS = [
    Login(
        email=person.email,
        name=person.name,
        description=f"{person.role.capitalize()}, {' and '.join(person.location_names)}",
    )
    for person in PEOPLE
]


def create_dev_router(
    clock: SettableClock, mailer: FakeMailer, push_sender: FakePushSender, snapshot: DataSnapshot
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    started_at = clock.get_now()

    @router.get("/logins")
    async def list_logins() -> list[Login]:
        return LOGINS

    @router.post("/sign-in")
    async def sign_in(body: SignInRequest, runner: AnonymousRunner) -> dict[str, str]:
        secret_key = runner.runtime.settings.secret_key
        account = await runner.write(create_account, secret_key, body.email, body.name)
        return {"token": account.token}

    @router.get("/mail")
    async def list_mail(to: str) -> list[SentMail]:
        return [mail for mail in mailer.sent if mail.recipient == to]

    @router.get("/pushes")
    async def list_pushes() -> list[SentPush]:
        return push_sender.sent

    @router.put("/clock", status_code=204)
    async def set_clock(body: ClockRequest) -> None:
        clock.set_now(body.now)

    @router.post("/run-jobs", status_code=204)
    async def run_scheduled_jobs(runner: AnonymousRunner) -> None:
        deferred_tasks = await run_jobs(runner.runtime)
        await deferred_tasks()

    @router.post("/reset", status_code=204)
    async def reset_data(runner: AnonymousRunner) -> None:
        snapshot.restore()
        clock.set_now(started_at)
        await run_scheduled_jobs(runner)
        mailer.sent.clear()
        push_sender.sent.clear()

    return router
