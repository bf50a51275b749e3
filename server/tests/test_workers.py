import sys

import anyio
import pytest

from crewmark.workers import MAX_MEMORY_BYTES, run_in_worker


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_DATA.")
def test_a_worker_cannot_exceed_the_memory_limit():
    with pytest.raises(MemoryError):
        anyio.run(run_in_worker, bytes, MAX_MEMORY_BYTES + 1)
