from django.core.management.base import CommandError

from watchpost.accounts.models import Organisation


def get_organisation(name: str) -> Organisation:
    """Return the organisation that an --organisation argument names, in any letter case."""
    organisation = Organisation.objects.filter(name__iexact=name.strip()).first()
    if organisation is None:
        raise CommandError(f"No organisation is named {name!r}.")
    return organisation
