from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction
from rest_framework.exceptions import PermissionDenied

from watchpost.accounts.models import Organisation, User
from watchpost.core.roles import Role


@contextmanager
def lock_organisation(organisation: Organisation) -> Iterator[None]:
    """Open a transaction that excludes every other administrative write to `organisation`.

    This makes the last-admin rule, the limits and the uniqueness checks free of races.
    FOR NO KEY UPDATE does not block rows that refer to the organisation, such as a new alert.
    """
    with transaction.atomic():
        locked_organisations = Organisation.objects.select_for_update(no_key=True)
        organisation.refresh_from_db(from_queryset=locked_organisations)
        yield


@contextmanager
def lock_organisation_as(actor: User) -> Iterator[None]:
    """`lock_organisation`, refusing an `actor` who lost the admin role while waiting for it."""
    with lock_organisation(actor.organisation):
        if not User.objects.filter(id=actor.id, role=Role.ADMIN, is_active=True).exists():
            raise PermissionDenied("Your role doesn't allow this.")
        yield
