import pytest
import responses

from testing.factories import UserFactory
from watchpost.accounts.tests.sign_in_flow import PASSWORD


@pytest.fixture
def user(site):
    return UserFactory(current_site=site, email="ada@example.com", password=PASSWORD)


@pytest.fixture
def http_mock():
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock
