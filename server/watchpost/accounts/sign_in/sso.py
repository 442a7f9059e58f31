"""Single sign-on through python-social-auth, with one provider per organisation."""

import logging
from collections.abc import Mapping
from typing import Any

from cryptography.fernet import InvalidToken
from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from social_core.backends.open_id_connect import OpenIdConnectAuth
from social_django.utils import load_strategy

from watchpost.accounts.models import SsoIdentity, SsoProvider, User
from watchpost.accounts.selectors import find_user_by_email
from watchpost.accounts.sign_in.attempts import SignInRefusedError, check_user_is_active
from watchpost.core.database import release_connection

logger = logging.getLogger(__name__)


class OrganisationBackend(OpenIdConnectAuth[HttpResponse]):
    name = "organisation-oidc"
    DEFAULT_USE_PKCE = True
    # A shared phone must not sign the next guard in as the previous one.
    PROMPT = "login"
    JWT_LEEWAY = 60.0

    provider: SsoProvider
    client_secret: str

    def setting(self, name: str, default: Any = None) -> Any:
        provider_settings = {
            "KEY": self.provider.client_id,
            "SECRET": self.client_secret,
            "ID_TOKEN_ISSUER": self.provider.issuer,
            "AUTHORIZATION_URL": self.provider.authorization_url,
            "ACCESS_TOKEN_URL": self.provider.token_url,
            "USERINFO_URL": self.provider.userinfo_url,
            "JWKS_URI": self.provider.jwks_url,
            "TOKEN_ENDPOINT_AUTH_METHOD": self.provider.token_auth_method,
        }
        return provider_settings.get(name) or super().setting(name, default)

    def request(self, *args: Any, **kwargs: Any) -> Any:
        release_connection()
        return super().request(*args, **kwargs)


def get_callback_url() -> str:
    return f"{settings.PUBLIC_URL}{reverse('sso-callback')}"


def create_backend(request: HttpRequest, provider: SsoProvider) -> OrganisationBackend:
    """Raise SignInRefusedError if the provider's client secret cannot be decrypted."""
    backend = OrganisationBackend(load_strategy(request), redirect_uri=get_callback_url())
    backend.provider = provider
    try:
        backend.client_secret = provider.client_secret
    except InvalidToken as error:
        logger.error(
            "SECRET_KEY does not decrypt the client secret. Run reencrypt_sso_secrets.",
            extra={"organisation_id": provider.organisation_id},
        )
        raise SignInRefusedError(
            "Single sign-on isn't working for your organisation. Ask your admin for help."
        ) from error
    return backend


def find_account(
    backend: OrganisationBackend, response: Mapping[str, Any], *args: Any, **kwargs: Any
) -> dict[str, User]:
    """The pipeline's only step. It links an existing account, and never creates one."""
    provider = backend.provider
    id_token = backend.id_token or {}
    identity = (
        SsoIdentity.objects.for_organisation(provider.organisation_id)
        .filter(issuer=provider.issuer, subject=id_token["sub"])
        .first()
    )
    if identity is not None and identity.user.archived_at is None:
        check_user_is_active(identity.user)
        return {"user": identity.user}

    email = _get_verified_email(id_token) or _get_verified_email(response)
    if email is None:
        raise SignInRefusedError(
            "Your sign-in service hasn't verified your email address. Ask your IT team for help."
        )
    user = find_user_by_email(organisation_id=provider.organisation_id, email=email)
    if user is None:
        raise SignInRefusedError(
            "You don't have a Watchpost account in this organisation. Ask your admin to add you."
        )
    check_user_is_active(user)
    if identity is not None:
        # An admin archived this person's account and has since created a new one.
        identity.delete()
    _link_identity(user=user, issuer=provider.issuer, subject=id_token["sub"])
    return {"user": user}


def _get_verified_email(claims: Mapping[str, Any]) -> str | None:
    # Microsoft Entra ID sends xms_edov instead of email_verified.
    is_verified = claims.get("email_verified", claims.get("xms_edov")) is True
    return claims.get("email") if is_verified else None


def _link_identity(*, user: User, issuer: str, subject: str) -> None:
    identity, _ = SsoIdentity.objects.get_or_create(
        user=user,
        defaults={"organisation_id": user.organisation_id, "issuer": issuer, "subject": subject},
    )
    if (identity.issuer, identity.subject) != (issuer, subject):
        raise SignInRefusedError(
            "This account is linked to a different sign-in. Ask your admin for help."
        )
