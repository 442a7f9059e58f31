import base64

import pytest
from django.utils import timezone

from testing.clients import create_client
from testing.factories import ShiftFactory


def create_shifts(user, count):
    return ShiftFactory.create_batch(count, user=user, ended_at=timezone.now())


def test_the_cursor_leads_through_every_record_in_order(supervisor):
    expected_ids = [str(shift.id) for shift in reversed(create_shifts(supervisor, 3))]
    client = create_client(supervisor)

    first_page = client.get("/examples", {"limit": 2}).json()
    last_page = client.get("/examples", {"limit": 2, "cursor": first_page["nextCursor"]}).json()

    assert [shift["id"] for shift in first_page["results"] + last_page["results"]] == expected_ids
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(("query", "expected_count"), [({}, 30), ({"limit": 1000}, 100)])
def test_limits_the_page_size(supervisor, query, expected_count):
    create_shifts(supervisor, 101)

    page = create_client(supervisor).get("/examples", query).json()

    assert len(page["results"]) == expected_count


@pytest.mark.parametrize("cursor", ["é", base64.b64encode(b"p=yesterday").decode()])
def test_refuses_an_invalid_cursor(supervisor, cursor):
    response = create_client(supervisor).get("/examples", {"cursor": cursor})

    assert list(response.json()["fieldErrors"]) == ["cursor"]
