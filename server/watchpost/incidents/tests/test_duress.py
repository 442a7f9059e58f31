"""An incident made from a duress alert does not exist for its raiser, even a supervisor."""

import uuid

import pytest

from testing.clients import create_client
from watchpost.alerts.tests import helpers as alerts
from watchpost.incidents.selectors import get_visible_open_incidents
from watchpost.incidents.tests.helpers import (
    build_entry,
    get_detail,
    get_notice_titles,
    import_photo,
    list_ids,
    post_action,
    post_assignment,
    post_media,
    post_report,
)


@pytest.fixture
def raiser(second_supervisor):
    return second_supervisor


@pytest.fixture
def alert_id(raiser, supervisor):
    alert_id = alerts.raise_alert(raiser, type="duress")
    alerts.post_action(supervisor, alert_id, "resolve")
    return alert_id


@pytest.fixture
def incident_id(alert_id, supervisor):
    return post_report(supervisor, alertId=alert_id, severity="critical").json()["id"]


def test_others_see_whom_it_is_hidden_from(incident_id, raiser, supervisor):
    assert get_detail(supervisor, incident_id).json()["hiddenFromName"] == raiser.name


def test_it_is_absent_from_lists(incident_id, alert_id, raiser):
    queries = [{}, {"search": "pallet"}, {"alertId": alert_id}]

    assert [list_ids(raiser, scope="all", **query) for query in queries] == [[], [], []]


def test_it_is_absent_from_the_open_count(incident_id, raiser, supervisor):
    assert [get_visible_open_incidents(user).count() for user in (raiser, supervisor)] == [0, 1]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", ""),
        ("get", "/assignees"),
        *[("post", f"/{path}") for path in ("assign", "escalate", "close", "notes", "witnesses")],
    ],
)
def test_its_routes_answer_as_for_an_unknown_id(incident_id, raiser, method, path):
    send_request = getattr(create_client(raiser), method)
    body = build_entry(text="Text", name="Name", assigneeId=str(raiser.id))

    hidden = send_request(f"/incidents/{incident_id}{path}", body)
    unknown = send_request(f"/incidents/{uuid.uuid4()}{path}", body)

    assert (hidden.status_code, hidden.content) == (404, unknown.content)


def test_its_media_is_not_found(incident_id, raiser, supervisor):
    photo = import_photo(supervisor, incident_id)

    assert create_client(raiser).get(photo.url).status_code == 404


def test_it_leaves_no_notice(incident_id, raiser, supervisor):
    post_action(supervisor, incident_id, "escalate")

    assert get_notice_titles(raiser) == []


def test_it_sends_no_event(sockets, alert_id, raiser, supervisor, officer):
    socket = sockets.connect(raiser)

    incident_id = post_report(supervisor, alertId=alert_id, severity="critical").json()["id"]
    post_media(supervisor, incident_id)
    post_assignment(supervisor, incident_id, officer)
    post_action(officer, incident_id, "escalate")

    assert socket.drain_events() == []


def test_raiser_is_not_offered_as_assignee(incident_id, supervisor):
    response = create_client(supervisor).get(f"/incidents/{incident_id}/assignees")

    assert [assignee["name"] for assignee in response.json()["results"]] == [supervisor.name]


def test_raiser_cannot_be_assigned(incident_id, raiser, supervisor):
    assert post_assignment(supervisor, incident_id, raiser).status_code == 400


def test_raiser_cannot_file_from_their_own_alert(alert_id, raiser):
    own = post_report(raiser, alertId=alert_id)
    unknown = post_report(raiser, alertId=str(uuid.uuid4()))

    assert (own.status_code, own.content) == (400, unknown.content)


def test_incident_from_a_panic_stays_visible_to_its_raiser(raiser, supervisor):
    panic_id = alerts.raise_alert(raiser)
    alerts.post_action(supervisor, panic_id, "resolve")

    incident_id = post_report(supervisor, alertId=panic_id).json()["id"]

    assert get_detail(raiser, incident_id).status_code == 200
