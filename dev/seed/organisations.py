"""Creates the organisations of organisations.json, without any history."""

import json
import os
from functools import cache
from pathlib import Path
from typing import Any

from django.contrib.auth.hashers import make_password

from dev.seed.contacts import create_contacts
from watchpost.accounts.encryption import encrypt_secret
from watchpost.accounts.models import Organisation, SsoProvider, User
from watchpost.sites.models import Site

SEED_DATA = json.loads(Path(__file__).with_suffix(".json").read_text())
DEFINITIONS: dict[str, dict[str, Any]] = {item["name"]: item for item in SEED_DATA["organisations"]}


@cache
def get_password_hash() -> str:
    return make_password(SEED_DATA["password"])


def create_sso_provider(organisation: Organisation) -> None:
    """Write the endpoints directly, because discovery refuses an http:// issuer."""
    issuer = os.environ["OIDC_ISSUER"]
    SsoProvider.objects.create(
        organisation=organisation,
        issuer=issuer,
        client_id="watchpost",
        encrypted_client_secret=encrypt_secret("development-client-secret"),
        authorization_url=f"{issuer}/auth",
        token_url=f"{issuer}/token",
        userinfo_url=f"{issuer}/me",
        jwks_url=f"{issuer}/jwks",
    )


def create_organisation(name: str) -> None:
    definition = DEFINITIONS[name]
    organisation = Organisation.objects.create(name=name)
    sites = {
        site["name"]: Site.objects.create(
            organisation=organisation, time_zone="Africa/Lagos", **site
        )
        for site in definition["sites"]
    }
    for index, user in enumerate(definition["users"]):
        site = sites.get(user.get("site"))
        User.objects.create(
            organisation=organisation,
            name=user["name"],
            email=user["email"],
            phone=f"+23480055501{index:02}",
            role=user["role"],
            assigned_site=site,
            current_site=site,
            password=get_password_hash() if user.get("has_password") else make_password(None),
            must_change_password=user.get("must_change_password", False),
        )
    if definition["has_sso"]:
        create_sso_provider(organisation)
    if sites:
        create_contacts(organisation)
