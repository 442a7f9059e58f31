"""Bearer authentication. Each token costs one query, which also reads the current user row."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from watchpost.accounts.models import AlertToken, DeviceSession, User
from watchpost.accounts.tokens import ALERT_TOKEN_PREFIX
from watchpost.core.codes import calculate_digest


class InvalidTokenError(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "You've been signed out. Sign in again."


def authenticate_access_token(token: str) -> DeviceSession:
    """Return the token's session, with user and organisation loaded, or raise InvalidTokenError."""
    try:
        session_id = AccessToken(token)["session_id"]  # type: ignore[arg-type]
        sessions = DeviceSession.objects.active().select_related("user__organisation")
        return sessions.get(id=session_id)
    except (TokenError, UnicodeError, DeviceSession.DoesNotExist) as error:
        raise InvalidTokenError from error


class BearerAuthentication(BaseAuthentication):
    def authenticate_header(self, request: Request) -> str:
        return "Bearer"

    def get_token(self, request: Request) -> str:
        scheme, _, token = str(request.META.get("HTTP_AUTHORIZATION", "")).partition(" ")
        return token if scheme.lower() == "bearer" else ""


class AccessTokenAuthentication(BearerAuthentication):
    """Sets request.auth to the DeviceSession."""

    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        token = self.get_token(request)
        if not token:
            return None
        session = authenticate_access_token(token)
        return session.user, session


class AlertTokenAuthentication(BearerAuthentication):
    """Sets request.auth to the AlertToken. List it before AccessTokenAuthentication."""

    def authenticate(self, request: Request) -> tuple[User, AlertToken] | None:
        token = self.get_token(request)
        if not token.startswith(ALERT_TOKEN_PREFIX):
            return None
        try:
            # Raising an alert reads both relations.
            tokens = AlertToken.objects.select_related("user__organisation", "user__current_site")
            alert_token = tokens.get(digest=calculate_digest(token), user__is_active=True)
        except AlertToken.DoesNotExist as error:
            raise InvalidTokenError from error
        return alert_token.user, alert_token


class AccessTokenScheme(OpenApiAuthenticationExtension):
    target_class = AccessTokenAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class AlertTokenScheme(OpenApiAuthenticationExtension):
    target_class = AlertTokenAuthentication
    name = "alertToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}
