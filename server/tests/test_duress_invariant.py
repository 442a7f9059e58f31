"""No route tells the raiser of a duress alert about it, apart from their My activity row."""

import pytest

from testing.clients import create_client
from testing.factories import UserFactory
from tests.routes import ROUTES, get_route
from tests.routes.route import EVERYONE
from watchpost.alerts.tests.helpers import post_action, raise_alert

pytestmark = pytest.mark.django_db

# Media and the QR sheet are not JSON, and depend on no alert.
READ_ROUTES = [
    route
    for route in ROUTES
    if route.method == "GET"
    and not route.is_public
    and not route.path.startswith(("/activity", "/media"))
    and not route.path.endswith("/qr-sheet")
]


def read_everything(scenario, caller):
    return {
        str(route): scenario.send_request_as(route, caller).json()
        for route in READ_ROUTES
        if caller in route.callers
    }


@pytest.mark.parametrize("caller", sorted(EVERYONE))
def test_an_acknowledged_duress_alert_changes_no_response(scenario, caller):
    responder = scenario.users["assignee" if caller == "officer" else "officer"]
    expected_responses = read_everything(scenario, caller)

    alert_id = raise_alert(scenario.users[caller], type="duress", lat=6.4, lng=3.3)
    assert post_action(responder, alert_id, "acknowledge").status_code == 200

    assert read_everything(scenario, caller) == expected_responses


@pytest.mark.parametrize("caller", sorted(EVERYONE))
def test_an_incident_made_from_a_duress_alert_changes_no_response(scenario, caller):
    supervisor = UserFactory(current_site=scenario.other_site, role="supervisor")
    expected_responses = read_everything(scenario, caller)

    alert_id = raise_alert(scenario.users[caller], type="duress")
    post_action(supervisor, alert_id, "resolve")
    body = get_route("POST /incidents").build_body(scenario.values) | {"alertId": alert_id}
    client = create_client(supervisor)
    assert client.post("/incidents", body).status_code == 201
    assignment = {"assigneeId": scenario.record_ids["author" if caller == "staff" else "staff"]}
    assert client.post(f"/incidents/{body['id']}/assign", assignment).status_code == 200

    assert read_everything(scenario, caller) == expected_responses
