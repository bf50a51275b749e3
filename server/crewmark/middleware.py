"""ASGI middleware: the request log and the body size limit."""

from secrets import token_hex
from time import perf_counter

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewmark.clock import Clock
from crewmark.error_handlers import build_error_response

MEBIBYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = MEBIBYTE
# The largest file is a 20 MiB document; the remainder covers the multipart envelope.
MAX_UPLOAD_BODY_BYTES = 20 * MEBIBYTE + 64 * 1024
UPLOAD_PATH = "/media"

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs each request under an id, and adds the id and the server's time to the response.

    Only the route template is logged: paths and queries can hold codes and search text.
    """

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = token_hex(8)
        started_at = perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["X-Server-Time"] = self.clock.get_now().isoformat(timespec="milliseconds")
                # iOS would keep responses in its HTTP cache, which signing out does not clear.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    response = build_error_response(500, "server_error", "Internal server error.")
                    await response(scope, receive, send_with_headers)
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((perf_counter() - started_at) * 1000, 1),
            )


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or as soon as it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        max_bytes = MAX_UPLOAD_BODY_BYTES if scope["path"] == UPLOAD_PATH else MAX_JSON_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
