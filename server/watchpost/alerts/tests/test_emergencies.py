from django.utils import timezone

from testing.clients import create_client
from testing.factories import UserFactory
from watchpost.alerts.models import Emergency
from watchpost.alerts.tests.helpers import get_live_state, post_action, raise_alert


def receive_emergency(socket):
    return socket.receive_event("emergency:update")["emergency"]


def test_notice_carries_no_name_type_or_position(sockets, panic_id, supervisor, admin, site):
    socket = sockets.connect(admin)

    post_action(supervisor, panic_id, "escalate", instruction="lock_down")

    emergency = receive_emergency(socket)
    assert emergency.pop("id") != panic_id
    assert emergency.pop("startedAt")
    assert emergency == {
        "siteId": str(site.id),
        "siteName": site.name,
        "instruction": "lock_down",
        "isSilent": False,
    }


def test_other_sites_get_no_emergency(sockets, panic_id, supervisor, other_site):
    socket = sockets.connect(UserFactory(current_site=other_site))

    post_action(supervisor, panic_id, "escalate")

    assert receive_emergency(socket) is None


def test_notice_is_silent_for_the_escalating_supervisor_only(panic_id, staff, supervisor):
    post_action(supervisor, panic_id, "escalate")

    assert get_live_state(supervisor)["emergency"]["isSilent"] is True
    assert get_live_state(staff)["emergency"]["isSilent"] is False


def test_resolve_sends_the_all_clear(sockets, panic_id, supervisor, admin):
    socket = sockets.connect(admin)
    post_action(supervisor, panic_id, "escalate")
    receive_emergency(socket)

    post_action(supervisor, panic_id, "resolve")

    assert receive_emergency(socket) is None


def test_mark_safe_does_not_end_the_emergency(panic_id, staff, supervisor, admin):
    post_action(supervisor, panic_id, "escalate")

    post_action(staff, panic_id, "mark-safe")

    assert get_live_state(admin)["emergency"]["instruction"] == "evacuate"


def test_earlier_emergency_returns_when_the_newest_ends(panic_id, staff, supervisor, admin):
    newest_id = raise_alert(staff)
    post_action(supervisor, panic_id, "escalate", instruction="shelter")
    post_action(supervisor, newest_id, "escalate", instruction="evacuate")
    assert get_live_state(admin)["emergency"]["instruction"] == "evacuate"

    post_action(supervisor, newest_id, "resolve")

    assert get_live_state(admin)["emergency"]["instruction"] == "shelter"


def test_user_who_moves_to_the_site_gets_the_notice(
    sockets, panic_id, supervisor, site, other_site
):
    post_action(supervisor, panic_id, "escalate")
    user = UserFactory(current_site=other_site)
    socket = sockets.connect(user)

    create_client(user).patch("/me", {"currentSiteId": site.id})

    assert receive_emergency(socket)["siteId"] == str(site.id)


def test_sweep_sends_changes_that_were_never_published(
    sweeping_sockets, panic_id, supervisor, admin
):
    post_action(supervisor, panic_id, "escalate")
    socket = sweeping_sockets.connect(admin)
    assert receive_emergency(socket)["instruction"] == "evacuate"

    Emergency.objects.update(ended_at=timezone.now())

    assert receive_emergency(socket) is None


def test_alert_without_a_site_escalates_without_an_emergency(organisation, supervisor):
    alert_id = raise_alert(UserFactory(organisation=organisation))

    assert post_action(supervisor, alert_id, "escalate").json()["status"] == "escalated"
    assert get_live_state(supervisor)["emergency"] is None
