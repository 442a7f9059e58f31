"""Refreshes and revokes device sessions."""

from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import RefreshToken

from watchpost.accounts import hooks
from watchpost.accounts.authentication import InvalidTokenError
from watchpost.accounts.models import DeviceSession, SignInAttempt, User
from watchpost.accounts.selectors import lock_user
from watchpost.accounts.tokens import TokenPair, issue_token_pair


@transaction.atomic
def refresh_session(*, refresh_token: str) -> TokenPair:
    """Rotate the tokens. `refresh_token` stays valid until its successor is used."""
    claims = _decode_refresh_token(refresh_token)
    session = (
        DeviceSession.objects.active()
        .select_related("user")
        .select_for_update(of=["self"], no_key=True)
        .filter(id=claims["session_id"], refresh_generation__lte=claims["generation"])
        .first()
    )
    if session is None:
        raise InvalidTokenError
    session.refresh_generation = claims["generation"]
    session.expires_at = timezone.now() + api_settings.REFRESH_TOKEN_LIFETIME
    session.save(update_fields=["refresh_generation", "expires_at"])
    return issue_token_pair(session)


def sign_out(*, refresh_token: str) -> None:
    """End the token's session, if it still has one. The alert token stays valid."""
    with suppress(InvalidTokenError, DeviceSession.DoesNotExist):
        session = DeviceSession.objects.get(id=_decode_refresh_token(refresh_token)["session_id"])
        revoke_sessions(user=session.user, session_ids=[session.id])


@transaction.atomic
def revoke_sessions(*, user: User, session_ids: Iterable[UUID]) -> None:
    # Without the lock, two concurrent sign-outs would each see the other session as remaining.
    lock_user(user)
    revoked_ids = list(session_ids)
    user.sessions.filter(id__in=revoked_ids).delete()
    hooks.sessions_revoked.run(user, revoked_ids)


@transaction.atomic
def revoke_all_access(*, user: User) -> None:
    """Revoke every session, alert token and unused sign-in code.

    For deactivation, a password reset and an admin's sign-out of a lost phone.
    """
    SignInAttempt.objects.filter(user=user).delete()
    user.alert_tokens.all().delete()
    revoke_sessions(user=user, session_ids=user.sessions.values_list("id", flat=True))


def _decode_refresh_token(token: str) -> RefreshToken:
    try:
        return RefreshToken(token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError from error
