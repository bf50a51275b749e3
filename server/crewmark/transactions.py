"""Runs a service function in one transaction. Routers and jobs reach the database only here."""

from collections.abc import Callable
from typing import Annotated, Concatenate, Generic, ParamSpec, TypeVar

from fastapi import BackgroundTasks, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from crewmark.auth.sessions import decode_token, load_current_user
from crewmark.context import RequestContext, TransactionContext
from crewmark.notifications.delivery import deliver_pushes
from crewmark.runtime import Runtime

ContextT = TypeVar("ContextT", bound=TransactionContext)
ResultT = TypeVar("ResultT")
Params = ParamSpec("Params")

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


class TransactionRunner(Generic[ContextT]):
    def __init__(
        self,
        runtime: Runtime,
        background_tasks: BackgroundTasks,
        create_context: Callable[[Session], ContextT],
    ) -> None:
        self.runtime = runtime
        self.background_tasks = background_tasks
        self._create_context = create_context

    async def read(
        self,
        function: Callable[Concatenate[ContextT, Params], ResultT],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> ResultT:
        return await self.runtime.database.read(
            lambda session: function(self._create_context(session), *args, **kwargs)
        )

    async def write(
        self,
        function: Callable[Concatenate[ContextT, Params], ResultT],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> ResultT:
        """Commit before returning, and send the transaction's pushes after the response."""

        def run_function(session: Session) -> tuple[ContextT, ResultT]:
            context = self._create_context(session)
            return context, function(context, *args, **kwargs)

        context, result = await self.runtime.database.write(run_function)
        if context.pushes:
            self.background_tasks.add_task(deliver_pushes, self.runtime, context.pushes)
        return result


SystemRunner = TransactionRunner[TransactionContext]


def create_system_runner(runtime: Runtime, background_tasks: BackgroundTasks) -> SystemRunner:
    return TransactionRunner(
        runtime,
        background_tasks,
        lambda session: TransactionContext(session, runtime.clock.get_now()),
    )


async def get_anonymous_runner(request: Request, background_tasks: BackgroundTasks) -> SystemRunner:
    return create_system_runner(request.app.state.runtime, background_tasks)


async def get_user_runner(
    request: Request,
    background_tasks: BackgroundTasks,
    bearer: BearerCredentials,
) -> TransactionRunner[RequestContext]:
    runtime: Runtime = request.app.state.runtime
    session_id = decode_token(
        bearer.credentials, runtime.settings.secret_key, runtime.clock.get_now()
    )
    # Revocation, role and active state are read inside each transaction.
    return TransactionRunner(
        runtime,
        background_tasks,
        lambda session: RequestContext(
            session, runtime.clock.get_now(), load_current_user(session, session_id)
        ),
    )


AnonymousRunner = Annotated[SystemRunner, Depends(get_anonymous_runner)]
UserRunner = Annotated[TransactionRunner[RequestContext], Depends(get_user_runner)]
