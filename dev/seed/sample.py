from dataclasses import dataclass

from watchpost.accounts.models import Organisation, User
from watchpost.sites.models import Site

MAIN_ORGANISATION_NAME = "Meridian Logistics"


@dataclass(frozen=True)
class Sample:
    """An organisation of organisations.json, with its sites and users by name."""

    organisation: Organisation
    sites: dict[str, Site]
    users: dict[str, User]


def load_sample(name: str = MAIN_ORGANISATION_NAME) -> Sample:
    organisation = Organisation.objects.get(name=name)
    return Sample(
        organisation=organisation,
        sites={site.name: site for site in Site.objects.for_organisation(organisation.id)},
        users={user.name: user for user in User.objects.for_organisation(organisation.id)},
    )
