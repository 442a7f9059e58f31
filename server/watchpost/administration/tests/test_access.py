import re

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from testing.clients import create_client
from testing.factories import SiteFactory, UserFactory
from watchpost.accounts.tests.sign_in_flow import PASSWORD as SIGN_IN_PASSWORD
from watchpost.accounts.tests.sign_in_flow import submit_password
from watchpost.administration.tests.helpers import (
    PASSWORD,
    RESOURCE_NAMES,
    USER_BODY,
    create_records,
    get_invalid_fields,
    get_result_ids,
)
from watchpost.administration.urls import urlpatterns

ROUTES = [
    (method, f"/{pattern.pattern}")
    for pattern in urlpatterns
    for method in pattern.callback.actions
]


def collect_statuses(client, routes, records):
    def build_path(route):
        record = records.get(route.split("/")[2])
        return re.sub("<.*>", str(record and record.id), route)

    return {
        getattr(client, method)(build_path(route), {"password": PASSWORD}).status_code
        for method, route in routes
    }


@pytest.mark.parametrize("role", ["staff", "officer", "supervisor"])
def test_every_route_refuses_other_roles(role, site, officer):
    client = create_client(UserFactory(current_site=site, role=role))

    assert collect_statuses(client, ROUTES, create_records(officer)) == {403}


def test_every_route_needs_a_token(officer):
    assert collect_statuses(APIClient(), ROUTES, create_records(officer)) == {401}


def test_every_route_refuses_an_admin_with_an_initial_password(site, officer):
    client = create_client(UserFactory(current_site=site, role="admin", must_change_password=True))

    assert collect_statuses(client, ROUTES, create_records(officer)) == {403}


def test_every_record_route_hides_another_organisations_record(api, other_organisation_user):
    record_routes = [(method, route) for method, route in ROUTES if "<" in route]

    assert collect_statuses(api, record_routes, create_records(other_organisation_user)) == {404}


@pytest.mark.parametrize("name", RESOURCE_NAMES)
def test_a_list_omits_another_organisations_records(name, api, other_organisation_user):
    record = create_records(other_organisation_user)[name]

    assert str(record.id) not in get_result_ids(api.get(f"/admin/{name}"))


def test_a_user_cannot_be_assigned_to_another_organisations_site(api):
    response = api.post("/admin/users", {**USER_BODY, "siteId": SiteFactory().id})

    assert get_invalid_fields(response) == ["siteId"]


def test_a_password_reset_does_not_affect_another_organisations_account(api):
    other_user = UserFactory(email=USER_BODY["email"], password=SIGN_IN_PASSWORD)
    other_client = create_client(other_user)

    user_id = api.post("/admin/users", USER_BODY).json()["id"]
    api.post(f"/admin/users/{user_id}/reset-password", {"password": "second password 2"})

    other_user.refresh_from_db()
    assert other_user.check_password(SIGN_IN_PASSWORD)
    assert other_client.get("/me").json()["orgIds"] == [str(other_user.organisation_id)]


def test_a_password_that_an_admin_sets_is_valid_only_in_their_organisation(api, organisation):
    other_user = UserFactory(email=USER_BODY["email"], password=SIGN_IN_PASSWORD)
    api.post("/admin/users", USER_BODY)

    own_response = submit_password(organisation, other_user.email, PASSWORD)
    other_response = submit_password(other_user.organisation, other_user.email, PASSWORD)

    assert "code=" in own_response["Location"]
    assert "Location" not in other_response


@pytest.mark.parametrize("name", RESOURCE_NAMES)
def test_a_lists_query_count_is_constant(name, api, officer, django_assert_num_queries):
    create_records(officer)
    with CaptureQueriesContext(connection) as queries:
        api.get(f"/admin/{name}")
    query_count = len(queries)
    for site in SiteFactory.create_batch(3, organisation=officer.organisation):
        create_records(UserFactory(current_site=site, assigned_site=site, role="officer"))

    with django_assert_num_queries(query_count):
        api.get(f"/admin/{name}")


@pytest.mark.parametrize("value", ["\x00", "\ud800", "NaN", 10**400, "9" * 300, [], {}, None])
@pytest.mark.parametrize("name", RESOURCE_NAMES)
def test_no_field_value_causes_a_server_error(name, value, api, officer):
    path = f"/admin/{name}/{create_records(officer)[name].id}"

    statuses = {api.patch(path, {key: value}).status_code for key in api.get(path).json()}

    assert statuses <= {200, 400}


@pytest.mark.parametrize("query", ["search=%00", "cursor=cD0A", "role=owner", "canPatrol=maybe"])
def test_a_malformed_query_is_refused(query, api):
    assert api.get(f"/admin/users?{query}").status_code == 400
