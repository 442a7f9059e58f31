from testing.factories import OrganisationFactory
from watchpost.accounts.tests.fake_provider import FakeProvider
from watchpost.core.models import RateLimitCounter
from watchpost.core.throttling import ADDRESS_RATE_LIMIT


def test_searches_by_name_without_a_token(client, db):
    organisation = OrganisationFactory(name="Harbour Guard")
    OrganisationFactory(name="Savanna Mills")

    assert client.get("/organisations?search=GUARD").json() == {
        "results": [{"id": str(organisation.id), "name": "Harbour Guard", "hasSso": False}]
    }


def test_reports_single_sign_on(client, organisation, http_mock):
    FakeProvider(http_mock).attach_to(organisation)

    assert client.get("/organisations").json()["results"][0]["hasSso"] is True


def test_returns_the_first_fifty_in_constant_queries(client, db, django_assert_max_num_queries):
    OrganisationFactory.create_batch(51)

    with django_assert_max_num_queries(8):
        assert len(client.get("/organisations").json()["results"]) == 50


def test_refuses_nul_in_the_search(client, db):
    assert client.get("/organisations?search=a%00").status_code == 400


def test_throttles_an_address(client, db):
    client.get("/organisations")
    RateLimitCounter.objects.update(count=ADDRESS_RATE_LIMIT.max_count)

    assert client.get("/organisations").status_code == 429
