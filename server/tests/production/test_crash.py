import os
import signal
from contextlib import suppress
from datetime import timedelta
from itertools import count

import httpx
import pytest

from crewmark.orm import generate_id
from tests.comments.factories import get_thread, post_comment
from tests.support.server import run_concurrently
from tests.tasks.factories import create_task

WRITER_COUNT = 200
KILL_AFTER_COUNT = 50


@pytest.fixture
def process(start_server):
    return start_server()


@pytest.fixture
def task_id(site, clock, process):
    return create_task(site, startDate=str(clock.get_now().date() + timedelta(days=1)))


def list_comment_ids(person, task_id):
    thread = get_thread(person, task_id, limit=WRITER_COUNT)
    assert thread["nextCursor"] is None
    return [comment["id"] for comment in thread["items"]]


def test_concurrent_writers_all_succeed(staff, task_id):
    responses = run_concurrently(lambda _: post_comment(staff, task_id), WRITER_COUNT)
    assert {response.status_code for response in responses} == {201}


def test_a_kill_loses_no_acknowledged_write_and_replays_add_no_duplicate(
    staff, task_id, process, start_server
):
    comment_ids = [generate_id() for _ in range(WRITER_COUNT)]
    response_numbers = count(1)

    def write_until_killed(index):
        with suppress(httpx.TransportError):
            post_comment(staff, task_id, id=comment_ids[index]).raise_for_status()
            if next(response_numbers) == KILL_AFTER_COUNT:
                os.killpg(process.pid, signal.SIGKILL)
            return comment_ids[index]

    acknowledged_ids = set(run_concurrently(write_until_killed, WRITER_COUNT)) - {None}
    assert process.wait() == -signal.SIGKILL
    start_server()
    assert acknowledged_ids <= set(list_comment_ids(staff, task_id))

    run_concurrently(
        lambda index: post_comment(staff, task_id, id=comment_ids[index]), WRITER_COUNT
    )
    assert sorted(list_comment_ids(staff, task_id)) == sorted(comment_ids)
