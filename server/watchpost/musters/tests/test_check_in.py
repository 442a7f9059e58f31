from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from watchpost.musters.tests.helpers import (
    check_in,
    close_muster,
    get_counts,
    get_muster,
    get_roll,
    start_muster,
)


def check_in_at_site(user, at):
    body = {"siteId": user.current_site_id, "at": at}
    return create_client(user).post("/musters/check-in", body)


def test_the_button_checks_in(staff, muster_id):
    assert check_in(staff, muster_id).json()["checkInMethod"] == "button"
    assert get_counts(staff, muster_id) == {"present": 1, "missing": 1}


def test_accepts_the_code_as_printed_for_typing(staff, site, muster_id):
    code = f"{site.assembly_qr_value[:5]}-{site.assembly_qr_value[5:]}".lower()

    assert check_in(staff, muster_id, code=code).json()["checkInMethod"] == "code"


def test_refuses_another_sites_code(staff, other_site, muster_id):
    assert check_in(staff, muster_id, code=other_site.assembly_qr_value).status_code == 400
    assert get_counts(staff, muster_id) == {"present": 0, "missing": 2}


@pytest.mark.parametrize(
    "fields",
    [{"code": ""}, {"code": "A\x00"}, {"code": "A" * 201}, {"at": "NaN"}, {"at": 10**30}],
)
def test_refuses_malformed_input(staff, muster_id, fields):
    assert check_in(staff, muster_id, **fields).status_code == 400


@pytest.mark.parametrize("at", ["0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"])
def test_limits_a_wrong_clock_to_the_muster(staff, muster_id, at):
    muster = check_in(staff, muster_id, at=at).json()

    assert muster["startedAt"] <= muster["checkedInAt"] <= timezone.now().isoformat()


def test_a_repeat_succeeds_and_changes_nothing(staff, site, muster_id):
    expected = check_in(staff, muster_id).json()

    assert check_in(staff, muster_id, code=site.assembly_qr_value).json() == expected


def test_a_repeat_succeeds_after_closing(supervisor, staff, muster_id):
    check_in(staff, muster_id)
    close_muster(supervisor, muster_id)

    assert check_in(staff, muster_id).status_code == 200


def test_an_unexpected_user_is_added_to_the_roll(supervisor, other_site, muster_id):
    user = UserFactory(current_site=other_site)

    check_in(user, muster_id)

    assert get_roll(supervisor, muster_id, status="present")[user.name]["isExpected"] is False
    assert get_counts(supervisor, muster_id) == {"present": 1, "missing": 2}


def test_a_check_in_made_before_closing_counts_when_it_arrives(supervisor, staff, muster_id):
    at = timezone.now()
    close_muster(supervisor, muster_id)

    check_in(staff, muster_id, at=at)

    assert get_counts(supervisor, muster_id) == {"present": 1, "missing": 1}


def test_a_check_in_made_after_closing_leaves_no_entry(supervisor, other_site, muster_id):
    close_muster(supervisor, muster_id)
    user = UserFactory(current_site=other_site)

    assert check_in(user, muster_id).status_code == 409
    assert get_muster(user, muster_id)["isOnRoll"] is False


def test_a_site_check_in_finds_the_muster_of_its_time(supervisor, staff, muster_id):
    at = timezone.now()
    close_muster(supervisor, muster_id)
    next_muster_id = start_muster(supervisor)

    assert check_in_at_site(staff, at).json()["id"] == muster_id
    assert get_muster(staff, next_muster_id)["checkedInAt"] is None


@pytest.mark.parametrize("age", [timedelta(minutes=5), timedelta(days=700_000)])
def test_refuses_a_site_check_in_from_before_the_muster(staff, muster_id, age):
    assert check_in_at_site(staff, timezone.now() - age).status_code == 409


def test_concurrent_check_ins_count_once_each(transactional_db, supervisor, staff, other_site):
    muster_id = start_muster(supervisor)
    users = [staff, UserFactory(current_site=other_site)] * 3

    responses = run_concurrently([partial(check_in, user, muster_id) for user in users])

    assert {response.status_code for response in responses} == {200}
    assert get_counts(supervisor, muster_id) == {"present": 2, "missing": 1}


def test_a_check_in_makes_two_queries_after_authentication(
    staff, muster_id, django_assert_num_queries
):
    client = create_client(staff)

    with django_assert_num_queries(3):
        client.post(f"/musters/{muster_id}/check-in", {"at": timezone.now()})


def test_adds_a_row_to_my_activity(staff, muster_id):
    check_in(staff, muster_id)

    [entry] = create_client(staff).get("/activity").json()["results"]

    assert (entry["kind"], entry["id"]) == ("muster", muster_id)


def test_only_supervisors_receive_check_in_events(sockets, supervisor, staff, officer):
    muster_id = start_muster(supervisor)
    supervisor_socket, officer_socket = sockets.connect(supervisor), sockets.connect(officer)

    check_in(staff, muster_id)

    event = supervisor_socket.receive_event("muster:progress")
    assert (event["presentCount"], event["missingCount"]) == (1, 2)
    assert not {"muster:progress", "muster:update"} & set(officer_socket.drain_event_types())
