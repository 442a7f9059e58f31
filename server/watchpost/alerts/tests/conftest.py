import pytest

from testing.factories import ShiftFactory
from watchpost.alerts.tests.helpers import raise_alert


@pytest.fixture
def on_shift_officer(officer):
    return ShiftFactory(user=officer).user


@pytest.fixture
def panic_id(staff, on_shift_officer):
    """An open panic that `staff` raised and `officer` received."""
    return raise_alert(staff)


@pytest.fixture
def duress_id(staff, on_shift_officer):
    return raise_alert(staff, type="duress")
