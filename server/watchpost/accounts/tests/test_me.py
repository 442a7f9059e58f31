import uuid

from django.utils import timezone

from testing.clients import create_client
from testing.factories import SiteFactory
from watchpost.accounts.models import User


def choose_site(user, site_id):
    return create_client(user).patch("/me", {"currentSiteId": site_id})


def test_returns_the_account(organisation, site, officer):
    assert create_client(officer).get("/me").json() == {
        "id": str(officer.id),
        "organisationId": str(organisation.id),
        "organisationName": organisation.name,
        "orgIds": [str(organisation.id)],
        "name": officer.name,
        "email": officer.email,
        "phone": officer.phone,
        "role": "officer",
        "mustChangePassword": False,
        "hasPassword": False,
        "currentSiteId": str(site.id),
    }


def test_reads_the_role_from_the_database(officer):
    client = create_client(officer)
    User.objects.update(role="staff")

    assert client.get("/me").json()["role"] == "staff"


def test_changes_the_current_site(staff, other_site):
    assert choose_site(staff, other_site.id).json()["currentSiteId"] == str(other_site.id)


def test_ignores_other_fields(staff, site):
    response = create_client(staff).patch("/me", {"currentSiteId": site.id, "role": "admin"})

    assert response.json()["role"] == "staff"


def test_another_organisations_site_is_the_same_as_an_unknown_one(staff):
    response = choose_site(staff, SiteFactory().id)

    assert response.status_code == 400
    assert response.json() == choose_site(staff, uuid.uuid4()).json()


def test_refuses_an_archived_site(organisation, staff):
    archived_site = SiteFactory(organisation=organisation, archived_at=timezone.now())

    assert choose_site(staff, archived_site.id).status_code == 400
