"""Typed refusals. Each becomes a `{code, message, details}` response."""

from datetime import timedelta
from math import ceil


class ApiError(Exception):
    """`code` is stable and translated by the app. The keys of `details` are camelCase."""

    status_code: int

    def __init__(self, code: str, message: str, details: dict[str, object] | None = None) -> None:
        super().__init__(code, message, details)
        self.code = code
        self.message = message
        self.details = details or {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, message: str, code: str = "forbidden") -> None:
        super().__init__(code, message)


class NotFoundError(ApiError):
    """Also raised for a record that the caller may not see, so its existence stays private."""

    status_code = 404

    def __init__(self, record_type: str, code: str = "not_found") -> None:
        super().__init__(code, f"{record_type} not found.")


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class UnprocessableError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after: timedelta, code: str = "rate_limited") -> None:
        seconds = ceil(retry_after.total_seconds())
        message = f"Too many attempts. Retry after {seconds} s."
        super().__init__(code, message, {"retryAfterSeconds": seconds})
        self.headers = {"Retry-After": str(seconds)}


class UnavailableError(ApiError):
    """A dependency of the server failed, and the same request may succeed later."""

    status_code = 503


class StorageUnavailableError(UnavailableError):
    def __init__(self, cause: OSError) -> None:
        super().__init__("storage_unavailable", f"The file could not be stored: {cause.strerror}.")
