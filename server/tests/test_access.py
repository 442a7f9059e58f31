"""Calls every operation as every kind of caller, against the table in routes/."""

import re

import pytest

from tests.isolation import roll_back_changes
from tests.openapi import OPERATIONS
from tests.routes import ROUTES, get_route
from tests.routes.route import EVERYONE
from watchpost.accounts.models import User
from watchpost.uploads.models import MediaItem

pytestmark = pytest.mark.django_db

PRIVATE_ROUTES = [route for route in ROUTES if not route.is_public]


def send_requests(scenario, route, tokens, callers):
    """Return each caller's response. None of them sees another's changes."""
    responses = {}
    for caller in sorted(callers):
        with roll_back_changes():
            responses[caller] = scenario.send_request(route, tokens[caller])
    return responses


def get_outcome(route, response):
    if response.status_code == route.expected_status or 200 <= response.status_code < 300:
        return "allowed"
    # A body's id that the caller may not see gets the 400 of an unknown one.
    has_body_id = "parentId" in str(route.body)
    if response.status_code in (401, 403, 404) or (response.status_code == 400 and has_body_id):
        return "refused"
    return response.status_code, response.json()


def assert_only_allowed(route, responses, allowed_callers):
    assert {caller: get_outcome(route, response) for caller, response in responses.items()} == {
        caller: "allowed" if caller in allowed_callers else "refused" for caller in responses
    }


def test_the_table_has_every_operation():
    assert {route.operation_key for route in ROUTES} == set(OPERATIONS)


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_only_a_public_route_answers_without_a_token(scenario, route):
    response = scenario.send_request(route)

    if route.is_public:
        assert get_outcome(route, response) == "allowed"
    else:
        assert response.status_code == 401


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_access_by_role(scenario, route):
    responses = send_requests(scenario, route, scenario.access_tokens, EVERYONE)

    assert_only_allowed(route, responses, route.callers)


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_access_with_an_alert_token(scenario, route):
    callers = route.callers | route.alert_token_callers

    responses = send_requests(scenario, route, scenario.alert_tokens, callers)

    assert_only_allowed(route, responses, route.alert_token_callers)


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_access_with_an_initial_password(scenario, route):
    User.objects.update(must_change_password=True)

    responses = send_requests(scenario, route, scenario.access_tokens, route.callers)

    assert_only_allowed(route, responses, route.initial_password_callers)


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_another_organisation_reaches_no_record(scenario, other_scenario, route):
    def has_record_id(template):
        return not scenario.record_ids.keys().isdisjoint(re.findall(r"\$(\w+)", template))

    responses = send_requests(scenario, route, other_scenario.access_tokens, route.callers)

    for response in responses.values():
        if has_record_id(route.path):
            assert response.status_code == 404
        elif isinstance(route.body, dict) and has_record_id(str(route.body)):
            assert response.status_code == 400
        else:
            assert get_outcome(route, response) == "allowed"
        assert [key for key, value in scenario.record_ids.items() if value in response.text] == []


def test_another_organisations_visitors_are_not_counted(scenario, other_scenario):
    route = get_route("GET /visitors/counts")

    response = scenario.send_request(route, other_scenario.access_tokens["supervisor"])

    assert not any(response.json().values())


def test_only_its_uploader_cancels_an_upload(scenario, other_scenario, client):
    upload_id = scenario.record_ids["upload"]
    tokens = [token for caller, token in scenario.access_tokens.items() if caller != "author"]

    for token in [*tokens, *other_scenario.access_tokens.values()]:
        client.delete(f"/media/{upload_id}/upload", headers={"Authorization": f"Bearer {token}"})

    assert MediaItem.objects.filter(id=upload_id).exists()
