"""Stores an organisation's provider from its OpenID Connect discovery document."""

from django.db import transaction
from social_core.backends.open_id_connect import OpenIdConnectAuth
from social_core.backends.utils import discovered_oidc_url, load_oidc_config
from social_django.utils import load_strategy

from watchpost.accounts.models import Organisation, SsoIdentity, SsoProvider

# The model's field for each URL of the discovery document.
DISCOVERED_FIELDS = {
    "issuer": "issuer",
    "authorization_url": "authorization_endpoint",
    "token_url": "token_endpoint",
    "userinfo_url": "userinfo_endpoint",
    "jwks_url": "jwks_uri",
}


class IssuerMismatchError(ValueError):
    pass


def configure_provider(
    *, organisation: Organisation, issuer: str, client_id: str, client_secret: str
) -> None:
    """Raises SocialAuthBaseException, IssuerMismatchError or Django's ValidationError."""
    backend = OpenIdConnectAuth(load_strategy())
    document = load_oidc_config(backend, f"{issuer.rstrip('/')}/.well-known/openid-configuration")
    urls = {
        field_name: discovered_oidc_url(backend, document, key, stage="begin")
        for field_name, key in DISCOVERED_FIELDS.items()
    }
    if urls["issuer"].rstrip("/") != issuer.rstrip("/"):
        raise IssuerMismatchError(f"The document names issuer {urls['issuer']!r}, not {issuer!r}.")

    auth_methods = document.get("token_endpoint_auth_methods_supported", ["client_secret_basic"])
    provider = SsoProvider(
        organisation_id=organisation.id,
        client_id=client_id,
        client_secret=client_secret,
        token_auth_method=(
            "client_secret_basic" if "client_secret_basic" in auth_methods else "client_secret_post"
        ),
        **urls,
    )
    with transaction.atomic():
        SsoProvider.objects.filter(organisation=organisation).delete()
        provider.full_clean()
        provider.save()
        # After a change of provider, accounts link again by verified email.
        identities = SsoIdentity.objects.for_organisation(organisation.id)
        identities.exclude(issuer=provider.issuer).delete()
