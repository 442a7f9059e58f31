"""Bearer authentication. Each token costs one query, which also reads the current user row."""

from typing import Any

from django.utils import timezone
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from watchpost.accounts.models import AlertToken, DeviceSession, User
from watchpost.accounts.tokens import ALERT_TOKEN_PREFIX
from watchpost.core.codes import calculate_digest
from watchpost.core.prepared_queries import Parameter, PreparedModelQuery

SESSION_QUERY = PreparedModelQuery(
    DeviceSession.objects.active(Parameter("now")).filter(id=Parameter("session_id")),
    "user",
    "user__organisation",
)
# Raising an alert reads both of the user's relations.
ALERT_TOKEN_QUERY = PreparedModelQuery(
    AlertToken.objects.filter(digest=Parameter("digest"), user__is_active=True),
    "user",
    "user__organisation",
    "user__current_site",
)


class InvalidTokenError(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "You've been signed out. Sign in again."


def authenticate_access_token(token: str) -> DeviceSession:
    """Return the token's session, with user and organisation loaded, or raise InvalidTokenError."""
    try:
        session_id = AccessToken(token)["session_id"]  # type: ignore[arg-type]
    except (TokenError, UnicodeError) as error:
        raise InvalidTokenError from error
    sessions = SESSION_QUERY.fetch_instances(session_id=session_id, now=timezone.now())
    if not sessions:
        raise InvalidTokenError
    return sessions[0]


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
        alert_tokens = ALERT_TOKEN_QUERY.fetch_instances(digest=calculate_digest(token))
        if not alert_tokens:
            raise InvalidTokenError
        return alert_tokens[0].user, alert_tokens[0]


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
