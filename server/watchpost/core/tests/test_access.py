import uuid

import pytest
from django.core.exceptions import ImproperlyConfigured

from testing.clients import create_client
from testing.factories import ShiftFactory, UserFactory


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("staff", 403), ("officer", 403), ("supervisor", 200), ("admin", 403)],
)
def test_allows_only_the_declared_roles(db, role, expected_status):
    assert create_client(UserFactory(role=role)).get("/examples").status_code == expected_status


def test_requires_a_token(client):
    assert client.get("/examples").status_code == 401


def test_an_undeclared_action_fails(supervisor):
    with pytest.raises(ImproperlyConfigured, match="no entry for action 'create'"):
        create_client(supervisor).post("/examples")


def test_a_list_omits_another_organisations_records(officer, other_organisation_user):
    ShiftFactory(user=officer)

    assert create_client(other_organisation_user).get("/examples").json()["results"] == []


def test_another_organisations_id_is_the_same_as_an_unknown_one(officer, other_organisation_user):
    client = create_client(other_organisation_user)

    response = client.get(f"/examples/{ShiftFactory(user=officer).id}")

    assert response.status_code == 404
    assert response.json() == client.get(f"/examples/{uuid.uuid4()}").json()


def test_responses_are_not_cached(supervisor):
    assert create_client(supervisor).get("/examples")["Cache-Control"] == "no-store"
