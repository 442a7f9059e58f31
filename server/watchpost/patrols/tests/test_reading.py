import hashlib
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from testing.clients import create_client
from testing.factories import UserFactory
from watchpost.alerts.tests.helpers import raise_alert
from watchpost.core.roles import Role
from watchpost.patrols import selectors
from watchpost.patrols.tests.factories import CheckInFactory, PatrolRunFactory
from watchpost.patrols.tests.helpers import get_current_runs, post_check_in

pytestmark = pytest.mark.usefixtures("set_time")


def list_run_names(user, **query):
    return [run["name"] for run in create_client(user).get("/patrol-runs", query).json()["results"]]


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


def test_phone_gets_a_hash_prefix_and_never_the_code(run, officer):
    checkpoint = run.checkpoints.first()
    response = create_client(officer).get("/patrol-runs/current")

    digest = hashlib.sha256(f"{checkpoint.checkpoint_id}:{checkpoint.qr_value}".encode())
    assert response.json()["results"][0]["checkpoints"][0]["codeHash"] == digest.hexdigest()[:8]
    assert checkpoint.qr_value not in response.text


def test_supervisors_current_runs_are_their_own(run, supervisor):
    assert get_current_runs(supervisor) == []


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [(Role.STAFF, 403), (Role.ADMIN, 403), (Role.OFFICER, 404), (Role.SUPERVISOR, 200)],
)
def test_only_supervisors_read_anothers_run(run, site, role, expected_status):
    client = create_client(UserFactory(current_site=site, role=role))
    assert client.get(f"/patrol-runs/{run.id}").status_code == expected_status


def test_other_organisation_reads_nothing(active_run, other_organisation_user):
    client = create_client(other_organisation_user)
    assert client.get(f"/patrol-runs/{active_run.id}").status_code == 404
    assert list_run_names(other_organisation_user, view="active", siteId=active_run.site_id) == []


def test_phone_number_is_withheld_during_duress(run, officer, supervisor):
    client = create_client(supervisor)
    assert client.get(f"/patrol-runs/{run.id}").json()["officerPhone"] == officer.phone
    raise_alert(officer, type="duress")
    assert client.get(f"/patrol-runs/{run.id}").json()["officerPhone"] == ""


def test_duress_changes_nothing_for_its_raiser(active_run, officer):
    expected_runs = get_current_runs(officer)
    raise_alert(officer, type="duress")
    assert get_current_runs(officer) == expected_runs


def test_supervisor_has_no_actions_on_anothers_run(active_run, supervisor):
    response = create_client(supervisor).get(f"/patrol-runs/{active_run.id}")
    assert response.json()["allowedActions"] == []


@pytest.mark.parametrize(
    ("view", "expected_names"),
    [
        ("upcoming", ["scheduled"]),
        ("active", ["in_progress"]),
        ("missed", ["missed"]),
        ("flagged", ["completed"]),
        ("recent", ["completed", "missed"]),
    ],
)
def test_view_selects_its_runs(officer, supervisor, view, expected_names):
    for age_hours, status in enumerate(["scheduled", "in_progress", "completed", "missed"]):
        PatrolRunFactory(
            officer=officer,
            name=status,
            status=status,
            flagged_count=int(status == "completed"),
            scheduled_at=timezone.now() - timedelta(hours=age_hours),
        )
    assert list_run_names(supervisor, view=view) == expected_names


def test_officer_lists_only_their_own_runs(active_run, site):
    assert list_run_names(UserFactory(current_site=site, role=Role.OFFICER), view="active") == []


def test_site_filter_selects_its_runs(active_run, supervisor, site, other_site):
    assert list_run_names(supervisor, view="active", siteId=site.id) == [active_run.name]
    assert list_run_names(supervisor, view="active", siteId=other_site.id) == []


@pytest.mark.parametrize("query", [{"view": "all"}, {"siteId": "1"}, {"cursor": "x"}])
def test_invalid_filter_is_refused(officer, query):
    assert create_client(officer).get("/patrol-runs", query).status_code == 400


@pytest.mark.parametrize("path", ["/patrol-runs/current", "/patrol-runs?view=active"])
def test_query_count_is_constant(active_run, officer, path):
    client = create_client(officer)
    expected_count = count_queries(client, path)
    for other_run in PatrolRunFactory.create_batch(3, officer=officer, status="in_progress"):
        CheckInFactory(run=other_run)
    assert count_queries(client, path) == expected_count


def test_started_run_appears_in_activity(active_run, officer):
    post_check_in(active_run)
    [entry] = create_client(officer).get("/activity").json()["results"]
    assert (entry["id"], entry["detail"]) == (str(active_run.id), "1 of 4 checked in")


def test_run_missed_after_midnight_counts_as_today(set_time, officer, site):
    set_time("2027-03-09T22:50")  # 23:50 in Lagos.
    run = PatrolRunFactory(officer=officer, status="missed")
    PatrolRunFactory(
        officer=officer, status="missed", scheduled_at=timezone.now() - timedelta(hours=1)
    )
    set_time("2027-03-10T07:30")
    assert list(selectors.get_missed_runs_today(site.organisation_id, [site])) == [run]


def test_flagged_check_ins_follow_the_sites_day(run, site):
    CheckInFactory(run=run, flag_reason="too_far", at="2027-03-09T22:59:00Z")
    expected_check_in = CheckInFactory(run=run, flag_reason="too_far", at="2027-03-09T23:00:00Z")
    CheckInFactory(run=run)
    check_ins = selectors.get_flagged_check_ins_today(site.organisation_id, [site])
    assert list(check_ins) == [expected_check_in]
