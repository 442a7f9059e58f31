import pytest

from testing.clients import create_client
from testing.factories import UserFactory
from watchpost.alerts.tests.helpers import post_action, raise_alert
from watchpost.musters.tests.helpers import (
    check_in,
    close_muster,
    get_counts,
    get_roll,
    post_entry_action,
    start_muster,
)
from watchpost.visitors.tests.factories import VisitorFactory


@pytest.fixture
def entry_id(supervisor, staff, muster_id):
    return get_roll(supervisor, muster_id)[staff.name]["id"]


def test_a_check_in_moves_from_missing_to_present(supervisor, staff, muster_id):
    check_in(staff, muster_id)

    assert list(get_roll(supervisor, muster_id)) == [supervisor.name]
    assert list(get_roll(supervisor, muster_id, status="present")) == [staff.name]


@pytest.mark.parametrize(
    ("search", "expected"), [("obi AMA", ["Amaka Obi"]), ("%", []), ("o'b", ["Sean O'Brien"])]
)
def test_searches_by_name(supervisor, site, search, expected):
    for name in ("Amaka Obi", "Sean O'Brien"):
        UserFactory(current_site=site, name=name)

    assert list(get_roll(supervisor, start_muster(supervisor), search=search)) == expected


@pytest.mark.parametrize("query", ["status=x", "search=%00", "cursor=x", "search=" + "a" * 101])
def test_refuses_a_malformed_query(supervisor, muster_id, query):
    assert create_client(supervisor).get(f"/musters/{muster_id}/roll?{query}").status_code == 400


def test_a_check_in_between_pages_skips_nobody(supervisor, other_site):
    users = [UserFactory(current_site=other_site, name=name) for name in "ABCD"]
    muster_id = start_muster(supervisor, other_site)
    page = create_client(supervisor).get(f"/musters/{muster_id}/roll?limit=2").json()

    check_in(users[0], muster_id)

    assert list(get_roll(supervisor, muster_id, cursor=page["nextCursor"])) == ["C", "D"]


def test_marking_a_visitor_records_who_did(supervisor, site):
    visitor = VisitorFactory(site=site, status="checked_in", requester=supervisor)
    muster_id = start_muster(supervisor)
    entry_id = get_roll(supervisor, muster_id)[visitor.name]["id"]

    post_entry_action(supervisor, muster_id, entry_id, "mark-present")

    entry = get_roll(supervisor, muster_id, status="present")[visitor.name]
    assert (entry["method"], entry["markedByName"]) == ("supervisor", supervisor.name)


def test_a_visitor_who_leaves_stays_missing_with_the_time(supervisor, site):
    visitor = VisitorFactory(site=site, status="checked_in", requester=supervisor)
    muster_id = start_muster(supervisor)
    visitor.status = "checked_out"
    visitor.save()

    assert get_roll(supervisor, muster_id)[visitor.name]["checkedOutAt"] is not None


def test_marking_keeps_an_earlier_check_in(supervisor, staff, muster_id, entry_id):
    check_in(staff, muster_id)

    assert post_entry_action(supervisor, muster_id, entry_id, "mark-present").status_code == 204
    assert get_roll(supervisor, muster_id, status="present")[staff.name]["method"] == "button"


def test_a_mark_can_be_undone_once(supervisor, muster_id, entry_id):
    for action in ("mark-present", "mark-missing", "mark-missing"):
        assert post_entry_action(supervisor, muster_id, entry_id, action).status_code == 204

    assert get_counts(supervisor, muster_id) == {"present": 0, "missing": 2}


def test_a_users_own_check_in_cannot_be_undone(supervisor, staff, muster_id, entry_id):
    check_in(staff, muster_id)

    assert post_entry_action(supervisor, muster_id, entry_id, "mark-missing").status_code == 409


def test_refuses_a_mark_after_closing(supervisor, muster_id, entry_id):
    close_muster(supervisor, muster_id)

    assert post_entry_action(supervisor, muster_id, entry_id, "mark-present").status_code == 409


def test_refuses_an_entry_of_another_muster(other_organisation_user, entry_id):
    muster_id = start_muster(other_organisation_user)

    response = post_entry_action(other_organisation_user, muster_id, entry_id, "mark-present")

    assert response.status_code == 404


def test_a_mark_publishes_an_update_to_its_user(sockets, supervisor, staff, muster_id, entry_id):
    socket = sockets.connect(staff)

    post_entry_action(supervisor, muster_id, entry_id, "mark-present")

    assert socket.receive_event("muster:update") == {"type": "muster:update"}


def test_withholds_the_phone_number_until_a_duress_alert_is_resolved(supervisor, staff, muster_id):
    alert_id = raise_alert(staff, type="duress")
    assert get_roll(supervisor, muster_id)[staff.name]["phone"] is None

    post_action(supervisor, alert_id, "resolve")

    assert get_roll(supervisor, muster_id)[staff.name]["phone"] == staff.phone


def test_is_identical_for_a_supervisor_under_duress(supervisor, muster_id):
    expected = get_roll(supervisor, muster_id)

    raise_alert(supervisor, type="duress")

    assert get_roll(supervisor, muster_id) == expected


def test_query_count_is_constant(supervisor, site, django_assert_max_num_queries):
    UserFactory.create_batch(5, current_site=site)
    VisitorFactory.create_batch(5, site=site, status="checked_in", requester=supervisor)
    muster_id = start_muster(supervisor)
    client = create_client(supervisor)

    with django_assert_max_num_queries(7):
        client.get(f"/musters/{muster_id}/roll")
