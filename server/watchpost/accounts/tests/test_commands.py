import pytest
from django.core.management import CommandError, call_command

from watchpost.accounts.models import Organisation, SsoIdentity, SsoProvider
from watchpost.accounts.tests.sign_in_flow import exchange_code, get_redirect_query, submit_password

ISSUER = "https://login.example.com/tenant"


def create_organisation(name="Harbour Guard", email="ada@example.com"):
    call_command("create_organisation", name=name, admin_name="Ada Obi", admin_email=email)


def configure_sso(organisation_name, issuer=ISSUER):
    call_command("configure_sso", organisation=organisation_name, issuer=issuer, client_id="app")


@pytest.fixture
def publish_discovery(http_mock, monkeypatch):
    monkeypatch.setenv("SSO_CLIENT_SECRET", "client-secret")

    def publish(**overrides):
        document = {
            "issuer": ISSUER,
            "authorization_endpoint": f"{ISSUER}/authorize",
            "token_endpoint": f"{ISSUER}/token",
            "userinfo_endpoint": f"{ISSUER}/userinfo",
            "jwks_uri": f"{ISSUER}/jwks",
        }
        http_mock.get(f"{ISSUER}/.well-known/openid-configuration", json=document | overrides)

    return publish


def test_the_first_admin_signs_in_with_the_printed_password(db, capsys):
    create_organisation()
    password = capsys.readouterr().out.split()[-1]

    response = submit_password(Organisation.objects.get(), "ada@example.com", password)

    me = exchange_code(get_redirect_query(response)["code"]).json()["user"]
    assert (me["role"], me["mustChangePassword"]) == ("admin", True)


def test_refuses_a_duplicate_name(db):
    create_organisation()

    with pytest.raises(CommandError, match="already exists"):
        create_organisation(name="HARBOUR GUARD")


def test_an_invalid_email_creates_nothing(db):
    with pytest.raises(CommandError, match="email"):
        create_organisation(email="ada")

    assert not Organisation.objects.exists()


def test_stores_the_discovered_provider(organisation, publish_discovery):
    publish_discovery(token_endpoint_auth_methods_supported=["client_secret_post"])

    configure_sso(organisation.name)

    provider = SsoProvider.objects.get(organisation=organisation)
    assert provider.token_url == f"{ISSUER}/token"
    assert provider.client_secret == "client-secret"
    assert provider.token_auth_method == "client_secret_post"


@pytest.mark.parametrize(("issuer", "expected_count"), [(ISSUER, 1), ("https://old.example", 0)])
def test_keeps_only_the_links_of_the_configured_issuer(
    organisation, user, publish_discovery, issuer, expected_count
):
    publish_discovery()
    configure_sso(organisation.name)
    SsoIdentity.objects.create(organisation=organisation, user=user, issuer=issuer, subject="1")

    configure_sso(organisation.name)

    assert SsoIdentity.objects.count() == expected_count


@pytest.mark.parametrize(
    "overrides",
    [{"issuer": "https://other.example.com"}, {"token_endpoint": "http://example.com/token"}],
)
def test_refuses_an_invalid_discovery_document(organisation, publish_discovery, overrides):
    publish_discovery(**overrides)

    with pytest.raises(CommandError, match="Discovery failed"):
        configure_sso(organisation.name)


def test_refuses_an_http_issuer(organisation, publish_discovery):
    with pytest.raises(CommandError, match="https://"):
        configure_sso(organisation.name, issuer="http://login.example.com")


def test_refuses_an_unknown_organisation(db, publish_discovery):
    with pytest.raises(CommandError, match="No organisation is named 'Nobody'"):
        configure_sso("Nobody")
