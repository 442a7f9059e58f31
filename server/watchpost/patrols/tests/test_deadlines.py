import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from watchpost.patrols.tasks import process_patrol_deadlines
from watchpost.patrols.tests.helpers import (
    get_notice_titles,
    post_action,
    post_check_in,
)
from watchpost.realtime.models import Delivery

pytestmark = pytest.mark.usefixtures("set_time")


def process_deadlines_at(set_time, clock_time):
    set_time(f"2027-03-10T{clock_time}")
    process_patrol_deadlines()


def get_run(run):
    return create_client(run.officer).get(f"/patrol-runs/{run.id}").json()


def test_no_reminder_before_the_window_opens(set_time, run, officer):
    process_deadlines_at(set_time, "07:14")
    assert get_notice_titles(officer) == []


def test_officer_is_reminded_in_the_sites_time(set_time, run, officer):
    process_deadlines_at(set_time, "07:15")
    assert get_notice_titles(officer) == [f"Patrol at 08:30: {run.name}"]


def test_reminder_is_sent_once(set_time, run):
    process_deadlines_at(set_time, "07:15")
    process_deadlines_at(set_time, "07:16")
    assert Delivery.objects.get().sequence == 1


def test_start_cancels_the_reminder(run, officer):
    process_patrol_deadlines()
    post_action(run, "start")
    assert get_notice_titles(officer) == []


@pytest.mark.parametrize(
    ("clock_time", "expected_status"), [("08:00:00", "scheduled"), ("08:00:01", "missed")]
)
def test_run_is_missed_after_its_window(set_time, run, clock_time, expected_status):
    process_deadlines_at(set_time, clock_time)
    assert get_run(run)["status"] == expected_status


def test_missed_run_notifies_only_the_organisations_supervisors(
    set_time, run, supervisor, admin, other_organisation_user
):
    process_deadlines_at(set_time, "07:15")
    process_deadlines_at(set_time, "08:01")

    assert get_notice_titles(supervisor) == [f"Missed patrol: {run.name}"]
    assert Delivery.objects.filter(is_pending=True).count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_report_a_missed_run_once(set_time, run, supervisor):
    set_time("2027-03-10T08:01")
    run_concurrently([process_patrol_deadlines] * 2)
    assert Delivery.objects.get().sequence == 1


def test_started_run_is_never_missed(set_time, active_run):
    process_deadlines_at(set_time, "09:00")
    assert get_run(active_run)["status"] == "in_progress"


def test_offline_patrol_completes_a_missed_run_with_the_devices_times(set_time, run):
    process_deadlines_at(set_time, "08:01")
    set_time("2027-03-13T12:00")

    post_action(run, "start", at="2027-03-10T07:40:00Z")
    post_check_in(run, at="2027-03-10T08:05:00Z")
    body = post_action(run, "finish", at="2027-03-10T08:10:00Z").json()

    assert body["status"] == "completed"
    assert body["startedAt"] == "2027-03-10T07:40:00Z"
    assert body["checkpoints"][0]["checkIn"]["at"] == "2027-03-10T08:05:00Z"
    assert body["endedAt"] == "2027-03-10T08:10:00Z"


def test_abandoned_run_is_closed_without_an_end_time(set_time, active_run):
    process_deadlines_at(set_time, "19:31")
    body = get_run(active_run)
    assert (body["status"], body["endedAt"]) == ("completed", None)


def test_closed_run_accepts_its_queued_actions(set_time, active_run):
    process_deadlines_at(set_time, "19:31")
    post_check_in(active_run, at="2027-03-10T07:35:00Z")
    body = post_action(active_run, "finish", at="2027-03-10T07:50:00Z").json()
    assert (body["checkedInCount"], body["endedAt"]) == (1, "2027-03-10T07:50:00Z")
