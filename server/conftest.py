"""One organisation with a user of each role at one site, and a user of another organisation."""

import pytest

from testing.factories import OrganisationFactory, SiteFactory, UserFactory
from watchpost.core.roles import Role

pytest_plugins = ["testing.sockets"]


@pytest.fixture
def organisation(db):
    return OrganisationFactory()


@pytest.fixture
def site(organisation):
    return SiteFactory(organisation=organisation)


@pytest.fixture
def other_site(organisation):
    return SiteFactory(organisation=organisation)


@pytest.fixture
def staff(site):
    return UserFactory(current_site=site, role=Role.STAFF)


@pytest.fixture
def officer(site):
    return UserFactory(current_site=site, role=Role.OFFICER)


@pytest.fixture
def supervisor(site):
    return UserFactory(current_site=site, role=Role.SUPERVISOR)


@pytest.fixture
def admin(site):
    return UserFactory(current_site=site, role=Role.ADMIN)


@pytest.fixture
def other_organisation_user(db):
    return UserFactory(current_site=SiteFactory(), role=Role.SUPERVISOR)
