import pytest

from tests.food_safety.factories import add_fridge


@pytest.fixture
def fridge(site):
    return add_fridge(site)
