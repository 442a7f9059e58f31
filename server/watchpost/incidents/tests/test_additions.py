"""Notes, witnesses and media."""

from datetime import timedelta

import pytest
from django.utils import timezone

from testing.clients import create_client
from watchpost.incidents.models import MAX_NOTE_COUNT, MAX_WITNESS_COUNT
from watchpost.incidents.tests.factories import IncidentFactory, NoteFactory, WitnessFactory
from watchpost.incidents.tests.helpers import (
    build_entry,
    get_detail,
    import_photo,
    post_action,
    post_media,
)

# By fixture: the reporter, the assignee, a supervisor, and three users with no part.
READ_STATUSES = {
    "staff": 200,
    "officer": 200,
    "supervisor": 200,
    "second_officer": 404,
    "admin": 404,
    "other_organisation_user": 404,
}
MINUTE_MS = 60_000
ENTRY_FIELDS = {"notes": {"text": "Checked the cameras."}, "witnesses": {"name": "Sade Martins"}}


@pytest.fixture
def closed_incident(staff):
    """Closed an hour ago."""
    closed_at = timezone.now() - timedelta(hours=1)
    return IncidentFactory(reporter=staff, status="closed", closed_at=closed_at)


def post_confirmation(user, witness):
    return post_action(user, witness.incident_id, f"witnesses/{witness.id}/confirm")


@pytest.mark.parametrize("path", ENTRY_FIELDS)
@pytest.mark.parametrize(("user_name", "expected_status"), READ_STATUSES.items())
def test_whoever_sees_an_incident_can_add_to_it(
    request, incident, path, user_name, expected_status
):
    user = request.getfixturevalue(user_name)

    response = post_action(user, incident.id, path, build_entry(**ENTRY_FIELDS[path]))

    assert response.status_code == expected_status
    assert getattr(incident, path).exists() == (expected_status == 200)


@pytest.mark.parametrize("path", ENTRY_FIELDS)
def test_repeated_entry_is_stored_once(incident, staff, path):
    body = build_entry(**ENTRY_FIELDS[path])
    post_action(staff, incident.id, path, body)

    assert len(post_action(staff, incident.id, path, body).json()[path]) == 1


def test_note_id_of_another_author_is_refused(incident, officer):
    body = {"id": str(NoteFactory(incident=incident).id), "text": "Replaced"}

    assert post_action(officer, incident.id, "notes", body).status_code == 409


@pytest.mark.parametrize("text", ["", " ", "a" * 2001, "a\0", None], ids=range(5))
def test_invalid_note_is_refused(incident, staff, text):
    assert post_action(staff, incident.id, "notes", build_entry(text=text)).status_code == 400


@pytest.mark.parametrize("method", ["put", "patch", "delete"])
def test_notes_cannot_be_changed(incident, supervisor, method):
    send_request = getattr(create_client(supervisor), method)

    assert send_request(f"/incidents/{incident.id}/notes").status_code == 405


@pytest.mark.parametrize(
    ("path", "factory", "max_count"),
    [("notes", NoteFactory, MAX_NOTE_COUNT), ("witnesses", WitnessFactory, MAX_WITNESS_COUNT)],
)
def test_entry_over_the_limit_is_refused(incident, staff, path, factory, max_count):
    factory.create_batch(max_count, incident=incident)

    response = post_action(staff, incident.id, path, build_entry(**ENTRY_FIELDS[path]))

    assert response.status_code == 409
    assert f"up to {max_count} {path}" in response.json()["message"]


@pytest.mark.parametrize(("path", "expected_status"), [("notes", 200), ("witnesses", 409)])
def test_closed_incident_takes_only_notes(closed_incident, staff, path, expected_status):
    response = post_action(staff, closed_incident.id, path, build_entry(**ENTRY_FIELDS[path]))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("user_name", "expected_status"), {**READ_STATUSES, "staff": 403}.items())
def test_only_the_assignee_or_a_supervisor_confirms(request, incident, user_name, expected_status):
    witness = WitnessFactory(incident=incident)

    response = post_confirmation(request.getfixturevalue(user_name), witness)

    witness.refresh_from_db()
    assert (response.status_code, witness.is_confirmed) == (expected_status, expected_status == 200)


def test_second_confirmation_keeps_the_first(incident, officer, supervisor):
    witness = WitnessFactory(incident=incident)
    post_confirmation(officer, witness)

    [stored] = post_confirmation(supervisor, witness).json()["witnesses"]

    assert stored["confirmedByName"] == officer.name


def test_witness_of_a_closed_incident_cannot_be_confirmed(closed_incident, supervisor):
    witness = WitnessFactory(incident=closed_incident)

    assert post_confirmation(supervisor, witness).status_code == 409


def test_witness_of_another_incident_is_not_found(incident, staff, officer):
    witness = WitnessFactory(incident=IncidentFactory(reporter=staff))

    assert post_action(officer, incident.id, f"witnesses/{witness.id}/confirm").status_code == 404


def test_eleventh_media_item_is_refused(incident, staff, officer):
    for _ in range(10):
        post_media(staff, incident.id)

    response = post_media(officer, incident.id)

    assert response.status_code == 409
    assert len(get_detail(staff, incident.id).json()["media"]) == 10


def test_closed_incident_takes_no_media(closed_incident, staff):
    assert post_media(staff, closed_incident.id).status_code == 409


@pytest.mark.parametrize("queued_duration_ms", [61 * MINUTE_MS, 2**53 - 1])
def test_media_attached_before_closing_is_accepted(closed_incident, staff, queued_duration_ms):
    response = post_media(staff, closed_incident.id, queuedDurationMs=queued_duration_ms)

    assert response.status_code == 201


@pytest.mark.parametrize(("queued_minutes", "expected_status"), [(51, 201), (49, 409)])
def test_media_attached_after_closing_has_a_ten_minute_grace_period(
    closed_incident, staff, queued_minutes, expected_status
):
    response = post_media(staff, closed_incident.id, queuedDurationMs=queued_minutes * MINUTE_MS)

    assert response.status_code == expected_status


def test_media_attached_before_closing_counts_towards_the_limit(closed_incident, staff):
    responses = [
        post_media(staff, closed_incident.id, queuedDurationMs=61 * MINUTE_MS) for _ in range(11)
    ]

    assert [response.status_code for response in responses] == [201] * 10 + [409]


def test_outsider_cannot_add_media(incident, second_officer):
    assert post_media(second_officer, incident.id).status_code == 400


@pytest.mark.parametrize(("user_name", "expected_status"), READ_STATUSES.items())
def test_media_is_as_visible_as_its_incident(request, incident, staff, user_name, expected_status):
    photo = import_photo(staff, incident.id)
    user = request.getfixturevalue(user_name)

    assert create_client(user).get(photo.url).status_code == expected_status
    assert get_detail(user, incident.id).status_code == expected_status
