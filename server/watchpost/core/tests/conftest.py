import pytest


@pytest.fixture(autouse=True)
def use_example_routes(settings):
    settings.ROOT_URLCONF = "watchpost.core.tests.urls"
