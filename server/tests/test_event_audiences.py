"""Who receives each socket event, against an explicit table."""

from collections import defaultdict
from typing import NamedTuple

import pytest

from testing.factories import SiteFactory, UserFactory
from testing.sockets import wait_until
from tests.openapi import EVENT_TYPES
from tests.routes import get_route
from tests.routes.route import ASSIGNEE, AUTHOR, EVERYONE, OFFICER, RESPONDERS, STAFF, SUPERVISOR
from watchpost.core.roles import Role

# Besides the scenario's users, each role is connected at another site ("remote_officer") and in
# another organisation ("foreign_officer").
SUPERVISORS = SUPERVISOR | {"remote_supervisor"}
ALERT_VIEWERS = AUTHOR | RESPONDERS | SUPERVISORS
# These concern one socket, and are covered in watchpost/realtime/tests/test_connection.py.
CONNECTION_EVENT_TYPES = {"ready", "ping", "pong"}


class Trigger(NamedTuple):
    caller: str
    operation_key: str
    # Every event that the request causes, with the users who receive it.
    audiences: dict
    body_fields: dict = {}


TRIGGERS = [
    Trigger(
        "staff",
        "POST /alerts",
        {"alert:new": RESPONDERS, "alert:update": STAFF | {"remote_supervisor"}},
    ),
    Trigger(
        "supervisor",
        "POST /alerts",
        {"alert:new": RESPONDERS - SUPERVISOR, "alert:update": {"remote_supervisor"}},
        {"type": "duress"},
    ),
    Trigger("officer", "POST /alerts/{}/acknowledge", {"alert:ack": ALERT_VIEWERS}),
    Trigger(
        "supervisor",
        "POST /alerts/{}/escalate",
        {"alert:escalated": ALERT_VIEWERS, "emergency:update": EVERYONE},
    ),
    Trigger("author", "POST /alerts/{}/mark-safe", {"alert:safe": ALERT_VIEWERS}),
    Trigger("supervisor", "POST /alerts/{}/resolve", {"alert:resolved": ALERT_VIEWERS}),
    Trigger("officer", "POST /location-pings", {"location:update": SUPERVISORS}),
    Trigger(
        "officer",
        "POST /shifts/current/end",
        {"shift:update": SUPERVISORS, "location:update": SUPERVISORS, "account:update": OFFICER},
    ),
    Trigger("staff", "POST /deliveries/test", {"notice": STAFF}),
    Trigger("officer", "POST /gate-events", {"gate:update": RESPONDERS | SUPERVISORS}),
    Trigger(
        "staff", "POST /incidents", {"incident:update": STAFF | SUPERVISORS, "notice": SUPERVISORS}
    ),
    Trigger(
        "author", "POST /incidents/{}/notes", {"incident:update": AUTHOR | ASSIGNEE | SUPERVISORS}
    ),
    Trigger(
        "assignee",
        "POST /patrol-runs/{}/finish",
        {"patrol:progress": ASSIGNEE | SUPERVISORS, "patrol:update": ASSIGNEE | SUPERVISORS},
    ),
    Trigger(
        "officer",
        "POST /visitors/{}/approve",
        {"visitor:update": AUTHOR | RESPONDERS | SUPERVISORS, "notice": AUTHOR},
    ),
    Trigger(
        "supervisor",
        "POST /musters",
        {
            "muster:start": {"remote_admin", "remote_officer", "remote_staff"},
            "muster:update": SUPERVISOR,
            "notice": {f"remote_{role}" for role in Role},
        },
    ),
    Trigger("staff", "POST /musters/{}/check-in", {"muster:progress": SUPERVISORS}),
    Trigger(
        "supervisor",
        "POST /musters/{}/close",
        {"muster:update": SUPERVISORS, "notice": EVERYONE - SUPERVISOR},
    ),
    Trigger("admin", "PATCH /admin/users/{}", {"account:update": STAFF}),
]


@pytest.fixture
def clients(committed_scenario, sockets):
    sites = {"remote": committed_scenario.other_site, "foreign": SiteFactory()}
    users = committed_scenario.users | {
        f"{prefix}_{role}": UserFactory(current_site=site, role=role)
        for prefix, site in sites.items()
        for role in Role
    }
    return {name: sockets.connect(user) for name, user in users.items()}


def record_events(clients, audiences):
    for name, client in clients.items():
        for event in client.drain_events():
            # Every socket is told once that its own site has no emergency.
            if event["type"] != "emergency:update" or event["emergency"]:
                audiences[event["type"]].add(name)


def test_the_table_has_every_event():
    event_types = {event_type for trigger in TRIGGERS for event_type in trigger.audiences}

    assert event_types | CONNECTION_EVENT_TYPES == set(EVENT_TYPES)


@pytest.mark.parametrize("trigger", TRIGGERS, ids=lambda trigger: trigger.operation_key)
def test_an_event_reaches_exactly_its_audience(committed_scenario, clients, trigger):
    route = get_route(trigger.operation_key)

    response = committed_scenario.send_request_as(route, trigger.caller, **trigger.body_fields)

    assert response.status_code < 300
    audiences = defaultdict(set)

    def has_every_event():
        record_events(clients, audiences)
        return trigger.audiences.keys() <= audiences.keys()

    wait_until(has_every_event)
    # An event may have arrived in the middle of the last pass.
    record_events(clients, audiences)
    assert audiences == trigger.audiences
