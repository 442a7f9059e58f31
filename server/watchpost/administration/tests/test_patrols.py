import pytest

from watchpost.administration.tests.helpers import get_invalid_fields, get_result_ids
from watchpost.patrols.models import PatrolRun, RunCheckpoint
from watchpost.patrols.tests.factories import CheckpointFactory, PatrolRunFactory


@pytest.fixture
def checkpoints(site):
    return CheckpointFactory.create_batch(3, site=site)


@pytest.fixture
def body(site, officer, checkpoints):
    return {
        "name": "Perimeter",
        "siteId": site.id,
        "assigneeId": officer.id,
        "checkpointIds": [str(checkpoint.id) for checkpoint in checkpoints],
        "startTime": "08:30",
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "windowMin": 30,
    }


@pytest.fixture
def schedule_path(api, body):
    return f"/admin/schedules/{api.post('/admin/schedules', body).json()['id']}"


def get_next_run_values(field_name):
    run = PatrolRun.objects.scheduled().latest("scheduled_at")
    return list(RunCheckpoint.objects.filter(run=run).values_list(field_name, flat=True))


def test_a_request_cannot_choose_a_checkpoints_code(api, site):
    body = {"siteId": site.id, "label": "Gate", "lat": 6, "lng": 3, "qrValue": "AAAAAAAAAA"}

    assert api.post("/admin/checkpoints", body).json()["qrValue"] != "AAAAAAAAAA"


def test_a_label_is_unique_within_its_site(api, site, checkpoints):
    body = {"siteId": site.id, "label": checkpoints[0].label, "lat": 6, "lng": 3}

    assert get_invalid_fields(api.post("/admin/checkpoints", body)) == ["label"]


def test_a_checkpoint_cannot_move_to_another_site(api, checkpoints, other_site):
    response = api.patch(f"/admin/checkpoints/{checkpoints[0].id}", {"siteId": other_site.id})

    assert get_invalid_fields(response) == ["siteId"]


def test_a_checkpoint_is_found_by_its_printed_code(api, checkpoints):
    code = checkpoints[1].qr_value.lower()

    response = api.get(f"/admin/checkpoints?search={code[:5]}-{code[5:]}")

    assert get_result_ids(response) == [str(checkpoints[1].id)]


def test_a_replaced_code_reaches_the_scheduled_runs(api, schedule_path, checkpoints):
    code = api.post(f"/admin/checkpoints/{checkpoints[0].id}/replace-code").json()["qrValue"]

    assert code != checkpoints[0].qr_value
    assert get_next_run_values("qr_value")[0] == code


def test_a_deleted_checkpoint_is_removed_from_its_schedules(api, body, schedule_path, checkpoints):
    api.delete(f"/admin/checkpoints/{checkpoints[0].id}")

    assert api.get(schedule_path).json()["checkpointIds"] == body["checkpointIds"][1:]
    assert len(get_next_run_values("label")) == 2


def test_reordering_reaches_the_scheduled_runs(api, body, schedule_path, checkpoints):
    api.patch(schedule_path, {"checkpointIds": body["checkpointIds"][::-1]})

    assert get_next_run_values("label") == [checkpoint.label for checkpoint in checkpoints[::-1]]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("checkpointIds", []),
        ("weekdays", []),
        ("weekdays", [8]),
        ("startTime", "24:00"),
        ("windowMin", 4),
    ],
)
def test_an_invalid_value_is_reported_under_its_field(api, body, name, value):
    assert get_invalid_fields(api.post("/admin/schedules", {**body, name: value})) == [name]


def test_a_schedule_takes_only_its_sites_checkpoints(api, schedule_path, other_site):
    response = api.patch(schedule_path, {"checkpointIds": [CheckpointFactory(site=other_site).id]})

    assert get_invalid_fields(response) == ["checkpointIds"]


def test_a_schedule_takes_a_checkpoint_once(api, body, schedule_path):
    response = api.patch(schedule_path, {"checkpointIds": body["checkpointIds"] * 2})

    assert get_invalid_fields(response) == ["checkpointIds"]


def test_staff_cannot_be_assigned(api, schedule_path, staff):
    assert get_invalid_fields(api.patch(schedule_path, {"assigneeId": staff.id})) == ["assigneeId"]


def test_a_repeated_request_creates_no_second_schedule(api, body, schedule_path):
    assert get_invalid_fields(api.post("/admin/schedules", body)) == ["name"]


def test_a_deleted_assignees_schedule_stops_and_needs_an_officer(api, schedule_path, officer):
    api.delete(f"/admin/users/{officer.id}")

    assert api.get(schedule_path).json()["hasEligibleAssignee"] is False
    assert not PatrolRun.objects.scheduled().exists()


def test_deleting_a_schedule_keeps_its_completed_runs(api, officer):
    run = PatrolRunFactory(officer=officer, status="completed")

    assert api.delete(f"/admin/schedules/{run.schedule_id}").status_code == 204
    assert list(PatrolRun.objects.visible()) == [run]
