import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from watchpost.incidents.models import Incident, ResponseNote, Witness


class IncidentFactory(DjangoModelFactory):
    """IncidentFactory(reporter=user) files an incident at the user's current site."""

    class Meta:
        model = Incident

    organisation = factory.SelfAttribute("reporter.organisation")
    site = factory.SelfAttribute("reporter.current_site")
    category = "theft"
    severity = "medium"
    status = "open"
    description = "A pallet of cable is missing."
    created_at = factory.LazyFunction(timezone.now)
    closed_at = factory.LazyAttribute(
        lambda incident: timezone.now() if incident.status == "closed" else None
    )


class NoteFactory(DjangoModelFactory):
    class Meta:
        model = ResponseNote

    author = factory.SelfAttribute("incident.reporter")
    text = "Checked the cameras."


class WitnessFactory(DjangoModelFactory):
    class Meta:
        model = Witness

    added_by = factory.SelfAttribute("incident.reporter")
    name = "Sade Martins"
