from uuid import UUID

from django.db.models import QuerySet, Value
from django.db.models.functions import Lower

from watchpost.accounts.models import Organisation, SsoIdentity, User


def search_organisations(*, search: str) -> QuerySet[Organisation]:
    organisations = Organisation.objects.filter(name__icontains=search)
    return organisations.select_related("sso_provider").order_by(Lower("name"))


def find_user_by_email(*, organisation_id: UUID, email: str) -> User | None:
    """Return the unarchived account with this address in any letter case, active or not."""
    users = User.objects.for_organisation(organisation_id).unarchived()
    return users.alias(lower_email=Lower("email")).filter(lower_email=Lower(Value(email))).first()


def list_organisation_ids(user: User) -> list[UUID]:
    """Return the user's organisation, then the others where their SSO identity is active."""
    identity = SsoIdentity.objects.filter(user=user).first()
    if identity is None:
        return [user.organisation_id]
    other_identities = SsoIdentity.objects.filter(
        issuer=identity.issuer, subject=identity.subject, user__is_active=True
    ).exclude(user=user)
    return [user.organisation_id, *other_identities.values_list("organisation_id", flat=True)]


def lock_user(user: User) -> None:
    """Reload `user`, and lock its row until the transaction ends.

    FOR NO KEY UPDATE does not block rows that refer to the user, such as a new alert.
    """
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
