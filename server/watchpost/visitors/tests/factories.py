from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from testing.factories import UserFactory
from watchpost.visitors.choices import VisitorStatus
from watchpost.visitors.models import Visitor


class VisitorFactory(DjangoModelFactory):
    """VisitorFactory(site=site) creates a pending visitor, and a requester at that site."""

    class Meta:
        model = Visitor

    organisation = factory.SelfAttribute("site.organisation")
    requester = factory.SubFactory(UserFactory, current_site=factory.SelfAttribute("..site"))
    acted_by = factory.SelfAttribute("requester")
    name = factory.Sequence(lambda index: f"Visitor {index}")
    host = "Ngozi Eze"
    purpose = "Meeting"
    expected_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=1))
    status = VisitorStatus.PENDING
    reject_reason = factory.LazyAttribute(
        lambda visitor: "Host is away" if visitor.status == VisitorStatus.REJECTED else ""
    )
