import pytest

from testing.clients import create_client
from testing.factories import ShiftFactory
from watchpost.core.search import MIN_FREQUENT_MATCH_COUNT
from watchpost.incidents.tests.factories import IncidentFactory, NoteFactory, WitnessFactory
from watchpost.incidents.tests.helpers import list_ids, post_media


def list_assignee_names(user, incident, **query):
    response = create_client(user).get(f"/incidents/{incident.id}/assignees", query)
    return [assignee["name"] for assignee in response.json()["results"]]


def test_mine_lists_only_own_reports(incident, officer):
    own_report = IncidentFactory(reporter=officer)

    assert list_ids(officer, scope="mine") == [own_report.id]


def test_assigned_lists_only_own_assignments(incident, officer):
    IncidentFactory(reporter=officer)

    assert list_ids(officer, scope="assigned") == [incident.id]


def test_all_lists_the_organisation_newest_first(
    incident, admin, supervisor, other_organisation_user
):
    newer_incident = IncidentFactory(reporter=admin)
    IncidentFactory(reporter=other_organisation_user)

    assert list_ids(supervisor, scope="all") == [newer_incident.id, incident.id]


@pytest.mark.parametrize("role", ["staff", "officer", "admin"])
def test_all_is_for_supervisors(request, role):
    client = create_client(request.getfixturevalue(role))

    assert client.get("/incidents?scope=all").status_code == 403


@pytest.mark.parametrize(
    ("query", "fields"),
    [
        ({"status": "escalated"}, {"status": "escalated"}),
        ({"status": "active"}, {"status": "escalated"}),
        ({"severity": "critical"}, {"severity": "critical"}),
    ],
)
def test_filter_keeps_the_matching_incident(staff, query, fields):
    IncidentFactory(reporter=staff, status="closed")
    match = IncidentFactory(reporter=staff, **fields)

    assert list_ids(staff, **query) == [match.id]


def test_site_filter(incident, staff, other_site):
    match = IncidentFactory(reporter=staff, site=other_site)

    assert list_ids(staff, siteId=other_site.id) == [match.id]


@pytest.mark.parametrize(
    ("search", "is_match"),
    [
        ("FORKLIFT", True),
        ("fork", True),
        ("gate fork", True),
        ("kja-480", True),
        ("480", True),
        ("Adébáyọ̀", True),
        ("injury", True),
        ("driver's", True),
        ("fork ladder", False),
        ("lift", False),
        ("':* | !(\\", False),
        ("🙂", False),
    ],
)
def test_search_matches_the_starts_of_words(incident, staff, search, is_match):
    description = "Forklift KJA-480 hit the gate. The driver's name is Adébáyọ̀."
    match = IncidentFactory(reporter=staff, category="injury", description=description)

    assert list_ids(staff, search=search) == ([match.id] if is_match else [])


def test_search_finds_only_visible_incidents(incident, second_officer):
    assert list_ids(second_officer, search="pallet") == []


@pytest.mark.parametrize(
    ("search", "incident_count"), [("", 4), ("pallet", 4), ("pallet", MIN_FREQUENT_MATCH_COUNT - 1)]
)
def test_pages_cover_every_incident_once(staff, search, incident_count):
    incidents = IncidentFactory.create_batch(incident_count, reporter=staff)
    query = {"limit": incident_count - 1, "search": search}

    cursor = create_client(staff).get("/incidents", query).json()["nextCursor"]

    listed_ids = list_ids(staff, **query) + list_ids(staff, **query, cursor=cursor)
    assert listed_ids == [incident.id for incident in reversed(incidents)]


@pytest.mark.parametrize(
    "query",
    [
        {"scope": "theirs"},
        {"status": "lost"},
        {"siteId": "7"},
        {"search": "a\0"},
        {"search": "a" * 101},
        {"cursor": "nonsense"},
    ],
)
def test_invalid_query_is_refused(staff, query):
    assert create_client(staff).get("/incidents", query).status_code == 400


def test_list_shortens_the_description(staff):
    IncidentFactory(reporter=staff, description="word\n" * 500)

    [result] = create_client(staff).get("/incidents").json()["results"]

    assert result["excerpt"] == ("word " * 32)[:159] + "…"


def test_list_query_count_is_constant(staff, officer, django_assert_num_queries):
    for incident in IncidentFactory.create_batch(5, reporter=staff, assignee=officer):
        post_media(staff, incident.id)
    client = create_client(staff)

    with django_assert_num_queries(3):
        results = client.get("/incidents").json()["results"]

    assert [result["mediaCount"] for result in results] == [1] * 5


def test_detail_query_count_is_constant(incident, staff, officer, django_assert_num_queries):
    NoteFactory.create_batch(3, incident=incident)
    WitnessFactory.create_batch(3, incident=incident, confirmed_by=officer)
    for _ in range(3):
        incident.timeline.create(kind="assigned", actor=staff, assignee=officer)
        post_media(staff, incident.id)
    client = create_client(staff)

    with django_assert_num_queries(6):
        client.get(f"/incidents/{incident.id}")


def test_assignees_are_on_shift_first_and_staff_last(
    incident, staff, officer, supervisor, other_organisation_user
):
    ShiftFactory(user=supervisor)

    assert list_assignee_names(supervisor, incident) == [supervisor.name, officer.name, staff.name]


def test_assignees_are_searched_by_name(incident, officer, supervisor):
    officer.name = "Amaka Obi"
    officer.save()

    assert list_assignee_names(supervisor, incident, search="obi") == ["Amaka Obi"]


def test_only_a_supervisor_lists_assignees(incident, officer):
    assert create_client(officer).get(f"/incidents/{incident.id}/assignees").status_code == 403
