import uuid

import pytest

from testing.clients import create_client
from testing.factories import ShiftFactory, SiteFactory, UserFactory
from watchpost.administration.tests.helpers import SITE_BODY, get_invalid_fields, get_result_ids
from watchpost.alerts.models import Alert
from watchpost.alerts.services import raise_alert
from watchpost.musters.models import Muster
from watchpost.patrols.models import Checkpoint, PatrolRun
from watchpost.patrols.tests.factories import PatrolRunFactory, PatrolScheduleFactory
from watchpost.sites.models import Site


def test_a_new_site_has_an_assembly_code(api):
    assert len(api.post("/admin/sites", SITE_BODY).json()["assemblyQrValue"]) == 10


@pytest.mark.parametrize(
    ("name", "value"),
    [("timeZone", "Lagos"), ("timeZone", "localtime"), ("lat", 91), ("lng", "NaN"), ("name", " ")],
)
def test_an_invalid_value_is_reported_under_its_field(api, name, value):
    assert get_invalid_fields(api.post("/admin/sites", {**SITE_BODY, name: value})) == [name]


def test_the_first_site_becomes_the_admins_current_site(organisation):
    api = create_client(UserFactory(organisation=organisation, current_site=None, role="admin"))

    site_id = api.post("/admin/sites", SITE_BODY).json()["id"]

    assert api.get("/me").json()["currentSiteId"] == site_id


def test_a_later_site_does_not_change_the_admins_current_site(api, site):
    api.post("/admin/sites", SITE_BODY)

    assert api.get("/me").json()["currentSiteId"] == str(site.id)


def test_a_name_is_unique_in_any_letter_case(api, site):
    response = api.post("/admin/sites", {**SITE_BODY, "name": site.name.upper()})

    assert get_invalid_fields(response) == ["name"]


def test_the_501st_site_is_refused(api, organisation):
    Site.objects.bulk_create(SiteFactory.build_batch(499, organisation=organisation))

    assert api.post("/admin/sites", SITE_BODY).status_code == 409


def test_a_change_reaches_open_sockets(sockets, api, site, staff):
    socket = sockets.connect(staff)

    api.patch(f"/admin/sites/{site.id}", {"name": "Renamed"})

    assert socket.receive_event("account:update")


def test_a_new_time_zone_moves_the_scheduled_runs(api, site, officer):
    schedule = PatrolScheduleFactory(assignee=officer)

    api.patch(f"/admin/sites/{site.id}", {"timeZone": "UTC"})

    assert {run.scheduled_at.time() for run in schedule.runs.scheduled()} == {schedule.start_time}


def test_the_assembly_code_can_be_replaced(api, site):
    response = api.post(f"/admin/sites/{site.id}/replace-code")

    assert response.json()["assemblyQrValue"] != site.assembly_qr_value


def test_the_preview_counts_what_a_deletion_affects(api, site, officer):
    ShiftFactory(user=officer)
    PatrolScheduleFactory(assignee=officer)
    UserFactory.create_batch(2, current_site=site, assigned_site=site)

    assert api.get(f"/admin/sites/{site.id}/deletion").json()["effects"] == [
        "1 open shift ends.",
        "2 users are left without a site.",
        "4 checkpoints are deleted.",
        "1 patrol schedule is deleted.",
    ]


def test_a_deleted_site_is_not_listed(api, site):
    api.delete(f"/admin/sites/{site.id}")

    assert get_result_ids(api.get("/sites")) == []


def test_deleting_ends_shifts_and_returns_people_to_their_own_site(api, site, other_site):
    officer = UserFactory(current_site=site, assigned_site=other_site, role="officer")
    ShiftFactory(user=officer)

    api.delete(f"/admin/sites/{site.id}")

    officer.refresh_from_db()
    assert (officer.shifts.open().count(), officer.current_site) == (0, other_site)


def test_deleting_stops_the_sites_patrols(api, site, officer):
    PatrolRunFactory(officer=officer)

    api.delete(f"/admin/sites/{site.id}")

    assert not PatrolRun.objects.scheduled().exists()
    assert not Checkpoint.objects.unarchived().exists()


def test_a_past_alert_is_kept_after_its_site_and_raiser_are_deleted(api, site, staff, supervisor):
    alert_id = uuid.uuid4()
    raise_alert(user=staff, id=alert_id, type="panic")
    supervisor_client = create_client(supervisor)
    supervisor_client.post(f"/alerts/{alert_id}/resolve", {"outcome": "false_alarm"})
    expected_alert = supervisor_client.get(f"/alerts/{alert_id}").json()

    responses = [api.delete(f"/admin/sites/{site.id}"), api.delete(f"/admin/users/{staff.id}")]

    assert [response.status_code for response in responses] == [204, 204]
    assert supervisor_client.get(f"/alerts/{alert_id}").json() == expected_alert


def test_a_site_with_an_active_alert_cannot_be_deleted(api, site, staff):
    raise_alert(user=staff, id=uuid.uuid4(), type="panic")

    assert api.delete(f"/admin/sites/{site.id}").status_code == 409


def test_a_site_with_an_open_muster_cannot_be_deleted(api, site, supervisor):
    Muster.objects.create(organisation=site.organisation, site=site, started_by=supervisor)

    assert api.delete(f"/admin/sites/{site.id}").status_code == 409


def test_an_admins_own_duress_alert_does_not_show_in_the_preview(api, admin, site):
    expected_preview = api.get(f"/admin/sites/{site.id}/deletion").json()

    raise_alert(user=admin, id=uuid.uuid4(), type="duress")

    assert Alert.objects.get().site == site
    assert api.get(f"/admin/sites/{site.id}/deletion").json() == expected_preview
