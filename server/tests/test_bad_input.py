"""No input gives a 500, or a response outside the OpenAPI file.

Each request is the access table's valid one with some part replaced, so it reaches real records.
FUZZ_SEED and FUZZ_EXAMPLE_COUNT select other and more inputs.
"""

import base64
import json
import os
from urllib.parse import parse_qsl, urlencode, urlsplit

import hypothesis
import pytest
import requests
import schemathesis
from django.db import connection
from django.test import Client
from hypothesis import strategies
from schemathesis import GenerationMode

from tests.isolation import roll_back_changes
from tests.openapi import OPERATIONS
from tests.routes import ROUTES

pytestmark = pytest.mark.django_db

SEED = int(os.environ.get("FUZZ_SEED", 1))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 6))

EXTREME_TEXTS = ["", "\0", "9" * 5000, "NaN", "-1", "0001-01-01T00:00Z", "9999-12-31T23:59:59Z"]
EXTREME_VALUES = [*EXTREME_TEXTS, "\ud800", None, True, 10**400, 2**31, [[]], {"a": None}]
CURSORS = [
    base64.b64encode(text).decode()
    for text in (b"p=%00", b"p=x&r=1", b"o=" + b"9" * 30, b"p=0001-01-01T00:00%2B23:00")
]

# Shared, because each client loads the middleware again.
CLIENT = Client()
JSON_ROUTES = [route for route in ROUTES if isinstance(route.body, dict)]
QUERY_ROUTES = [route for route in ROUTES if OPERATIONS[route.operation_key].query]


def get_valid_query(scenario, route):
    return dict(parse_qsl(urlsplit(route.build_url(scenario.values)).query))


def check_request(scenario, route, *, query=None, content=None):
    """Send the route's request with another query or body, and check the response."""
    if content is None:
        body = route.build_body(scenario.values)
        content = json.dumps(body) if isinstance(body, dict) else body or b""
    query = get_valid_query(scenario, route) if query is None else query
    path = urlsplit(route.build_url(scenario.values)).path
    tokens = scenario.access_tokens if route.callers else scenario.alert_tokens
    token = tokens[max(route.callers or route.alert_token_callers)]
    headers = {"Content-Type": "application/json", "Authorization": f"Bearer {token}"}
    headers |= route.headers
    with roll_back_changes():
        response = CLIENT.generic(
            route.method,
            f"{path}?{urlencode(query, doseq=True, errors='surrogatepass')}",
            content,
            content_type=headers.pop("Content-Type"),
            headers=headers,
        )
        # Foreign keys are deferred, and this transaction never commits.
        if response.status_code < 400:
            connection.check_constraints()

    assert response.status_code < 500 or response.status_code == route.expected_status
    if response.get("Content-Type") == "application/json":
        OPERATIONS[route.operation_key].validate_response(convert_response(response))
    return response


def convert_response(response):
    return schemathesis.Response(
        status_code=response.status_code,
        headers={name: [value] for name, value in response.headers.items()},
        content=response.content,
        request=requests.Request("GET", "http://testserver").prepare(),
        elapsed=0,
        verify=False,
    )


def list_mutations(value):
    """Yield copies of a JSON value in which one leaf or container is an extreme value."""
    yield from EXTREME_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from ({**value, key: mutation} for mutation in list_mutations(child))
    elif isinstance(value, list):
        yield from ([mutation] for mutation in list_mutations(value[0]))


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_a_valid_request_gets_a_documented_response(scenario, route):
    response = check_request(scenario, route)

    documented_statuses = OPERATIONS[route.operation_key].definition.raw["responses"]
    assert str(response.status_code) in documented_statuses


@pytest.mark.parametrize("route", [*JSON_ROUTES, *QUERY_ROUTES], ids=str)
def test_generated_input(scenario, route):
    operation = OPERATIONS[route.operation_key]
    cases = strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in GenerationMode
    )
    valid_body = route.build_body(scenario.values)

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases)
    def check_case(case):
        if valid_body is None:
            query = case.query or {}
            check_request(scenario, route, query=query)
            check_request(scenario, route, query=query | get_valid_query(scenario, route))
        elif isinstance(case.body, dict):
            real_ids = {
                name: value for name, value in valid_body.items() if name.endswith(("Id", "Ids"))
            }
            check_request(scenario, route, content=json.dumps(case.body | real_ids))

    check_case()


@pytest.mark.parametrize("route", JSON_ROUTES, ids=str)
def test_extreme_body_values(scenario, route):
    for body in list_mutations(route.build_body(scenario.values)):
        check_request(scenario, route, content=json.dumps(body))


@pytest.mark.parametrize("route", QUERY_ROUTES, ids=str)
def test_extreme_query_values(scenario, route):
    for parameter in OPERATIONS[route.operation_key].query:
        for value in CURSORS if parameter.name == "cursor" else EXTREME_TEXTS:
            query = get_valid_query(scenario, route) | {parameter.name: value}
            check_request(scenario, route, query=query)


@pytest.mark.parametrize("route", JSON_ROUTES, ids=str)
def test_deeply_nested_json_is_refused(scenario, route):
    response = check_request(scenario, route, content="[" * 100_000)

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")
