import pytest

from tests.comments.factories import create_daily_tasks


@pytest.fixture
def task_ids(site, manager):
    """The instances of a daily task for baristas, which `manager` created."""
    return create_daily_tasks(site, manager)


@pytest.fixture
def task_id(task_ids):
    return task_ids[0]


@pytest.fixture
def barista(site):
    """Can see the task, as `staff` can."""
    return site.add_person("Jonas Petraitis", role_tags=["barista"])


@pytest.fixture
def baker(site):
    """Cannot see the task."""
    return site.add_person("Eglė Vaitkutė", role_tags=["Baker"])
