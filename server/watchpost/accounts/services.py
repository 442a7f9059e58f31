from datetime import timedelta
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from rest_framework.exceptions import ValidationError

from watchpost.accounts import hooks
from watchpost.accounts.authentication import InvalidTokenError
from watchpost.accounts.models import DeviceSession, Organisation, SignInAttempt, User
from watchpost.accounts.selectors import lock_user
from watchpost.accounts.sessions import revoke_sessions
from watchpost.core.database import release_connection
from watchpost.core.errors import ConflictError
from watchpost.core.roles import Role
from watchpost.core.throttling import RateLimit

PASSWORD_CHANGE_RATE_LIMIT = RateLimit("password-change", 10, timedelta(minutes=15))


@transaction.atomic
def create_organisation(*, name: str, admin_name: str, admin_email: str, password: str) -> User:
    """Return the first admin, who must change `password`. Raises Django's ValidationError."""
    organisation = Organisation(name=name)
    organisation.full_clean()
    organisation.save()

    admin = User(
        organisation=organisation,
        name=admin_name,
        email=admin_email,
        role=Role.ADMIN,
        must_change_password=True,
    )
    admin.set_password(password)
    admin.full_clean()
    admin.save()
    return admin


@transaction.atomic
def set_current_site(*, user: User, site_id: UUID) -> None:
    lock_user(user)
    if user.current_site_id == site_id:
        return
    hooks.current_site_changing.run(user, site_id)
    user.current_site_id = site_id
    user.save(update_fields=["current_site"])
    hooks.account_changed.run(user)


def change_password(
    *, session: DeviceSession, new_password: str, current_password: str = ""
) -> None:
    """Set the password, and revoke the user's sessions other than `session`."""
    user = session.user
    if not user.has_password:
        raise ConflictError("You use single sign-on, so you have no Watchpost password to change.")
    PASSWORD_CHANGE_RATE_LIMIT.record_attempt(str(user.id))
    release_connection()
    if not user.must_change_password and not user.check_password(current_password):
        raise ValidationError({"current_password": ["That isn't your current password."]})
    if user.check_password(new_password):
        raise ValidationError({"new_password": ["Choose a password different from your old one."]})
    password_hash = make_password(new_password)

    with transaction.atomic():
        lock_user(user)
        # An admin's reset, or a change on another phone, may have revoked this session meanwhile.
        if not user.sessions.filter(id=session.id).exists():
            raise InvalidTokenError
        user.password = password_hash
        user.must_change_password = False
        user.save(update_fields=["password", "must_change_password"])
        SignInAttempt.objects.filter(user=user).delete()
        other_sessions = user.sessions.exclude(id=session.id)
        revoke_sessions(user=user, session_ids=other_sessions.values_list("id", flat=True))
        hooks.password_changed.run(user)
        hooks.account_changed.run(user)
    PASSWORD_CHANGE_RATE_LIMIT.reset_count(str(user.id))
