import pytest

from testing.factories import UserFactory
from testing.sockets import wait_until
from watchpost.alerts.models import Alert
from watchpost.alerts.tests.helpers import get_detail, post_action, raise_alert
from watchpost.core.roles import Role


@pytest.fixture
def users(staff, on_shift_officer, supervisor, admin, other_organisation_user, site, other_site):
    return {
        "raiser": staff,
        "recipient": on_shift_officer,
        "off_shift_officer": UserFactory(current_site=site, role=Role.OFFICER),
        "supervisor": supervisor,
        "other_site_supervisor": UserFactory(current_site=other_site, role=Role.SUPERVISOR),
        "other_site_officer": UserFactory(current_site=other_site, role=Role.OFFICER),
        "other_staff": UserFactory(current_site=site),
        "admin": admin,
        "other_organisation_user": other_organisation_user,
    }


OTHER_VIEWERS = ["raiser", "off_shift_officer", "supervisor", "other_site_supervisor"]


def drain_alert_event_types(clients):
    event_types = {
        name: [event["type"] for event in client.drain_events() if "alert" in event]
        for name, client in clients.items()
    }
    return {name: types for name, types in event_types.items() if types}


def test_raise_notifies_recipients_and_updates_other_viewers(sockets, users):
    clients = {name: sockets.connect(user) for name, user in users.items()}

    raise_alert(users["raiser"])

    assert drain_alert_event_types(clients) == {
        "recipient": ["alert:new"],
        **{name: ["alert:update"] for name in OTHER_VIEWERS},
    }


@pytest.mark.parametrize(
    ("actor", "action", "event_type"),
    [
        ("recipient", "acknowledge", "alert:ack"),
        ("supervisor", "escalate", "alert:escalated"),
        ("raiser", "mark-safe", "alert:safe"),
        ("supervisor", "resolve", "alert:resolved"),
    ],
)
def test_transition_reaches_exactly_the_viewers(sockets, users, actor, action, event_type):
    alert_id = raise_alert(users["raiser"])
    clients = {name: sockets.connect(user) for name, user in users.items()}

    post_action(users[actor], alert_id, action)

    assert drain_alert_event_types(clients) == {
        name: [event_type] for name in ["recipient", *OTHER_VIEWERS]
    }


def test_event_carries_the_alert_as_http_returns_it(sockets, panic_id, staff, officer):
    socket = sockets.connect(staff)

    detail = post_action(officer, panic_id, "acknowledge").json()

    assert socket.receive_event("alert:ack")["alert"].items() <= detail.items()


def test_new_event_carries_type_sequence_and_reason(sockets, staff, on_shift_officer):
    socket = sockets.connect(on_shift_officer)

    raise_alert(staff, type="duress")

    event = socket.receive_event("alert:new")
    assert (event["alert"]["type"], event["sequence"], event["reason"]) == ("duress", 1, "raised")


def test_sweep_resends_an_alert_until_it_is_confirmed(sweeping_sockets, panic_id, officer):
    socket = sweeping_sockets.connect(officer)

    events = [socket.receive_event("alert:new") for _ in range(2)]
    socket.send_message(type="confirm", subjectId=panic_id, sequence=1)

    assert {(event["alert"]["id"], event["sequence"]) for event in events} == {(panic_id, 1)}
    wait_until(lambda: not Alert.objects.get().deliveries.get().is_pending)


def test_confirmation_tells_the_raiser(sockets, panic_id, staff, officer):
    raiser_socket = sockets.connect(staff)

    sockets.connect(officer).send_message(type="confirm", subjectId=panic_id, sequence=1)

    assert raiser_socket.receive_event("alert:update")["alert"]["version"] == 2
    assert get_detail(staff, panic_id)["deliveredCount"] == 1


def test_sweep_sends_a_closure_that_was_never_published(sweeping_sockets, panic_id, staff):
    socket = sweeping_sockets.connect(staff)
    socket.receive_event("alert:update")

    Alert.objects.update(status="resolved", is_active=False, version=2)

    assert socket.receive_event("alert:update")["alert"]["status"] == "resolved"


def test_closed_alert_is_not_resent(panic_id, supervisor):
    post_action(supervisor, panic_id, "resolve")

    assert not Alert.objects.get().deliveries.get().is_pending
