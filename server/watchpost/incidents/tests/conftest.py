import pytest

from testing.factories import UserFactory
from watchpost.core.roles import Role
from watchpost.incidents.tests.factories import IncidentFactory


@pytest.fixture(autouse=True)
def _store_media_in_memory(settings):
    storage = {"BACKEND": "django.core.files.storage.InMemoryStorage"}
    settings.STORAGES = {**settings.STORAGES, "default": storage}


@pytest.fixture
def second_officer(site):
    return UserFactory(current_site=site, role=Role.OFFICER)


@pytest.fixture
def second_supervisor(site):
    return UserFactory(current_site=site, role=Role.SUPERVISOR)


@pytest.fixture
def incident(staff, officer):
    """Reported by `staff` and assigned to `officer`."""
    return IncidentFactory(reporter=staff, assignee=officer, status="assigned")
