import uuid
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from testing.clients import create_client
from testing.factories import ShiftFactory, UserFactory
from watchpost.alerts.tests.helpers import build_position, post_action, raise_alert
from watchpost.incidents.tests.factories import IncidentFactory
from watchpost.patrols.tests.factories import CheckInFactory, PatrolRunFactory
from watchpost.realtime.services import store_presence
from watchpost.shifts.locations import record_ping

COUNT_NAMES = ["openAlertCount", "openIncidentCount", "activeRunCount", "onShiftCount"]


def get_dashboard(user, **query):
    return create_client(user).get("/dashboard", query).json()


def get_counts(user, **query):
    dashboard = get_dashboard(user, **query)
    return [dashboard[name] for name in COUNT_NAMES]


def get_shifts(user, **query):
    return create_client(user).get("/dashboard/shifts", query).json()["results"]


def share_location(officer):
    ShiftFactory(user=officer, share_location=True)
    record_ping(user=officer, lat=6.45, lng=3.36, accuracy_m=8, at=timezone.now())


def create_site_activity(site):
    """Create one record of each kind that the dashboard shows."""
    officer = UserFactory(current_site=site, role="officer")
    share_location(officer)
    raise_alert(officer)
    IncidentFactory(reporter=officer)
    run = PatrolRunFactory(officer=officer, status="in_progress", started_at=timezone.now())
    CheckInFactory(run=run, flag_reason="no_location")
    PatrolRunFactory(officer=officer, status="missed")
    return officer


@pytest.mark.parametrize("path", ["/dashboard", "/dashboard/shifts"])
@pytest.mark.parametrize("role", ["staff", "officer", "admin"])
def test_refuses_other_roles(site, role, path):
    assert create_client(UserFactory(current_site=site, role=role)).get(path).status_code == 403


@pytest.mark.parametrize(
    "url", ["/dashboard?siteId=1", "/dashboard/shifts?search=%00", "/dashboard/shifts?cursor=x"]
)
def test_refuses_a_malformed_query(supervisor, url):
    assert create_client(supervisor).get(url).status_code == 400


def test_counts_every_site(supervisor, site, other_site):
    create_site_activity(site)
    create_site_activity(other_site)

    assert get_counts(supervisor) == [2, 2, 2, 2]


def test_filters_every_section_by_site(supervisor, site, other_site):
    create_site_activity(site)
    create_site_activity(other_site)

    dashboard = get_dashboard(supervisor, siteId=other_site.id)

    assert {len(value) if isinstance(value, list) else value for value in dashboard.values()} == {1}


def test_shows_nothing_of_another_organisation(site, other_organisation_user):
    create_site_activity(site)

    assert not any(get_dashboard(other_organisation_user).values())
    assert not any(get_dashboard(other_organisation_user, siteId=site.id).values())
    assert get_shifts(other_organisation_user, siteId=site.id) == []


def test_omits_closed_records(supervisor, officer):
    post_action(supervisor, raise_alert(officer), "resolve")
    IncidentFactory(reporter=officer, status="closed", closed_at=timezone.now())
    ShiftFactory(user=officer, ended_at=timezone.now())

    assert get_counts(supervisor) == [0, 0, 0, 0]


def test_omits_a_missed_run_of_an_earlier_day(supervisor, officer):
    scheduled_at = timezone.now() - timedelta(days=2)
    PatrolRunFactory(officer=officer, status="missed", scheduled_at=scheduled_at)

    assert get_dashboard(supervisor)["missedRunCount"] == 0


def test_maps_only_officers_who_share(supervisor, officer, site):
    share_location(officer)
    ShiftFactory(user=UserFactory(current_site=site, role="officer"))

    assert [item["name"] for item in get_dashboard(supervisor)["positions"]] == [officer.name]


def test_is_identical_for_the_raiser_of_a_duress_alert(supervisor, site):
    create_site_activity(site)
    ShiftFactory(user=supervisor)
    expected = get_dashboard(supervisor), get_shifts(supervisor)

    raise_alert(supervisor, type="duress", **build_position())
    IncidentFactory(reporter=UserFactory(current_site=site), hidden_from=supervisor)

    assert (get_dashboard(supervisor), get_shifts(supervisor)) == expected


def test_withholds_the_phone_number_of_an_officer_under_duress(supervisor, officer):
    ShiftFactory(user=officer)
    assert get_shifts(supervisor)[0]["phone"] == officer.phone

    raise_alert(officer, type="duress")

    assert get_shifts(supervisor)[0]["phone"] is None


def test_reports_who_is_connected(supervisor, officer):
    ShiftFactory(user=officer)
    ShiftFactory(user=supervisor)
    store_presence(uuid.uuid4(), {supervisor.organisation_id: [supervisor.id]})

    states = {shift["name"]: shift["isConnected"] for shift in get_shifts(supervisor)}

    assert states == {supervisor.name: True, officer.name: False}
    assert get_dashboard(supervisor)["disconnectedCount"] == 1
    assert [item["name"] for item in get_shifts(supervisor, isDisconnected=True)] == [officer.name]


def test_viewer_is_never_reported_as_disconnected(supervisor):
    ShiftFactory(user=supervisor)

    assert get_dashboard(supervisor)["disconnectedCount"] == 0


def test_counts_a_connected_officer_as_reachable(supervisor, officer):
    ShiftFactory(user=officer)
    store_presence(uuid.uuid4(), {officer.organisation_id: [officer.id]})

    assert get_dashboard(supervisor)["disconnectedCount"] == 0


def test_searches_shifts_by_name(supervisor, site):
    for name in ("Amaka Obi", "Tunde Bello"):
        ShiftFactory(user=UserFactory(current_site=site, role="officer", name=name))

    assert [shift["name"] for shift in get_shifts(supervisor, search="bell")] == ["Tunde Bello"]


def test_pages_shifts_by_name(supervisor, site):
    for name in "CAB":
        ShiftFactory(user=UserFactory(current_site=site, role="officer", name=name))

    first_page = create_client(supervisor).get("/dashboard/shifts?limit=2").json()
    shifts = first_page["results"] + get_shifts(supervisor, cursor=first_page["nextCursor"])

    assert [shift["name"] for shift in shifts] == ["A", "B", "C"]


@pytest.mark.parametrize("path", ["/dashboard", "/dashboard/shifts"])
def test_query_count_is_constant(supervisor, site, other_site, path, django_assert_num_queries):
    client = create_client(supervisor)
    create_site_activity(site)
    with CaptureQueriesContext(connection) as queries:
        client.get(path)
    expected_count = len(queries)
    for _ in range(3):
        create_site_activity(other_site)

    with django_assert_num_queries(expected_count):
        client.get(path)
