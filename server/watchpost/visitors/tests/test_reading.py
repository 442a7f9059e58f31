from datetime import timedelta

import pytest
from django.utils import timezone

from testing.clients import create_client
from watchpost.visitors.choices import VisitorStatus
from watchpost.visitors.tests.factories import VisitorFactory
from watchpost.visitors.tests.helpers import get_list, get_names


def get_time(hours):
    return timezone.now() + timedelta(hours=hours)


@pytest.fixture
def visitors(site, other_site):
    """One visitor per status, named after it, a no-show, and a visitor of another site."""
    VisitorFactory(site=site, name="no-show", status="approved", expected_at=get_time(-25))
    VisitorFactory(site=other_site, name="elsewhere")
    return {
        status: VisitorFactory(site=site, name=status, status=status)
        for status in VisitorStatus.values
    }


@pytest.mark.parametrize(
    ("view", "expected_names"),
    [
        ("pending", ["pending"]),
        ("approved", ["approved"]),
        ("on_site", ["checked_in"]),
        ("history", ["checked_out", "rejected", "no-show"]),
    ],
)
def test_each_view_lists_its_visitors(officer, site, visitors, view, expected_names):
    assert get_names(get_list(officer, site, view)) == expected_names


def test_counts_match_the_views(officer, site, visitors):
    counts = create_client(officer).get("/visitors/counts", {"siteId": site.id}).json()

    assert [counts["pendingCount"], counts["approvedCount"], counts["onSiteCount"]] == [1, 1, 1]


def test_pending_visitors_are_ordered_by_expected_time(officer, site):
    VisitorFactory(site=site, name="later", expected_at=get_time(3))
    VisitorFactory(site=site, name="overdue", expected_at=get_time(-3))

    assert get_names(get_list(officer, site, "pending")) == ["overdue", "later"]


def test_a_visitor_stays_on_site_until_checked_out(officer, site):
    VisitorFactory(site=site, name="Bola", status="checked_in", expected_at=get_time(-100))

    assert get_names(get_list(officer, site, "on_site")) == ["Bola"]


def test_a_no_show_can_still_be_checked_in(officer, site):
    VisitorFactory(site=site, status="approved", expected_at=get_time(-25))

    [visitor] = get_list(officer, site, "history").json()["results"]

    assert (visitor["isNoShow"], visitor["allowedActions"]) == (True, ["check_in"])


def test_pages_cover_visitors_with_one_expected_time(officer, site):
    visitors = VisitorFactory.create_batch(5, site=site, expected_at=get_time(1))

    first_page = get_list(officer, site, "pending", limit=3)
    second_page = get_list(officer, site, "pending", cursor=first_page.json()["nextCursor"])

    names = get_names(first_page) + get_names(second_page)
    assert sorted(names) == sorted(visitor.name for visitor in visitors)


@pytest.mark.parametrize(
    ("search", "is_match"),
    [("will", True), ("EZE bol", True), ("audit", True), ("Musa", False), ("' | !", False)],
)
def test_search_matches_word_prefixes(officer, site, search, is_match):
    VisitorFactory(site=site, name="Bola Ade-Williams", host="Ngozi Eze", purpose="Audit")

    assert bool(get_names(get_list(officer, site, "all", search=search))) == is_match


@pytest.mark.parametrize(
    "query", [{"search": "a\x00"}, {"search": "a" * 101}, {"cursor": "x"}, {"siteId": "x"}]
)
def test_an_invalid_query_is_a_400(officer, site, query):
    assert get_list(officer, site, "all", **query).status_code == 400


@pytest.mark.parametrize("role", ["staff", "admin"])
@pytest.mark.parametrize("path", ["/visitors", "/visitors/counts"])
def test_only_responders_read_a_sites_visitors(request, site, role, path):
    client = create_client(request.getfixturevalue(role))

    assert client.get(path, {"siteId": site.id, "view": "all"}).status_code == 403


def test_another_organisation_lists_nothing(other_organisation_user, site, visitors):
    assert get_names(get_list(other_organisation_user, site, "all")) == []


@pytest.mark.parametrize("role", ["staff", "admin", "other_organisation_user"])
def test_another_users_request_is_a_404(request, site, role):
    client = create_client(request.getfixturevalue(role))

    assert client.get(f"/visitors/{VisitorFactory(site=site).id}").status_code == 404


def test_a_requester_reads_their_request_without_actions(staff, site):
    visitor = VisitorFactory(site=site, requester=staff)

    assert create_client(staff).get(f"/visitors/{visitor.id}").json()["allowedActions"] == []


def test_own_requests_exclude_walk_ins_and_other_users(officer, site, visitors):
    VisitorFactory(site=site, name="requested", requester=officer)
    VisitorFactory(site=site, requester=officer, is_walk_in=True, status="checked_in")

    assert get_names(create_client(officer).get("/visitors/mine")) == ["requested"]


def test_a_list_takes_two_queries(officer, site, visitors, django_assert_max_num_queries):
    client = create_client(officer)

    with django_assert_max_num_queries(2):
        client.get("/visitors", {"siteId": site.id, "view": "all"})
