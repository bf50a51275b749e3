"""Sends pushes after the commit. A failure is logged and never reaches the request."""

from collections.abc import Sequence
from contextlib import suppress

import structlog
from anyio import create_task_group
from tenacity import AsyncRetrying, retry_if_exception_type, stop_after_attempt, wait_exponential

from crewmark.integrations.mailer import MailUnavailableError
from crewmark.integrations.push_sender import PushError
from crewmark.notifications.messages import PushMessage
from crewmark.runtime import Runtime

MAX_ATTEMPTS = 3

logger = structlog.get_logger()


async def deliver_pushes(runtime: Runtime, messages: Sequence[PushMessage]) -> None:
    async with create_task_group() as task_group:
        for message in messages:
            task_group.start_soon(deliver_message, runtime, message)


async def deliver_message(runtime: Runtime, message: PushMessage) -> None:
    retrying = AsyncRetrying(
        retry=retry_if_exception_type((PushError, MailUnavailableError)),
        stop=stop_after_attempt(MAX_ATTEMPTS),
        wait=wait_exponential(multiplier=runtime.push_retry_delay_seconds),
        after=lambda state: logger.warning(
            "delivery_failed", user_id=message.user_id, attempt=state.attempt_number
        ),
        reraise=True,
    )
    is_delivered = False
    if runtime.push_sender:
        with suppress(PushError):
            is_delivered = await retrying(
                runtime.push_sender.send, message.user_id, message.title, message.body, message.data
            )
    if message.fallback_email and not is_delivered:
        with suppress(MailUnavailableError):
            await retrying(runtime.mailer.send, message.fallback_email, message.title, message.body)
