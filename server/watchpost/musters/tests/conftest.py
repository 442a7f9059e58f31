import pytest

from watchpost.musters.tests.helpers import start_muster


@pytest.fixture
def muster_id(supervisor, staff):
    """An open muster that expects `supervisor` and `staff`."""
    return start_muster(supervisor)
