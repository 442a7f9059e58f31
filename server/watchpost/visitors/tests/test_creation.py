import pytest

from testing.clients import create_client
from watchpost.visitors.models import Visitor
from watchpost.visitors.selectors import get_checked_in_visitors
from watchpost.visitors.tests.helpers import build_body


@pytest.mark.parametrize("role", ["staff", "officer", "supervisor", "admin"])
def test_any_user_requests_a_visit(request, site, role):
    client = create_client(request.getfixturevalue(role))

    response = client.post("/visitors", build_body(site))

    assert (response.status_code, response.json()["status"]) == (201, "pending")


def test_a_repeated_request_stores_one_visitor(staff, site):
    client, body = create_client(staff), build_body(site)
    client.post("/visitors", body)

    response = client.post("/visitors", body)

    assert response.status_code == 200
    assert Visitor.objects.get().timeline.count() == 1


def test_another_users_id_is_refused(staff, officer, site):
    body = build_body(site)
    create_client(staff).post("/visitors", body)

    assert create_client(officer).post("/visitors", body).status_code == 409


def test_another_organisations_site_is_refused(other_organisation_user, site):
    response = create_client(other_organisation_user).post("/visitors", build_body(site))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["siteId"])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "a" * 121),
        ("name", "a\x00"),
        ("host", None),
        ("purpose", "a" * 201),
        ("phone", "call me"),
        ("phone", "*123#"),
        ("expectedAt", "2001-01-01T00:00:00Z"),
        ("expectedAt", "9999-12-31T23:59:59-12:00"),
        ("expectedAt", "3000-01-01T00:00:00Z"),
        ("expectedAt", "NaN"),
        ("id", "1"),
    ],
)
def test_an_invalid_field_is_a_400(staff, site, field, value):
    response = create_client(staff).post("/visitors", build_body(site, **{field: value}))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


def test_a_phone_number_keeps_its_leading_zero(staff, site):
    response = create_client(staff).post("/visitors", build_body(site, phone="0801 555 0177"))

    assert response.json()["phone"] == "0801 555 0177"


def test_a_request_cannot_set_its_status(staff, site):
    response = create_client(staff).post("/visitors", build_body(site, status="approved"))

    assert response.json()["status"] == "pending"


def test_a_walk_in_is_approved_and_checked_in(officer, site):
    visitor = create_client(officer).post("/visitors/walk-ins", build_body(site)).json()

    statuses = [entry["status"] for entry in visitor["timeline"]]
    assert statuses == ["pending", "approved", "checked_in"]
    assert get_checked_in_visitors(site.id).get().name == "Bola Ajayi"


@pytest.mark.parametrize("role", ["staff", "admin"])
def test_only_responders_register_a_walk_in(request, site, role):
    client = create_client(request.getfixturevalue(role))

    assert client.post("/visitors/walk-ins", build_body(site)).status_code == 403


def test_a_walk_in_is_one_activity_entry(officer, site):
    client, body = create_client(officer), build_body(site)
    client.post("/visitors/walk-ins", body)

    entries = client.get("/activity").json()["results"]

    assert [(entry["id"], entry["title"]) for entry in entries] == [
        (body["id"], "Visitor checked in")
    ]
