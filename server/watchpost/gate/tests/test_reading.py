from datetime import datetime

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.clients import create_client
from watchpost.gate.tests.helpers import get_history, get_past_time, list_plates, post_event

ON_SITE_PATH = "/vehicles/on-site"
READ_PATHS = ["/vehicles", "/vehicles?search=123", ON_SITE_PATH, "/gate-events?plate=AB123CD"]


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        client.get(path)
    return len(queries)


def test_history_orders_a_late_event_by_its_device_time(officer):
    for note, hours in [("newest", 1), ("oldest", 3), ("middle", 2)]:
        post_event(officer, note=note, at=get_past_time(hours=hours))

    assert [event["note"] for event in get_history(officer)] == ["newest", "middle", "oldest"]


def test_history_pages_through_events_with_one_time(officer):
    at = get_past_time(hours=1)
    event_ids = [post_event(officer, at=at).json()["id"] for _ in range(3)]
    client, query = create_client(officer), {"plate": "ab 123 cd", "limit": 2}

    first_page = client.get("/gate-events", query).json()
    last_page = client.get("/gate-events", {**query, "cursor": first_page["nextCursor"]}).json()

    assert [row["id"] for row in first_page["results"] + last_page["results"]] == event_ids[::-1]


def test_history_of_an_unknown_plate_is_empty(officer):
    assert get_history(officer) == []


def test_on_site_lists_vehicles_whose_newest_event_is_an_entry(officer):
    post_event(officer, plate="LEFT1")
    post_event(officer, plate="LEFT1", direction="exit")
    post_event(officer, plate="INSIDE1")
    post_event(officer, plate="INSIDE2")

    assert list_plates(officer, ON_SITE_PATH) == ["INSIDE2", "INSIDE1"]


def test_a_late_entry_does_not_undo_a_newer_exit(officer):
    entry_time = get_past_time(hours=2)
    post_event(officer, direction="exit", at=get_past_time(hours=1))
    post_event(officer, at=entry_time)

    [vehicle] = create_client(officer).get("/vehicles").json()["results"]
    assert not vehicle["isInside"]
    assert datetime.fromisoformat(vehicle["firstSeen"]) == entry_time


def test_an_entry_at_another_site_moves_the_vehicle(officer, other_site):
    post_event(officer)
    post_event(officer, siteId=other_site.id)

    [vehicle] = create_client(officer).get(ON_SITE_PATH).json()["results"]
    assert vehicle["lastSiteName"] == other_site.name


def test_on_site_is_dated_after_the_events_that_it_includes(officer):
    received_at = post_event(officer).json()["receivedAt"]

    as_of = create_client(officer).get(ON_SITE_PATH).json()["asOf"]

    assert datetime.fromisoformat(as_of) > datetime.fromisoformat(received_at)


@pytest.mark.parametrize(
    ("search", "expected_plates"),
    [
        ("x", ["KJA480XA"]),
        ("48", ["KJA480XA"]),
        ("ja\u201348 0", ["KJA480XA"]),
        ("48O", ["KJA480XA"]),
        ("kja-480 xa", ["KJA480XA"]),
        ("go\u0308 ab", ["GÖAB123"]),
        ("goab", ["GÖAB123"]),
        ("a", ["GÖAB123", "KJA480XA"]),
        ("KJA481", []),
        ("%", []),
    ],
)
def test_search_matches_part_of_a_plate(officer, search, expected_plates):
    post_event(officer, plate="KJA480XA")
    post_event(officer, plate="GÖAB123")

    assert list_plates(officer, search=search) == expected_plates


def test_search_needs_the_characters_to_be_consecutive(officer):
    post_event(officer, plate="BCDEXABCD")

    assert list_plates(officer, search="ABCDE") == []


@pytest.mark.parametrize(
    "path",
    [
        "/gate-events",
        "/gate-events?plate=A1",
        "/vehicles?search=%00",
        "/vehicles?search=" + "A" * 41,
        "/vehicles/on-site?cursor=cD1ub3Q=",
    ],
)
def test_refuses_a_bad_query(officer, path):
    assert create_client(officer).get(path).status_code == 400


@pytest.mark.parametrize("path", READ_PATHS)
@pytest.mark.parametrize("role", ["staff", "admin"])
def test_only_responders_read_the_log(request, role, path):
    assert create_client(request.getfixturevalue(role)).get(path).status_code == 403


@pytest.mark.parametrize("path", READ_PATHS)
def test_another_organisation_sees_nothing(officer, other_organisation_user, path):
    post_event(officer)

    assert create_client(other_organisation_user).get(path).json()["results"] == []


@pytest.mark.parametrize("path", READ_PATHS)
def test_the_query_count_is_constant(officer, path):
    client = create_client(officer)
    post_event(officer)
    initial_query_count = count_queries(client, path)
    for index in range(3):
        post_event(officer)
        post_event(officer, plate=f"XY123{index}")

    assert count_queries(client, path) == initial_query_count


def test_my_activity_lists_only_my_events(officer, supervisor, site):
    post_event(officer)
    post_event(supervisor, plate="XY987ZW")

    [entry] = create_client(officer).get("/activity").json()["results"]
    assert (entry["title"], entry["detail"]) == ("AB123CD", f"Entry at {site.name}")
