from datetime import time

import pytest
from django.utils import timezone

from testing.concurrency import run_concurrently
from testing.factories import UserFactory
from watchpost.accounts.hooks import account_changed
from watchpost.core.roles import Role
from watchpost.patrols.models import Checkpoint, PatrolRun
from watchpost.patrols.scheduling import synchronise_runs
from watchpost.patrols.tasks import create_patrol_runs, process_patrol_deadlines
from watchpost.patrols.tests.factories import PatrolScheduleFactory
from watchpost.patrols.tests.helpers import (
    get_current_runs,
    post_action,
    post_check_in,
)

pytestmark = pytest.mark.usefixtures("set_time")


@pytest.fixture
def schedule(set_time, officer):
    schedule = PatrolScheduleFactory(assignee=officer, name="Perimeter")
    create_patrol_runs()
    return schedule


@pytest.fixture
def todays_run(schedule):
    return schedule.runs.earliest("scheduled_at")


@pytest.fixture
def london_officer(officer, site):
    site.time_zone = "Europe/London"
    site.save()
    return officer


def edit_schedule(schedule, **changes):
    for name, value in changes.items():
        setattr(schedule, name, value)
    schedule.save()
    synchronise_runs(schedule_id=schedule.id)


def get_times(user):
    return [run["scheduledAt"] for run in get_current_runs(user)]


def test_schedule_creates_runs_for_today_and_tomorrow(schedule, officer):
    assert get_times(officer) == ["2027-03-10T07:30:00Z", "2027-03-11T07:30:00Z"]


def test_second_pass_changes_nothing(schedule, officer):
    expected_runs = get_current_runs(officer)
    create_patrol_runs()
    assert get_current_runs(officer) == expected_runs


@pytest.mark.parametrize("schedule_count", [1, 5])
def test_query_count_is_constant(officer, schedule_count, django_assert_num_queries):
    PatrolScheduleFactory.create_batch(schedule_count, assignee=officer)
    create_patrol_runs()
    with django_assert_num_queries(8):
        create_patrol_runs()


def test_creates_the_runs_of_every_batch(officer, monkeypatch):
    monkeypatch.setattr("watchpost.patrols.scheduling.SCHEDULE_BATCH_SIZE", 2)
    PatrolScheduleFactory.create_batch(3, assignee=officer)
    create_patrol_runs()
    assert PatrolRun.objects.count() == 6


@pytest.mark.django_db(transaction=True)
def test_concurrent_passes_create_each_run_once(officer):
    PatrolScheduleFactory(assignee=officer)
    run_concurrently([create_patrol_runs] * 3)
    assert PatrolRun.objects.count() == 2


def test_only_listed_weekdays_have_runs(schedule, officer):
    edit_schedule(schedule, weekdays=[4])
    assert get_times(officer) == ["2027-03-11T07:30:00Z"]


def test_new_schedule_has_no_run_whose_window_has_passed(officer):
    PatrolScheduleFactory(assignee=officer, start_time=time(6))
    create_patrol_runs()
    assert get_times(officer) == ["2027-03-11T05:00:00Z"]


def test_run_before_midnight_can_start_after_it(set_time, officer):
    PatrolScheduleFactory(assignee=officer, start_time=time(23, 50))
    create_patrol_runs()
    set_time("2027-03-10T23:10")  # 00:10 in Lagos.
    create_patrol_runs()
    process_patrol_deadlines()

    assert get_times(officer)[0] == "2027-03-10T22:50:00Z"
    assert post_action(PatrolRun.objects.earliest("scheduled_at"), "start").status_code == 200


def test_start_time_follows_the_clock_change(set_time, london_officer):
    set_time("2027-10-30T05:00")
    PatrolScheduleFactory(assignee=london_officer, start_time=time(8, 30))
    create_patrol_runs()
    assert get_times(london_officer) == ["2027-10-30T07:30:00Z", "2027-10-31T08:30:00Z"]


@pytest.mark.parametrize(
    ("day", "expected_time"), [("2027-03-28", time(1, 30)), ("2027-10-31", time(0, 30))]
)
def test_skipped_or_repeated_time_runs_once(set_time, london_officer, day, expected_time):
    PatrolScheduleFactory(assignee=london_officer, start_time=time(1, 30))
    for clock_time in ["00:00", "00:45", "01:15", "01:45", "02:45"]:
        set_time(f"{day}T{clock_time}")
        create_patrol_runs()
        process_patrol_deadlines()
    runs = PatrolRun.objects.filter(local_date=day)
    assert [run.scheduled_at.time() for run in runs] == [expected_time]


def test_edit_replaces_unstarted_runs(schedule, officer):
    edit_schedule(schedule, start_time=time(10))
    assert get_times(officer) == ["2027-03-10T09:00:00Z", "2027-03-11T09:00:00Z"]


def test_edit_changes_neither_a_started_run_nor_its_day(schedule, todays_run, officer):
    expected_run = post_action(todays_run, "start").json()
    Checkpoint.objects.update(label="Renamed", qr_value="REPLACED22")
    edit_schedule(schedule, name="Other", start_time=time(10))

    started_run, next_run = get_current_runs(officer)
    assert started_run == expected_run
    assert next_run["checkpoints"][0]["label"] == "Renamed"


def test_missed_run_stays_when_the_schedule_moves_later(set_time, schedule, todays_run, officer):
    set_time("2027-03-10T09:00")
    edit_schedule(schedule, start_time=time(15))
    process_patrol_deadlines()

    assert PatrolRun.objects.visible().get(id=todays_run.id).status == "missed"
    assert get_times(officer)[0] == "2027-03-10T14:00:00Z"


def test_archived_checkpoint_leaves_future_runs(schedule, officer):
    Checkpoint.objects.filter(id=schedule.checkpoint_ids[0]).update(archived_at=timezone.now())
    create_patrol_runs()
    checkpoints = get_current_runs(officer)[0]["checkpoints"]
    assert [item["id"] for item in checkpoints] == list(map(str, schedule.checkpoint_ids[1:]))


def test_archived_schedule_has_no_runs(schedule, officer):
    edit_schedule(schedule, archived_at=timezone.now())
    assert get_current_runs(officer) == []


@pytest.mark.parametrize(("name", "value"), [("is_active", False), ("role", Role.STAFF)])
def test_ineligible_assignee_has_no_runs(schedule, officer, name, value):
    setattr(officer, name, value)
    officer.save()
    account_changed.run(officer)
    assert not PatrolRun.objects.visible().exists()


def test_run_started_offline_survives_an_edit(schedule, todays_run):
    edit_schedule(schedule, checkpoint_ids=schedule.checkpoint_ids[1:])
    post_action(todays_run, "start")
    assert post_check_in(todays_run).json()["checkedInCount"] == 1


def test_run_started_offline_cancels_its_replacement(schedule, todays_run, site):
    other_officer = UserFactory(current_site=site, role=Role.OFFICER)
    edit_schedule(schedule, assignee=other_officer)
    post_action(todays_run, "start")
    create_patrol_runs()
    assert get_times(other_officer) == ["2027-03-11T07:30:00Z"]
