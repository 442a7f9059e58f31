"""The lifecycle of a SignInAttempt: started, opened once, given a code, exchanged once."""

import base64
import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.urls import reverse
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts import hooks, tokens
from watchpost.accounts.models import Organisation, SignInAttempt, SignInMethod, User
from watchpost.core.codes import calculate_digest

ATTEMPT_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)
EXPIRED_MESSAGE = "This sign-in has expired. Please start again."


class SignInRefusedError(Exception):
    """Its message is shown to the user."""


@dataclass(frozen=True)
class SignInResult:
    access_token: str
    refresh_token: str
    alert_token: str
    user: User


def start_attempt(
    *, organisation: Organisation, method: str, code_challenge: str, redirect_uri: str
) -> str:
    """Return the single-use URL that the webview opens."""
    if method == SignInMethod.SSO and not organisation.has_sso:
        raise ValidationError("This organisation has no single sign-on. Use your password.")
    attempt = SignInAttempt.objects.create(
        organisation=organisation,
        method=method,
        code_challenge=code_challenge,
        redirect_uri=redirect_uri,
        expires_at=timezone.now() + ATTEMPT_LIFETIME,
    )
    return f"{settings.PUBLIC_URL}{reverse('open-sign-in', args=[attempt.id])}"


def open_attempt(*, attempt_id: UUID) -> SignInAttempt | None:
    """Return the attempt, unless it has expired or was opened before."""
    unopened_attempts = SignInAttempt.objects.filter(id=attempt_id, opened_at=None)
    # The conditional update lets one of two concurrent requests win.
    is_claimed = unopened_attempts.update(opened_at=timezone.now())
    return find_pending_attempt(attempt_id=attempt_id) if is_claimed else None


def find_pending_attempt(*, attempt_id: UUID | str) -> SignInAttempt | None:
    return (
        SignInAttempt.objects.filter(id=attempt_id, user=None, expires_at__gt=timezone.now())
        .select_related("organisation__sso_provider")
        .first()
    )


def issue_code(*, attempt: SignInAttempt, user: User) -> str:
    code = secrets.token_urlsafe(32)
    SignInAttempt.objects.filter(id=attempt.id).update(
        user=user, code_digest=calculate_digest(code), expires_at=timezone.now() + CODE_LIFETIME
    )
    return code


@transaction.atomic
def exchange_code(*, code: str, code_verifier: str) -> SignInResult:
    attempt = (
        SignInAttempt.objects.select_for_update(of=["self"])
        .select_related("user__organisation")
        .filter(
            code_digest=calculate_digest(code),
            code_challenge=calculate_code_challenge(code_verifier),
            expires_at__gt=timezone.now(),
            user__is_active=True,
        )
        .first()
    )
    if attempt is None or attempt.user is None:
        raise ValidationError(EXPIRED_MESSAGE)
    attempt.delete()

    user = attempt.user
    user.last_login = timezone.now()
    user.save(update_fields=["last_login"])
    hooks.signed_in.run(user, SignInMethod(attempt.method))
    token_pair = tokens.issue_token_pair(tokens.create_session(user))
    return SignInResult(
        access_token=token_pair.access_token,
        refresh_token=token_pair.refresh_token,
        alert_token=tokens.issue_alert_token(user),
        user=user,
    )


def calculate_code_challenge(code_verifier: str) -> str:
    """Return the S256 challenge of RFC 7636."""
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def check_user_is_active(user: User) -> None:
    if not user.is_active:
        raise SignInRefusedError("Your account has been deactivated. Ask your admin for help.")
