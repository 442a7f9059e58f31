from factory.django import DjangoModelFactory

from watchpost.contacts.models import ContactScope, ContactService, EmergencyContact


class EmergencyContactFactory(DjangoModelFactory):
    class Meta:
        model = EmergencyContact

    scope = ContactScope.NATIONAL
    service = ContactService.ALL
    label = "Emergency services"
    number = "112"
