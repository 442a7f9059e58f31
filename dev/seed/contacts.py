from watchpost.accounts.models import Organisation
from watchpost.contacts.models import ContactScope, ContactService, EmergencyContact

CONTACTS = [
    (None, ContactService.ALL, "National emergency number", "112"),
    (None, ContactService.ROAD_SAFETY, "Federal Road Safety Corps", "122"),
    ("Lagos", ContactService.ALL, "Lagos State emergency line", "767"),
]


def create_contacts(organisation: Organisation) -> None:
    EmergencyContact.objects.bulk_create(
        EmergencyContact(
            organisation=organisation,
            scope=ContactScope.STATE if state else ContactScope.NATIONAL,
            state=state,
            service=service,
            label=label,
            number=number,
        )
        for state, service, label, number in CONTACTS
    )
