"""The operator's changes to organisations' OpenID Connect providers."""

from contextlib import suppress

from cryptography.fernet import InvalidToken
from django.conf import settings
from django.db import transaction
from social_core.backends.open_id_connect import OpenIdConnectAuth
from social_core.backends.utils import discovered_oidc_url, load_oidc_config
from social_django.utils import load_strategy

from watchpost.accounts.encryption import decrypt_secret, encrypt_secret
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
    """Store the provider that `issuer`'s discovery document describes.

    Raises SocialAuthBaseException, IssuerMismatchError or Django's ValidationError.
    """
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
        encrypted_client_secret=encrypt_secret(client_secret),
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


@transaction.atomic
def reencrypt_secrets(*, old_secret_key: str) -> list[str]:
    """Return the names of the organisations whose secret neither the old nor the new key opens."""
    failed_names = []
    for provider in SsoProvider.objects.select_for_update():
        plaintext = _decrypt_with_any_key(provider, [old_secret_key, settings.SECRET_KEY])
        if plaintext is None:
            failed_names.append(provider.organisation.name)
        else:
            provider.client_secret = plaintext
            provider.save(update_fields=["encrypted_client_secret"])
    return failed_names


def _decrypt_with_any_key(provider: SsoProvider, secret_keys: list[str]) -> str | None:
    for secret_key in secret_keys:
        with suppress(InvalidToken):
            return decrypt_secret(provider.encrypted_client_secret, secret_key=secret_key)
    return None
