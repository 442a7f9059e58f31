from testing.clients import create_client
from watchpost.contacts.tests.factories import EmergencyContactFactory


def test_lists_national_contacts_first(organisation, staff):
    EmergencyContactFactory(organisation=organisation, scope="state", state="Lagos", number="767")
    EmergencyContactFactory(organisation=organisation, number="112")

    contacts = create_client(staff).get("/contacts").json()["results"]

    assert [(contact["state"], contact["number"]) for contact in contacts] == [
        (None, "112"),
        ("Lagos", "767"),
    ]


def test_omits_another_organisations_contacts(organisation, other_organisation_user):
    EmergencyContactFactory(organisation=organisation)

    assert create_client(other_organisation_user).get("/contacts").json()["results"] == []
