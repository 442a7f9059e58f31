import factory
from factory.django import DjangoModelFactory, Password

from watchpost.accounts.models import Organisation, User
from watchpost.core.roles import Role
from watchpost.shifts.models import Shift
from watchpost.sites.models import Site


class OrganisationFactory(DjangoModelFactory):
    class Meta:
        model = Organisation

    name = factory.Sequence(lambda index: f"Organisation {index}")


class SiteFactory(DjangoModelFactory):
    class Meta:
        model = Site

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Site {index}")
    state = "Lagos"
    time_zone = "Africa/Lagos"
    lat = 6.4474
    lng = 3.3617


class UserFactory(DjangoModelFactory):
    """UserFactory(current_site=site) creates the user in that site's organisation."""

    class Meta:
        model = User

    current_site = None
    organisation = factory.LazyAttribute(
        lambda user: user.current_site.organisation if user.current_site else OrganisationFactory()
    )
    name = factory.Sequence(lambda index: f"User {index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    phone = factory.Sequence(lambda index: f"+234801{index:07}")
    role = Role.STAFF
    password = Password(None)


class ShiftFactory(DjangoModelFactory):
    """ShiftFactory(user=officer) opens a shift at the user's current site."""

    class Meta:
        model = Shift

    organisation = factory.SelfAttribute("user.organisation")
    site = factory.SelfAttribute("user.current_site")
