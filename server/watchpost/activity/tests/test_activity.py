import uuid
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from testing.clients import create_client
from testing.factories import ShiftFactory, UserFactory
from watchpost.activity.entries import MAX_ENTRY_COUNT, ActivityEntry, ActivityKind, NoteState
from watchpost.core.hooks import Hook

# Midnight at the site, which is in Lagos.
DAY_START = datetime.fromisoformat("2026-03-09T23:00Z")
HOUR = timedelta(hours=1)


@pytest.fixture(autouse=True)
def move_to_noon(time_machine):
    time_machine.move_to(DAY_START + 12 * HOUR)


def get_entries(user):
    return create_client(user).get("/activity").json()["results"]


def test_lists_a_shifts_end_then_its_start(officer, site):
    ShiftFactory(user=officer, started_at=DAY_START, ended_at=DAY_START + HOUR)

    assert [(entry["title"], entry["detail"]) for entry in get_entries(officer)] == [
        ("Shift ended", site.name),
        ("Shift started", site.name),
    ]


def test_the_day_starts_in_the_sites_time_zone(officer):
    ShiftFactory(user=officer, started_at=DAY_START - HOUR / 2, ended_at=DAY_START + HOUR / 2)

    assert [entry["kind"] for entry in get_entries(officer)] == ["shift_end"]


def test_omits_other_users_entries(officer, supervisor):
    ShiftFactory(user=officer)

    assert get_entries(supervisor) == []


def test_works_for_a_user_without_a_site(db):
    assert get_entries(UserFactory()) == []


def test_the_limit_never_drops_an_open_note(officer, monkeypatch):
    values = {"id": uuid.uuid4(), "title": "Entry"}
    entry = ActivityEntry(kind=ActivityKind.GATE, at=timezone.now(), **values)
    note = ActivityEntry(kind=ActivityKind.NOTE, at=DAY_START, note_state=NoteState.SENT, **values)
    providers = Hook()
    providers.register(lambda user, since: [note, *[entry] * (MAX_ENTRY_COUNT + 1)])
    monkeypatch.setattr("watchpost.activity.selectors.activity_providers", providers)

    kinds = [entry["kind"] for entry in get_entries(officer)]

    assert kinds == ["gate"] * MAX_ENTRY_COUNT + ["note"]
