"""Runs parsers and decoders of uploaded files in worker processes."""

import sys
from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_process

ResultT = TypeVar("ResultT")
ArgumentTs = TypeVarTuple("ArgumentTs")

MAX_MEMORY_BYTES = 2 * 1024**3

# Separate from the limiters of exports and photos, which a long import must not hold up.
WORKER_LIMITER = CapacityLimiter(2)


def call_with_memory_limit(
    function: Callable[[*ArgumentTs], ResultT], *arguments: *ArgumentTs
) -> ResultT:
    """A compressed stream can expand a thousandfold. Only Linux enforces the limit."""
    if sys.platform != "linux":
        return function(*arguments)
    import resource

    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
    if soft_limit == resource.RLIM_INFINITY:
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, hard_limit))
    try:
        return function(*arguments)
    finally:
        resource.setrlimit(resource.RLIMIT_DATA, (soft_limit, hard_limit))


async def run_in_worker(
    function: Callable[[*ArgumentTs], ResultT], *arguments: *ArgumentTs
) -> ResultT:
    """Everything passed and returned must be picklable. Cancellation kills the process."""
    return await to_process.run_sync(
        call_with_memory_limit, function, *arguments, cancellable=True, limiter=WORKER_LIMITER
    )
