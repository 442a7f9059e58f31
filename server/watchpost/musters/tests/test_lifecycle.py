import uuid

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from watchpost.alerts.tests.helpers import get_live_state, raise_alert
from watchpost.musters.tests.helpers import (
    check_in,
    close_muster,
    get_muster,
    get_roll,
    start_muster,
)
from watchpost.visitors.tests.factories import VisitorFactory


def get_notice_titles(user):
    return [notice["title"] for notice in get_live_state(user)["notices"]]


def list_ids(user, path, **query):
    return [muster["id"] for muster in create_client(user).get(path, query).json()["results"]]


def test_expects_the_active_users_and_checked_in_visitors(supervisor, staff, site, other_site):
    visitor = VisitorFactory(site=site, status="checked_in", requester=staff)
    VisitorFactory(site=site, status="approved", requester=staff)
    VisitorFactory(site=other_site, status="checked_in", requester=staff)
    UserFactory(current_site=site, is_active=False)
    UserFactory(current_site=other_site)

    roll = get_roll(supervisor, start_muster(supervisor))

    assert set(roll) == {supervisor.name, staff.name, visitor.name}


def test_a_second_start_returns_the_open_muster(supervisor, site, muster_id):
    response = create_client(supervisor).post("/musters", {"siteId": site.id})

    assert (response.status_code, response.json()["id"]) == (200, muster_id)


def test_concurrent_starts_share_one_muster(transactional_db, supervisor):
    assert len(set(run_concurrently([lambda: start_muster(supervisor)] * 4))) == 1


def test_a_site_can_muster_again_after_closing(supervisor, muster_id):
    close_muster(supervisor, muster_id)

    assert start_muster(supervisor) != muster_id


@pytest.mark.parametrize("role", ["staff", "officer", "admin"])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("post", "/musters"),
        ("post", "/musters/{id}/close"),
        ("get", "/musters/{id}/roll"),
        ("post", "/musters/{id}/roll/{id}/mark-present"),
        ("post", "/musters/{id}/roll/{id}/mark-missing"),
    ],
)
def test_only_supervisors_run_a_muster(site, role, method, path):
    client = create_client(UserFactory(current_site=site, role=role))

    assert getattr(client, method)(path.format(id=uuid.uuid4())).status_code == 403


def test_hides_a_muster_from_another_organisation(other_organisation_user, site, muster_id):
    client = create_client(other_organisation_user)

    assert client.get(f"/musters/{muster_id}").status_code == 404
    assert client.get(f"/musters/{muster_id}/roll").status_code == 404
    assert check_in(other_organisation_user, muster_id).status_code == 404
    assert close_muster(other_organisation_user, muster_id).status_code == 404
    assert client.post("/musters", {"siteId": site.id}).status_code == 400
    assert list_ids(other_organisation_user, "/musters/open") == []


def test_notifies_everyone_at_the_site_but_the_starter(supervisor, staff, site, other_site):
    remote_user = UserFactory(current_site=other_site)

    start_muster(supervisor)

    assert get_notice_titles(staff) == [f"Muster at {site.name}"]
    assert get_notice_titles(supervisor) == get_notice_titles(remote_user) == []


def test_the_start_event_equals_the_fetched_muster(sockets, supervisor, staff, officer):
    staff_socket, officer_socket = sockets.connect(staff), sockets.connect(officer)

    muster_id = start_muster(supervisor)

    assert staff_socket.receive_event("muster:start")["muster"] == get_muster(staff, muster_id)
    assert officer_socket.receive_event("muster:start")["muster"] == get_muster(officer, muster_id)


def test_the_start_event_precedes_the_notice(sockets, supervisor, staff):
    socket = sockets.connect(staff)

    start_muster(supervisor)

    event_types = socket.drain_event_types()
    assert event_types.index("muster:start") < event_types.index("notice")


def test_the_raiser_of_a_duress_alert_gets_what_everyone_gets(supervisor, staff, site):
    raiser = UserFactory(current_site=site)
    raise_alert(raiser, type="duress")

    muster_id = start_muster(supervisor)

    assert get_live_state(raiser) == get_live_state(staff)
    assert get_muster(raiser, muster_id) == get_muster(staff, muster_id)


def test_closing_notifies_only_those_still_missing(supervisor, staff, officer, site):
    muster_id = start_muster(supervisor)
    check_in(officer, muster_id)

    close_muster(supervisor, muster_id)

    assert get_notice_titles(staff) == [f"Muster closed at {site.name}"]
    assert get_notice_titles(officer) == []


def test_closing_again_changes_nothing(supervisor, site, muster_id):
    expected = close_muster(supervisor, muster_id).json()

    response = close_muster(UserFactory(current_site=site, role="supervisor"), muster_id)

    assert response.status_code == 200
    assert get_muster(supervisor, muster_id) == expected


def test_a_past_roll_survives_changes_to_its_people(supervisor, staff, other_site, muster_id):
    close_muster(supervisor, muster_id)
    expected = get_roll(supervisor, muster_id)
    staff.name, staff.role, staff.current_site = "Renamed", "officer", other_site
    staff.save()

    assert get_roll(supervisor, muster_id) == expected


def test_lists_an_open_muster_for_users_at_any_site(other_site, muster_id):
    assert list_ids(UserFactory(current_site=other_site), "/musters/open") == [muster_id]


def test_history_has_only_the_users_own_musters(supervisor, staff, other_site, muster_id):
    other_muster_id = start_muster(supervisor, other_site)
    close_muster(supervisor, muster_id)
    close_muster(supervisor, other_muster_id)

    assert list_ids(staff, "/musters") == [muster_id]
    assert list_ids(supervisor, "/musters") == [other_muster_id, muster_id]
    assert list_ids(supervisor, "/musters", siteId=other_site.id) == [other_muster_id]
    assert list_ids(supervisor, "/musters/open") == []


def test_history_query_count_is_constant(supervisor, django_assert_num_queries):
    for _ in range(3):
        close_muster(supervisor, start_muster(supervisor))
    client = create_client(supervisor)

    with django_assert_num_queries(2):
        client.get("/musters")
