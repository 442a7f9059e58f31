import pytest

from testing.factories import UserFactory
from watchpost.alerts.tests.helpers import (
    ACTION_BODIES,
    get_detail,
    get_live_state,
    get_sequences,
    post_action,
    raise_alert,
)
from watchpost.core.roles import Role

# The status codes of each user's actions on an open panic that `staff` raised.
STATUS_CODES = {
    # acknowledge, request-escalation, escalate, mark-safe, resolve
    "staff": (403, 403, 403, 204, 403),
    "officer": (200, 200, 403, 403, 403),
    "supervisor": (200, 403, 200, 403, 200),
    "admin": (404, 403, 403, 404, 403),
    "other_staff": (404, 403, 403, 404, 403),
    "other_site_officer": (404, 404, 403, 404, 403),
    "other_organisation_user": (404, 403, 404, 404, 404),
}


@pytest.fixture
def other_staff(site):
    return UserFactory(current_site=site)


@pytest.fixture
def other_site_officer(other_site):
    return UserFactory(current_site=other_site, role=Role.OFFICER)


@pytest.mark.parametrize(
    ("user_name", "action", "expected_status_code"),
    [
        (user_name, action, status_code)
        for user_name, status_codes in STATUS_CODES.items()
        for action, status_code in zip(ACTION_BODIES, status_codes, strict=True)
    ],
)
def test_action_by_role(request, panic_id, user_name, action, expected_status_code):
    response = post_action(request.getfixturevalue(user_name), panic_id, action)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("user_name", "expected_actions"),
    [
        ("staff", ["mark_safe"]),
        ("officer", ["acknowledge", "request_escalation"]),
        ("supervisor", ["acknowledge", "escalate", "resolve"]),
    ],
)
def test_allowed_actions_by_role(request, panic_id, user_name, expected_actions):
    detail = get_detail(request.getfixturevalue(user_name), panic_id)

    assert detail["allowedActions"] == expected_actions


def test_admin_recipient_can_acknowledge(staff, admin):
    assert post_action(admin, raise_alert(staff), "acknowledge").json()["status"] == "acknowledged"


def test_officer_cannot_acknowledge_their_own_panic(officer):
    assert post_action(officer, raise_alert(officer), "acknowledge").status_code == 403


def test_refused_move_gives_the_reason(panic_id, officer, supervisor):
    post_action(supervisor, panic_id, "resolve")

    response = post_action(officer, panic_id, "acknowledge")

    assert response.status_code == 409
    assert response.json()["message"] == "This alert has been resolved."


def test_timeline_records_each_action_in_order(panic_id, staff, officer, supervisor):
    post_action(officer, panic_id, "acknowledge")
    post_action(officer, panic_id, "request-escalation")
    post_action(supervisor, panic_id, "escalate")
    post_action(staff, panic_id, "mark-safe")

    timeline = post_action(supervisor, panic_id, "resolve").json()["timeline"]

    assert [(entry["kind"], entry["actorName"]) for entry in timeline] == [
        ("raised", staff.name),
        ("acknowledged", officer.name),
        ("escalation_requested", officer.name),
        ("escalated", supervisor.name),
        ("marked_safe", staff.name),
        ("resolved", supervisor.name),
    ]


def test_resolve_stores_outcome_and_note(panic_id, supervisor):
    detail = post_action(supervisor, panic_id, "resolve", outcome="drill", note="Planned").json()

    assert (detail["outcome"], detail["resolutionNote"]) == ("drill", "Planned")


def test_resolve_refuses_a_long_note(panic_id, supervisor):
    response = post_action(supervisor, panic_id, "resolve", outcome="real", note="x" * 1001)

    assert list(response.json()["fieldErrors"]) == ["note"]


def test_escalation_request_notifies_every_supervisor_once(panic_id, officer, supervisor):
    post_action(officer, panic_id, "request-escalation")
    post_action(officer, panic_id, "request-escalation")

    assert get_sequences(panic_id) == {officer: 1, supervisor: 1}
    assert get_live_state(supervisor)["alerts"][0]["reason"] == "escalation_requested"


def test_panic_marked_safe_is_closed(panic_id, staff, officer):
    post_action(staff, panic_id, "mark-safe")

    detail = get_detail(officer, panic_id)
    assert (detail["isActive"], detail["isAwaitingResponse"]) == (False, False)


def test_duress_marked_safe_still_awaits_a_response(duress_id, staff, officer):
    post_action(staff, duress_id, "mark-safe")

    detail = get_detail(officer, duress_id)
    assert (detail["isActive"], detail["isAwaitingResponse"]) == (True, True)


def test_escalated_panic_marked_safe_stays_active(panic_id, staff, supervisor):
    post_action(supervisor, panic_id, "escalate")

    post_action(staff, panic_id, "mark-safe")

    detail = get_detail(supervisor, panic_id)
    assert (detail["status"], detail["isActive"]) == ("safe", True)
