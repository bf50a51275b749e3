"""Gives every failure the `{code, message, details}` body."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from crewmark.errors import ApiError, StorageUnavailableError
from crewmark.schemas import ApiModel

HTTP_ERROR_CODES = {401: "unauthorized", 404: "not_found", 413: "payload_too_large"}


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


def build_error_response(
    status_code: int,
    code: str,
    message: str,
    details: dict[str, Any] | None = None,
    headers: Mapping[str, str] | None = None,
) -> Response:
    body = ErrorResponse(code=code, message=message, details=details or {})
    return Response(body.model_dump_json(), status_code, headers, "application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(
            error.status_code, error.code, error.message, error.details, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        fields = {
            ".".join(map(str, problem["loc"][1:])) or problem["loc"][0]: problem["msg"]
            for problem in error.errors()
        }
        message = "; ".join(f"{field}: {reason}" for field, reason in fields.items())
        return build_error_response(422, "validation_failed", message, {"fields": fields})

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        # FastAPI reports an upload that it could not spool to disk as a malformed body.
        if isinstance(error.__cause__, OSError):
            return await handle_api_error(request, StorageUnavailableError(error.__cause__))
        status = HTTPStatus(error.status_code)
        code = HTTP_ERROR_CODES.get(status, status.name.lower())
        return build_error_response(status, code, error.detail, headers=error.headers)
