"""Every status move, from every status, for every role and part in the incident."""

import pytest

from watchpost.incidents.tests.factories import IncidentFactory, NoteFactory
from watchpost.incidents.tests.helpers import get_detail, post_action

STATUSES = ["open", "assigned", "investigating", "escalated", "closed"]
FORBIDDEN = [403] * 5
ESCALATION = ["escalated"] * 4 + [409]

# The resulting status, or the refusal's code, from each of STATUSES.
OUTCOMES = {
    "supervisor": {
        "assign": ["assigned", "assigned", "investigating", "assigned", 409],
        "investigate": [409, "investigating", 409, "investigating", 409],
        "escalate": ESCALATION,
        "close": ["closed"] * 4 + [409],
    },
    "assignee": {
        "assign": FORBIDDEN,
        "investigate": [None, "investigating", 409, 403, 409],
        "escalate": ESCALATION,
        "close": FORBIDDEN,
    },
    "reporter": {
        "assign": FORBIDDEN,
        "investigate": FORBIDDEN,
        "escalate": ESCALATION,
        "close": FORBIDDEN,
    },
    "outsider": dict.fromkeys(["assign", "investigate", "escalate", "close"], [404] * 5),
}
ACTORS = [
    ("supervisor", "supervisor"),
    ("other_organisation_user", "outsider"),
    *[
        (role, part)
        for role in ["staff", "officer", "admin"]
        for part in ["assignee", "reporter", "outsider"]
    ],
]


@pytest.mark.parametrize(
    ("role", "part", "action", "status", "expected"),
    [
        (role, part, action, status, expected)
        for role, part in ACTORS
        for action, outcomes in OUTCOMES[part].items()
        for status, expected in zip(STATUSES, outcomes, strict=True)
        # An open incident has no assignee.
        if (part, status) != ("assignee", "open")
    ],
)
def test_status_move(
    request, second_officer, second_supervisor, role, part, action, status, expected
):
    actor = request.getfixturevalue(role)
    assignee = actor if part == "assignee" else second_officer
    incident = IncidentFactory(
        reporter=actor if part == "reporter" else second_officer,
        assignee=None if status == "open" else assignee,
        status=status,
    )
    NoteFactory(incident=incident)
    is_offered = action in get_detail(actor, incident.id).json().get("allowedActions", [])

    response = post_action(actor, incident.id, action, {"assigneeId": str(second_supervisor.id)})

    incident.refresh_from_db()
    is_refused = isinstance(expected, int)
    assert (response.status_code, incident.status) == (
        (expected, status) if is_refused else (200, expected)
    )
    assert is_offered == (not is_refused and (action, status) != ("escalate", "escalated"))
