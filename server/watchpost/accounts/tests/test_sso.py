import pytest
from django.utils import timezone

from testing.factories import OrganisationFactory, UserFactory
from watchpost.accounts.models import User
from watchpost.accounts.tests.fake_provider import FakeProvider
from watchpost.accounts.tests.sign_in_flow import exchange_code, start_sign_in

VERIFIED_EMAIL = {"email": "ada@example.com", "email_verified": True}


@pytest.fixture
def provider(http_mock, organisation):
    return FakeProvider(http_mock).attach_to(organisation)


@pytest.fixture
def other_organisation(db):
    return OrganisationFactory()


def get_signed_in_user(query):
    return exchange_code(query["code"]).json()["user"]


@pytest.mark.parametrize("claim", ["email_verified", "xms_edov"])
def test_links_an_account_by_verified_email(provider, organisation, user, claim):
    query = provider.sign_in(organisation, email="ADA@example.com", **{claim: True})

    assert get_signed_in_user(query)["id"] == str(user.id)


def test_reads_the_verified_email_from_userinfo(provider, organisation, user):
    query = provider.sign_in(organisation, userinfo=VERIFIED_EMAIL)

    assert get_signed_in_user(query)["id"] == str(user.id)


@pytest.mark.parametrize(
    "claims",
    [
        {},
        {"email_verified": False},
        {"email_verified": "false"},
        {"xms_edov": False},
        {"email_verified": False, "xms_edov": True},
    ],
)
def test_refuses_an_unverified_email(provider, organisation, user, claims):
    query = provider.sign_in(organisation, email=user.email, **claims)

    assert "hasn't verified your email" in query["error"]


def test_verification_of_one_email_does_not_cover_another(provider, organisation, user):
    query = provider.sign_in(
        organisation, email="eve@example.com", xms_edov=True, userinfo={"email": user.email}
    )

    assert "code" not in query


def test_never_creates_an_account(provider, organisation):
    query = provider.sign_in(organisation, **VERIFIED_EMAIL)

    assert "don't have a Watchpost account" in query["error"]
    assert not User.objects.exists()


def test_finds_a_linked_account_by_subject(provider, organisation, user):
    provider.sign_in(organisation, **VERIFIED_EMAIL)

    query = provider.sign_in(organisation, email="renamed@example.com")

    assert get_signed_in_user(query)["id"] == str(user.id)


def test_refuses_a_second_subject_for_a_linked_account(provider, organisation, user):
    provider.sign_in(organisation, **VERIFIED_EMAIL)

    query = provider.sign_in(organisation, sub="subject-2", **VERIFIED_EMAIL)

    assert "linked to a different sign-in" in query["error"]


def test_refuses_a_deactivated_account(provider, organisation, user):
    provider.sign_in(organisation, **VERIFIED_EMAIL)
    User.objects.update(is_active=False)

    assert "deactivated" in provider.sign_in(organisation, **VERIFIED_EMAIL)["error"]


def test_links_the_account_that_replaced_an_archived_one(provider, organisation, user):
    provider.sign_in(organisation, **VERIFIED_EMAIL)
    User.objects.update(is_active=False, archived_at=timezone.now())
    new_user = UserFactory(organisation=organisation, email=user.email)

    query = provider.sign_in(organisation, **VERIFIED_EMAIL)

    assert get_signed_in_user(query)["id"] == str(new_user.id)


def test_neither_issuer_signs_in_the_other_organisations_users(
    http_mock, provider, organisation, user, other_organisation
):
    other_provider = FakeProvider(http_mock).attach_to(other_organisation)
    other_user = UserFactory(organisation=other_organisation)

    queries = [
        provider.sign_in(organisation, email=other_user.email, email_verified=True),
        other_provider.sign_in(other_organisation, email=user.email, email_verified=True),
    ]

    assert all("don't have a Watchpost account" in query["error"] for query in queries)


def test_refuses_an_id_token_of_another_organisations_issuer(
    http_mock, provider, organisation, user, other_organisation
):
    other_provider = FakeProvider(http_mock).attach_to(other_organisation)

    query = provider.sign_in(organisation, signer=other_provider, **VERIFIED_EMAIL)

    assert "didn't complete the sign-in" in query["error"]


def test_the_same_subject_at_two_issuers_is_two_people(
    http_mock, provider, organisation, user, other_organisation
):
    other_provider = FakeProvider(http_mock).attach_to(other_organisation)
    other_user = UserFactory(organisation=other_organisation, email=user.email)
    provider.sign_in(organisation, **VERIFIED_EMAIL)

    me = get_signed_in_user(other_provider.sign_in(other_organisation, **VERIFIED_EMAIL))

    assert (me["id"], me["orgIds"]) == (str(other_user.id), [str(other_organisation.id)])


def test_lists_every_organisation_of_one_identity(provider, organisation, user, other_organisation):
    provider.attach_to(other_organisation)
    UserFactory(organisation=other_organisation, email=user.email)
    provider.sign_in(other_organisation, **VERIFIED_EMAIL)

    me = get_signed_in_user(provider.sign_in(organisation, **VERIFIED_EMAIL))

    assert me["orgIds"] == [str(organisation.id), str(other_organisation.id)]


def test_asks_the_provider_for_credentials_every_time(provider, organisation):
    provider.sign_in(organisation)

    assert provider.authorization_query["prompt"] == "login"


def test_refuses_a_callback_with_another_state(provider, organisation, user):
    query = provider.sign_in(organisation, callback_query={"state": "other"}, **VERIFIED_EMAIL)

    assert "didn't complete the sign-in" in query["error"]


def test_reports_a_cancelled_sign_in(provider, organisation):
    query = provider.sign_in(organisation, callback_query={"error": "access_denied"})

    assert query == {"error": "Sign-in was cancelled."}


def test_reports_an_unreachable_provider(http_mock, provider, organisation, user):
    http_mock.reset()

    assert "didn't complete" in provider.sign_in(organisation, **VERIFIED_EMAIL)["error"]


def test_refuses_to_start_without_a_provider(organisation):
    response = start_sign_in(organisation, "sso")

    assert response.status_code == 400
    assert "no single sign-on" in response.json()["message"]


def test_a_callback_without_an_attempt_shows_the_expired_page(client, db):
    assert client.get("/auth/sso/callback", {"code": "a", "state": "b"}).status_code == 410
