from datetime import datetime

import pytest

from watchpost.patrols.tests.factories import PatrolRunFactory
from watchpost.patrols.tests.helpers import post_action


@pytest.fixture
def set_time(time_machine):
    """Stop the clock at a UTC time. It starts on a Wednesday, at 08:30 in Lagos."""

    def move_clock(text):
        time_machine.move_to(datetime.fromisoformat(f"{text}Z"), tick=False)

    move_clock("2027-03-10T07:30")
    return move_clock


@pytest.fixture
def run(officer):
    return PatrolRunFactory(officer=officer)


@pytest.fixture
def active_run(run):
    post_action(run, "start")
    run.refresh_from_db()
    return run
