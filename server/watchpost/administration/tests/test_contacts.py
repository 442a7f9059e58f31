import pytest

from watchpost.administration.tests.helpers import CONTACT_BODY, get_invalid_fields, get_result_ids
from watchpost.contacts.models import EmergencyContact
from watchpost.contacts.tests.factories import EmergencyContactFactory


def post_contact(api, **values):
    return api.post("/admin/contacts", {**CONTACT_BODY, **values})


@pytest.mark.parametrize("number", ["17", "112", "000", "0803 123 4567", "+234 (1) 271-0000"])
def test_a_number_is_stored_as_typed(api, number):
    assert post_contact(api, number=number).json()["number"] == number


def test_invisible_characters_are_removed_from_a_pasted_number(api):
    response = post_contact(api, number="\u202a+234\u00a0801\u2011234\u202c")

    assert response.json()["number"] == "+234 801-234"


@pytest.mark.parametrize(
    "number", ["police", "tel:112", "*#06#", "1", "1" * 16, "112;ext=1", "1+2", "112.0", 112]
)
def test_only_a_phone_number_can_be_stored(api, number):
    assert get_invalid_fields(post_contact(api, number=number)) == ["number"]


def test_a_state_contact_needs_its_state(api):
    assert get_invalid_fields(post_contact(api, scope="state")) == ["state"]


def test_a_state_takes_the_letter_case_of_the_sites(api, site):
    assert post_contact(api, scope="state", state="LAGOS").json()["state"] == site.state


def test_making_a_contact_national_clears_its_state(api):
    contact_id = post_contact(api, scope="state", state="Kano").json()["id"]

    assert api.patch(f"/admin/contacts/{contact_id}", {"scope": "national"}).json()["state"] is None


def test_a_repeated_request_creates_no_second_contact(api):
    post_contact(api)

    assert get_invalid_fields(post_contact(api)) == ["label"]


def test_the_501st_contact_is_refused(api, organisation):
    contacts = EmergencyContactFactory.build_batch(500, organisation=organisation)
    EmergencyContact.objects.bulk_create(contacts)

    assert post_contact(api).status_code == 409


def test_a_deleted_contact_is_not_listed(sockets, api, staff):
    contact = EmergencyContactFactory(organisation=staff.organisation)
    socket = sockets.connect(staff)

    api.delete(f"/admin/contacts/{contact.id}")

    assert socket.receive_event("account:update")
    assert get_result_ids(api.get("/contacts")) == []
