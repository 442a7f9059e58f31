import base64

import pytest
from django.core.management import CommandError, call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor
from django.test import Client

from watchpost.accounts.models import SsoProvider
from watchpost.accounts.tests.fake_provider import CLIENT_ID, CLIENT_SECRET, FakeProvider
from watchpost.accounts.tests.sign_in_flow import get_redirect_query, start_sign_in

PLAINTEXT_MIGRATION = ("accounts", "0002_initial")
NEW_SECRET_KEY = "another-signing-key-that-replaces-the-first-in-tests"


@pytest.fixture
def provider(http_mock, organisation):
    return FakeProvider(http_mock).attach_to(organisation)


@pytest.fixture
def changed_key(provider, settings, monkeypatch):
    monkeypatch.setenv("OLD_SECRET_KEY", settings.SECRET_KEY)
    settings.SECRET_KEY = NEW_SECRET_KEY


def read_stored_secret():
    with connection.cursor() as cursor:
        cursor.execute("SELECT client_secret FROM accounts_ssoprovider")
        return cursor.fetchone()[0]


def migrate_to(*targets):
    """Without `targets`, apply every migration."""
    executor = MigrationExecutor(connection)
    executor.migrate(targets or executor.loader.graph.leaf_nodes())


def test_the_database_holds_no_plaintext_secret(provider):
    assert CLIENT_SECRET not in read_stored_secret()


def test_the_provider_receives_the_plaintext_secret(provider, organisation):
    provider.sign_in(organisation)

    credentials = provider.token_request.headers["Authorization"].removeprefix("Basic ")
    assert base64.b64decode(credentials).decode() == f"{CLIENT_ID}:{CLIENT_SECRET}"


def test_a_changed_key_refuses_sign_in_with_a_reason(changed_key, organisation):
    response = Client().get(start_sign_in(organisation, "sso").json()["url"])

    assert "Single sign-on isn't working" in get_redirect_query(response)["error"]


def test_a_changed_key_logs_the_repair(changed_key, organisation, caplog):
    Client().get(start_sign_in(organisation, "sso").json()["url"])

    assert "Run reencrypt_sso_secrets" in caplog.text


def test_reencryption_restores_sign_in(changed_key, provider, organisation, user):
    call_command("reencrypt_sso_secrets")

    assert "code" in provider.sign_in(organisation, email=user.email, email_verified=True)


def test_reencryption_can_be_repeated(changed_key):
    call_command("reencrypt_sso_secrets")
    call_command("reencrypt_sso_secrets")

    assert SsoProvider.objects.get().client_secret == CLIENT_SECRET


def test_a_wrong_old_key_changes_nothing(changed_key, organisation, monkeypatch):
    monkeypatch.setenv("OLD_SECRET_KEY", "mistyped")
    ciphertext = read_stored_secret()

    with pytest.raises(CommandError, match=organisation.name):
        call_command("reencrypt_sso_secrets")

    assert read_stored_secret() == ciphertext


def test_the_migration_encrypts_an_existing_secret(provider):
    # PostgreSQL alters no table that has deferred constraint checks pending.
    connection.cursor().execute("SET CONSTRAINTS ALL IMMEDIATE")
    migrate_to(PLAINTEXT_MIGRATION)
    assert read_stored_secret() == CLIENT_SECRET

    migrate_to()

    assert read_stored_secret() != CLIENT_SECRET
    assert SsoProvider.objects.get().client_secret == CLIENT_SECRET
