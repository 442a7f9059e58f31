import pytest

from testing.clients import create_client
from watchpost.accounts.models import SsoProvider


@pytest.fixture
def api(admin):
    return create_client(admin)


@pytest.fixture
def sso_provider(organisation):
    return SsoProvider.objects.create(organisation=organisation, issuer="https://id.example.com")
