from functools import partial

import pytest

from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from watchpost.core.roles import Role
from watchpost.patrols.models import CheckIn
from watchpost.patrols.tests.factories import CheckpointFactory
from watchpost.patrols.tests.helpers import (
    build_location,
    post_action,
    post_check_in,
)

pytestmark = pytest.mark.usefixtures("set_time")


def get_first_check_in(response):
    return response.json()["checkpoints"][0]["checkIn"]


@pytest.mark.parametrize(
    ("clock_time", "expected_status"),
    [("07:14:59", 409), ("07:15:00", 200), ("08:00:00", 200), ("08:00:01", 409)],
)
def test_start_needs_the_window(set_time, run, clock_time, expected_status):
    set_time(f"2027-03-10T{clock_time}")
    assert post_action(run, "start").status_code == expected_status


def test_device_clock_cannot_start_a_future_run(set_time, run):
    set_time("2027-03-09T20:00")
    assert post_action(run, "start", at=run.scheduled_at).status_code == 409


@pytest.mark.parametrize("at", ["1970-01-01T00:00:00Z", "9999-12-31T00:00:00Z"])
def test_server_time_replaces_a_wrong_device_time(run, at):
    post_action(run, "start", at=at)
    post_check_in(run, at=at)
    response = post_action(run, "finish", at=at)

    body = response.json()
    times = {body["startedAt"], get_first_check_in(response)["at"], body["endedAt"]}
    assert times == {"2027-03-10T07:30:00Z"}


def test_repeated_actions_change_nothing(set_time, active_run):
    post_check_in(active_run)
    expected_body = post_action(active_run, "finish").json()
    set_time("2027-03-10T07:45")

    assert post_action(active_run, "start").json() == expected_body
    assert post_check_in(active_run, location=None).json() == expected_body
    assert post_action(active_run, "finish").json() == expected_body


@pytest.mark.parametrize(
    ("distance_m", "expected_reason"), [(0, None), (49.9, None), (50.1, "too_far"), (80, "too_far")]
)
def test_distance_over_50_m_is_flagged(active_run, distance_m, expected_reason):
    response = post_check_in(active_run, location=build_location(active_run, distance_m))

    check_in = get_first_check_in(response)
    assert check_in["distanceM"] == pytest.approx(distance_m, abs=0.05)
    assert check_in["flagReason"] == expected_reason
    assert check_in["flagged"] == response.json()["flaggedCount"] == bool(expected_reason)


def test_no_location_is_flagged(active_run):
    check_in = get_first_check_in(post_check_in(active_run, location=None))
    assert (check_in["flagReason"], check_in["distanceM"]) == ("no_location", None)


def test_mocked_location_is_flagged_at_the_checkpoint(active_run):
    response = post_check_in(active_run, location=build_location(active_run, isMocked=True))
    assert get_first_check_in(response)["flagReason"] == "mocked_location"


def test_accuracy_and_typed_entry_are_stored(active_run):
    check_in = get_first_check_in(post_check_in(active_run, isTyped=True))
    assert (check_in["accuracyM"], check_in["isTyped"]) == (12, True)


def test_typed_code_ignores_case_spaces_and_dashes(active_run):
    code = active_run.checkpoints.first().qr_value.lower()
    response = post_check_in(active_run, code=f" {code[:5]} - {code[5:]}")
    assert response.json()["checkedInCount"] == 1


def test_checkpoint_that_is_not_on_the_run_records_nothing(active_run, site):
    response = post_check_in(active_run, code=CheckpointFactory(site=site).qr_value)

    assert response.status_code == 400
    assert response.json()["message"].startswith("Unknown checkpoint")
    assert not CheckIn.objects.exists()


def test_checkpoints_can_be_scanned_in_any_order(active_run):
    post_check_in(active_run, 3)
    assert post_check_in(active_run, 1).json()["checkedInCount"] == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_check_ins_count_distinct_checkpoints(active_run):
    requests = [partial(post_check_in, active_run, index) for index in (0, 0, 1, 1)]
    responses = run_concurrently(requests)

    active_run.refresh_from_db()
    assert [response.status_code for response in responses] == [200] * 4
    assert active_run.checked_in_count == CheckIn.objects.count() == 2


def test_unstarted_run_refuses_check_in_and_finish(run):
    assert post_check_in(run).status_code == 409
    assert post_action(run, "finish").status_code == 409


def test_finish_stores_the_note(active_run):
    assert post_action(active_run, "finish", note="Flooded").json()["finishNote"] == "Flooded"


def test_finish_refuses_a_note_over_500_characters(active_run):
    assert post_action(active_run, "finish", note="a" * 501).status_code == 400


def test_scan_after_the_finish_is_refused(set_time, active_run):
    post_action(active_run, "finish")
    set_time("2027-03-10T07:31")
    assert post_check_in(active_run).status_code == 409


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [(Role.STAFF, 403), (Role.ADMIN, 403), (Role.OFFICER, 404), (Role.SUPERVISOR, 404)],
)
def test_only_the_assignee_acts(active_run, site, role, expected_status):
    user = UserFactory(current_site=site, role=role)
    assert post_action(active_run, "start", user=user).status_code == expected_status
    assert post_check_in(active_run, user=user).status_code == expected_status
    assert post_action(active_run, "finish", user=user).status_code == expected_status


@pytest.mark.parametrize(
    "overrides",
    [
        {"code": ""},
        {"code": "A" * 201},
        {"code": "AAAA\x00"},
        {"at": "yesterday"},
        {"at": "0001-01-01T00:00:00+23:00"},
        {"isTyped": "perhaps"},
        {"location": {}},
        {"location": {"lat": 91, "lng": 0, "accuracyM": 1, "isMocked": False}},
        {"location": {"lat": "NaN", "lng": 0, "accuracyM": 1, "isMocked": False}},
        {"location": {"lat": 0, "lng": 0, "accuracyM": 10**400, "isMocked": False}},
    ],
)
def test_invalid_check_in_names_its_field(active_run, overrides):
    response = post_check_in(active_run, **overrides)
    assert response.status_code == 400
    assert response.json()["fieldErrors"].keys() == overrides.keys()
