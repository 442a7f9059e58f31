"""Random sequences of actions, checked against an independent copy of the state table."""

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from testing.clients import create_client
from testing.factories import UserFactory
from watchpost.alerts.tests.helpers import ACTION_BODIES, post_alert
from watchpost.core.roles import Role

ACTORS = {
    "acknowledge": {"officer", "second_officer", "supervisor"},
    "request-escalation": {"officer", "second_officer"},
    "escalate": {"supervisor"},
    "mark-safe": {"raiser"},
    "resolve": {"supervisor"},
}
PANIC_MOVES = {
    "acknowledge": {
        "open": "acknowledged",
        "acknowledged": "acknowledged",
        "escalated": "escalated",
    },
    "request-escalation": {"open": "open", "acknowledged": "acknowledged"},
    "escalate": {"open": "escalated", "acknowledged": "escalated"},
    "mark-safe": {"open": "safe", "acknowledged": "safe", "escalated": "safe"},
    "resolve": dict.fromkeys(["open", "acknowledged", "escalated", "safe"], "resolved"),
}
MOVES = {
    "panic": PANIC_MOVES,
    "duress": {
        **PANIC_MOVES,
        "acknowledge": {**PANIC_MOVES["acknowledge"], "safe": "safe"},
        "request-escalation": {**PANIC_MOVES["request-escalation"], "safe": "safe"},
        "escalate": {**PANIC_MOVES["escalate"], "safe": "escalated"},
    },
}
REPEAT_STATUSES = {
    "escalate": {"escalated"},
    "mark-safe": {"safe", "resolved"},
    "resolve": {"resolved"},
}
AUTHORISED_STEPS = sorted((actor, action) for action, actors in ACTORS.items() for actor in actors)
ANY_STEP = st.tuples(
    st.sampled_from(["raiser", "officer", "second_officer", "supervisor"]),
    st.sampled_from(list(ACTORS)),
)


def get_expected_result(alert_type, status, history, actor, action):
    if actor not in ACTORS[action]:
        return "forbidden"
    if action in REPEAT_STATUSES:
        is_repeat = status in REPEAT_STATUSES[action]
    else:
        is_repeat = (actor, action) in history
    if is_repeat:
        return "repeat"
    return "change" if status in MOVES[alert_type][action] else "conflict"


@seed(1)
@settings(
    max_examples=40,
    deadline=None,
    database=None,
    # Each example raises a new alert, so examples can share the users.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    alert_type=st.sampled_from(["panic", "duress"]),
    steps=st.lists(st.sampled_from(AUTHORISED_STEPS) | ANY_STEP, min_size=4, max_size=10),
)
def test_actions_follow_the_state_table(staff, officer, supervisor, site, alert_type, steps):
    clients = {
        "raiser": create_client(staff),
        "officer": create_client(officer),
        "second_officer": create_client(UserFactory(current_site=site, role=Role.OFFICER)),
        "supervisor": create_client(supervisor),
    }
    path = "/alerts/" + post_alert(clients["raiser"], type=alert_type).json()["id"]
    status, history = "open", []
    expected_status_codes = {"forbidden": {403, 404}, "conflict": {409}}

    for actor, action in steps:
        expected_result = get_expected_result(alert_type, status, history, actor, action)
        if expected_result == "change":
            status = MOVES[alert_type][action][status]
            history.append((actor, action))

        response = clients[actor].post(f"{path}/{action}", ACTION_BODIES[action])

        alert = clients["supervisor"].get(path).json()
        assert response.status_code in expected_status_codes.get(expected_result, {200, 204})
        assert alert["status"] == status
        assert alert["version"] == len(alert["timeline"]) == len(history) + 1
