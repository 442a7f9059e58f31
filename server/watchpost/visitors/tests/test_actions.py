from functools import partial
from itertools import product

import pytest

from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from watchpost.realtime.models import Delivery
from watchpost.visitors.choices import VisitorStatus
from watchpost.visitors.tests.factories import VisitorFactory
from watchpost.visitors.tests.helpers import post_action

ACTIONS = ["approve", "reject", "check-in", "check-out"]
VALID_MOVES = {
    ("pending", "approve"): "approved",
    ("pending", "reject"): "rejected",
    ("approved", "check-in"): "checked_in",
    ("checked_in", "check-out"): "checked_out",
}
INVALID_MOVES = [move for move in product(VisitorStatus.values, ACTIONS) if move not in VALID_MOVES]


@pytest.mark.parametrize("role", ["officer", "supervisor"])
@pytest.mark.parametrize(("status", "action"), VALID_MOVES)
def test_a_valid_move_records_its_status_and_actor(request, site, role, status, action):
    user = request.getfixturevalue(role)

    body = post_action(user, VisitorFactory(site=site, status=status).id, action).json()

    assert (body["status"], body["actedBy"]) == (VALID_MOVES[status, action], str(user.id))


@pytest.mark.parametrize(("status", "action"), INVALID_MOVES)
def test_any_other_move_is_a_409(officer, site, status, action):
    visitor = VisitorFactory(site=site, status=status)

    response = post_action(officer, visitor.id, action)

    visitor.refresh_from_db()
    assert (response.status_code, visitor.status) == (409, status)


@pytest.mark.parametrize(
    ("status", "action", "expected_message"),
    [
        ("pending", "check-in", "Bola hasn't been approved yet."),
        ("approved", "check-out", "Bola hasn't been checked in yet."),
        ("checked_in", "check-in", "You have already checked in Bola."),
    ],
)
def test_a_409_gives_the_reason(officer, site, status, action, expected_message):
    visitor = VisitorFactory(site=site, name="Bola", status=status, acted_by=officer)

    assert post_action(officer, visitor.id, action).json()["message"] == expected_message


@pytest.mark.parametrize("reason", [None, "", "   ", "\n\t", "\u200b\u00a0", "a\x00", "a" * 501])
def test_a_rejection_needs_a_reason(officer, site, reason):
    response = post_action(officer, VisitorFactory(site=site).id, "reject", {"reason": reason})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["reason"])


def test_a_rejection_stores_its_reason(officer, site):
    response = post_action(officer, VisitorFactory(site=site).id, "reject", {"reason": " No ID "})

    assert response.json()["rejectReason"] == "No ID"


@pytest.mark.parametrize("role", ["staff", "admin"])
@pytest.mark.parametrize("action", ACTIONS)
def test_a_requester_who_is_no_responder_cannot_act(request, site, role, action):
    user = request.getfixturevalue(role)
    visitor = VisitorFactory(site=site, requester=user)

    assert post_action(user, visitor.id, action).status_code == 403


def test_another_organisation_cannot_act(other_organisation_user, site):
    visitor = VisitorFactory(site=site)

    assert post_action(other_organisation_user, visitor.id, "approve").status_code == 404


def test_one_concurrent_action_succeeds_and_the_conflicts_name_its_actor(transactional_db, site):
    visitor = VisitorFactory(site=site)
    officers = UserFactory.create_batch(4, current_site=site, role="officer")
    requests = [
        partial(post_action, officer, visitor.id, action)
        for officer, action in zip(officers, ["approve", "reject"] * 2, strict=True)
    ]

    responses = run_concurrently(requests)

    visitor.refresh_from_db()
    messages = [response.json()["message"] for response in responses if response.status_code == 409]
    assert messages == [f"{visitor.acted_by.name} has already {visitor.status} {visitor.name}."] * 3


@pytest.mark.parametrize(
    ("status", "action", "expected_titles"),
    [
        ("pending", "approve", ["Visit approved"]),
        ("pending", "reject", ["Visit rejected"]),
        ("approved", "check-in", ["Your visitor has arrived"]),
        ("checked_in", "check-out", []),
    ],
)
def test_the_requester_is_notified(staff, officer, site, status, action, expected_titles):
    post_action(officer, VisitorFactory(site=site, requester=staff, status=status).id, action)

    assert [delivery.title for delivery in Delivery.objects.filter(user=staff)] == expected_titles


def test_a_requester_is_not_notified_of_their_own_action(officer, site):
    post_action(officer, VisitorFactory(site=site, requester=officer).id, "approve")

    assert not Delivery.objects.exists()


def test_an_update_reaches_the_requester_and_the_sites_responders_only(
    sockets, site, other_site, staff, officer, supervisor, admin
):
    visitor = VisitorFactory(site=site, requester=staff)
    distant_officer = UserFactory(current_site=other_site, role="officer")
    users = [staff, officer, supervisor, admin, distant_officer]
    connections = [sockets.connect(user) for user in users]

    post_action(officer, visitor.id, "approve")

    is_reached = ["visitor:update" in socket.drain_event_types() for socket in connections]
    assert is_reached == [True, True, True, False, False]
