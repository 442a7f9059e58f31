import pytest
import time_machine
from django.test import override_settings
from django.utils import timezone

from tests.isolation import roll_back_changes
from tests.scenario import Scenario


@pytest.fixture(scope="module")
def module_transaction(django_db_setup, django_db_blocker, tmp_path_factory):
    """Holds the records that a module's tests share. The clock stops, so no token expires."""
    with (
        django_db_blocker.unblock(),
        roll_back_changes(),
        override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")),
        time_machine.travel(timezone.now(), tick=False),
    ):
        yield


@pytest.fixture(scope="module")
def scenario(module_transaction):
    return Scenario()


@pytest.fixture(scope="module")
def other_scenario(module_transaction):
    return Scenario()


@pytest.fixture
def committed_scenario(transactional_db, settings, tmp_path):
    """A scenario that other threads and processes can read."""
    settings.MEDIA_ROOT = tmp_path / "media"
    return Scenario()
