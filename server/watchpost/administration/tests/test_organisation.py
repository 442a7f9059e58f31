import pytest

from testing.clients import create_client
from testing.factories import UserFactory
from watchpost.accounts.tests import sign_in_flow
from watchpost.administration.tests.helpers import (
    PASSWORD,
    RESOURCE_NAMES,
    USER_BODY,
    create_records,
    get_invalid_fields,
)
from watchpost.audit.models import AuditEntry


def get_entries(api, query=""):
    return api.get(f"/admin/audit-entries?{query}").json()["results"]


def test_the_overview_counts_only_active_supervisors(api, site, supervisor):
    UserFactory(current_site=site, role="supervisor", is_active=False)

    assert api.get("/admin/organisation").json()["supervisorCount"] == 1


def test_the_timeout_can_be_changed(api, organisation):
    api.patch("/admin/organisation", {"acknowledgementTimeoutSeconds": 45})

    organisation.refresh_from_db()
    assert organisation.acknowledgement_timeout_seconds == 45


@pytest.mark.parametrize("seconds", [9, 301, 10**30, 30.5, None])
def test_a_timeout_outside_its_range_is_refused(api, seconds):
    response = api.patch("/admin/organisation", {"acknowledgementTimeoutSeconds": seconds})

    assert get_invalid_fields(response) == ["acknowledgementTimeoutSeconds"]


def test_a_change_is_logged_with_who_and_what(api, admin, officer):
    api.patch(f"/admin/users/{officer.id}", {"role": "supervisor", "name": officer.name})

    [entry] = get_entries(api)
    assert (entry["actorName"], entry["subjectName"]) == (admin.name, officer.name)
    assert entry["changes"] == [{"label": "Role", "oldValue": "Officer", "newValue": "Supervisor"}]


@pytest.mark.parametrize("name", RESOURCE_NAMES)
def test_a_deletion_is_logged(name, api, officer):
    record = create_records(officer)[name]

    api.delete(f"/admin/{name}/{record.id}")

    [entry] = get_entries(api, f"subjectId={record.id}")
    assert entry["action"] == ("deleted" if name == "contacts" else "archived")


def test_a_refused_change_is_not_logged(api, admin):
    api.patch(f"/admin/users/{admin.id}", {"role": "staff"})

    assert get_entries(api) == []


def test_the_log_holds_no_secret(api, site):
    user_id = api.post("/admin/users", USER_BODY).json()["id"]
    api.post(f"/admin/users/{user_id}/reset-password", {"password": PASSWORD})
    code = api.post(f"/admin/sites/{site.id}/replace-code").json()["assemblyQrValue"]

    entries = list(AuditEntry.objects.values())

    assert len(entries) == 3
    assert not any(secret in str(entries) for secret in (PASSWORD, "md5$", code))


@pytest.mark.parametrize(
    ("category", "expected"),
    [("sign_ins", ("signed_in", "password")), ("changes", ("signed_out_by_admin", None))],
)
def test_the_log_filters_by_category(category, expected, api, site):
    user = UserFactory(current_site=site, password=sign_in_flow.PASSWORD)
    sign_in_flow.sign_in(user)
    api.post(f"/admin/users/{user.id}/sign-out")

    [entry] = get_entries(api, f"category={category}")

    assert (entry["action"], entry["signInMethod"]) == expected


def test_another_organisation_cannot_read_the_log(api, officer):
    api.post(f"/admin/users/{officer.id}/sign-out")

    assert get_entries(create_client(UserFactory(role="admin")), f"subjectId={officer.id}") == []
