"""Issues the three kinds of token."""

import secrets
from dataclasses import dataclass

from django.utils import timezone
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from watchpost.accounts.models import AlertToken, DeviceSession, User
from watchpost.core.codes import calculate_digest

ALERT_TOKEN_PREFIX = "alert_"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def create_session(user: User) -> DeviceSession:
    expires_at = timezone.now() + api_settings.REFRESH_TOKEN_LIFETIME
    return DeviceSession.objects.create(user=user, expires_at=expires_at)


def issue_token_pair(session: DeviceSession) -> TokenPair:
    access_token = AccessToken.for_user(session.user)
    access_token["organisation_id"] = str(session.user.organisation_id)
    access_token["role"] = session.user.role
    access_token["session_id"] = str(session.id)

    refresh_token = RefreshToken()
    refresh_token["session_id"] = str(session.id)
    refresh_token["generation"] = session.refresh_generation + 1
    return TokenPair(access_token=str(access_token), refresh_token=str(refresh_token))


def issue_alert_token(user: User) -> str:
    """Return an opaque token, which unlike a JWT survives a change of SECRET_KEY."""
    token = ALERT_TOKEN_PREFIX + secrets.token_urlsafe(32)
    AlertToken.objects.create(digest=calculate_digest(token), user=user)
    return token
