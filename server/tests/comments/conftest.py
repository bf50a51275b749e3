import pytest

from tests.tasks.factories import DAILY, create_template, list_instance_ids


@pytest.fixture
def task_ids(site, manager):
    """The instances of a daily task for baristas, which `manager` created."""
    return list_instance_ids(site, create_template(site, manager, recurrence=DAILY)["id"])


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
