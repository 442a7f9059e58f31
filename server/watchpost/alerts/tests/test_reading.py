from datetime import timedelta

import pytest
from django.utils import timezone

from testing.clients import create_client
from testing.factories import ShiftFactory, UserFactory
from watchpost.alerts.tests.helpers import (
    build_position,
    confirm_delivery,
    get_detail,
    get_live_state,
    post_action,
    post_alert,
    raise_alert,
)
from watchpost.core.roles import Role
from watchpost.shifts.models import LivePosition


def list_alert_ids(user, **query):
    return [alert["id"] for alert in create_client(user).get("/alerts", query).json()["results"]]


def create_officer(site, name, *, lat=None, age_s=0):
    shift = ShiftFactory(user=UserFactory(current_site=site, role=Role.OFFICER, name=name))
    if lat is not None:
        at = timezone.now() - timedelta(seconds=age_s)
        LivePosition.objects.create(shift=shift, lat=lat, lng=0, accuracy_m=5, at=at)
    return shift.user


def raise_alert_at_origin(user):
    return raise_alert(user, **build_position(lat=0, lng=0))


@pytest.mark.parametrize(
    ("role", "is_at_site", "is_visible"),
    [
        (Role.SUPERVISOR, False, True),
        (Role.OFFICER, True, True),
        (Role.OFFICER, False, False),
        (Role.STAFF, True, False),
        (Role.ADMIN, True, False),
    ],
)
def test_visibility_by_role(panic_id, site, other_site, role, is_at_site, is_visible):
    user = UserFactory(current_site=site if is_at_site else other_site, role=role)

    assert list_alert_ids(user) == ([panic_id] if is_visible else [])


def test_another_organisation_sees_nothing(panic_id, other_organisation_user):
    assert list_alert_ids(other_organisation_user) == []
    assert get_detail(other_organisation_user, panic_id)["code"] == "not_found"


def test_recipient_sees_the_alert_after_changing_site(panic_id, officer, other_site):
    officer.current_site = other_site
    officer.save()

    assert list_alert_ids(officer) == [panic_id]


def test_list_separates_active_from_closed(panic_id, staff):
    closed_id = raise_alert(staff)
    post_action(staff, closed_id, "mark-safe")

    assert list_alert_ids(staff, state="active") == [panic_id]
    assert list_alert_ids(staff, state="closed") == [closed_id]


def test_list_filters_by_site(panic_id, staff, supervisor, other_site):
    other_id = raise_alert(staff, siteId=other_site.id)

    assert list_alert_ids(supervisor, siteId=other_site.id) == [other_id]


def test_list_pages_by_time_of_receipt(panic_id, staff):
    late_id = raise_alert(staff, createdAt="2020-01-01T00:00:00Z")

    page = create_client(staff).get("/alerts", {"limit": 1}).json()

    assert page["results"][0]["id"] == late_id
    assert list_alert_ids(staff, cursor=page["nextCursor"]) == [panic_id]


def test_live_state_gives_a_sequence_to_recipients_only(panic_id, staff, officer, supervisor):
    users = (officer, staff, supervisor)

    assert [get_live_state(user)["alerts"][0]["sequence"] for user in users] == [1, None, None]


def test_panic_is_in_my_activity(panic_id, staff):
    [entry] = create_client(staff).get("/activity").json()["results"]

    assert (entry["id"], entry["kind"]) == (panic_id, "panic")


def test_responders_are_ranked_by_fresh_distance(staff, supervisor, site):
    create_officer(site, "Far", lat=0.01)
    create_officer(site, "Near", lat=0.001)
    create_officer(site, "Stale", lat=0, age_s=300)
    create_officer(site, "Unshared")

    responders = get_detail(supervisor, raise_alert_at_origin(staff))["responders"]

    assert [(responder["name"], responder["distanceM"]) for responder in responders] == [
        ("Near", 111),
        ("Far", 1112),
        ("Stale", None),
        ("Unshared", None),
    ]


def test_only_supervisors_get_coordinates(staff, supervisor, site):
    officer = create_officer(site, "Near", lat=0.001)
    alert_id = raise_alert_at_origin(staff)
    post_action(officer, alert_id, "acknowledge")

    details = [get_detail(user, alert_id) for user in (supervisor, officer, staff)]

    assert [detail["responders"][0]["lat"] for detail in details] == [0.001, None, None]


def test_raiser_sees_only_those_who_acknowledged(staff, site):
    officer = create_officer(site, "Responding", lat=0.01)
    create_officer(site, "Near", lat=0.001)
    alert_id = raise_alert_at_origin(staff)
    post_action(officer, alert_id, "acknowledge")

    [responder] = get_detail(staff, alert_id)["responders"]

    assert (responder["phone"], responder["distanceM"]) == (officer.phone, 1112)


def test_raiser_gets_no_distance_once_safe(staff, site):
    officer = create_officer(site, "Responding", lat=0.01)
    alert_id = raise_alert_at_origin(staff)
    post_action(officer, alert_id, "acknowledge")

    post_action(staff, alert_id, "mark-safe")

    assert get_detail(staff, alert_id)["responders"][0]["distanceM"] is None


def test_detail_shows_each_recipients_delivery_state(staff, supervisor, site):
    officers = [create_officer(site, name) for name in "ABC"]
    alert_id = raise_alert(staff)
    confirm_delivery(officers[1], alert_id)
    post_action(officers[2], alert_id, "acknowledge")

    detail = get_detail(supervisor, alert_id)

    states = [responder["deliveryState"] for responder in detail["responders"]]
    assert states == ["pending", "delivered", "acknowledged"]
    assert (detail["recipientCount"], detail["deliveredCount"]) == (3, 2)


@pytest.mark.parametrize("record_count", [1, 5])
@pytest.mark.parametrize(
    ("path", "query_count"), [("/alerts", 3), ("/alerts/live", 5), ("/alerts/{id}", 8)]
)
def test_reads_take_a_constant_number_of_queries(
    staff, supervisor, site, record_count, path, query_count, django_assert_num_queries
):
    officers = [create_officer(site, "Officer", lat=0) for _ in range(record_count)]
    alert_ids = [raise_alert_at_origin(staff) for _ in range(record_count)]
    for officer in officers:
        post_action(officer, alert_ids[0], "acknowledge")
    client = create_client(supervisor)

    with django_assert_num_queries(query_count):
        assert client.get(path.format(id=alert_ids[0])).status_code == 200


@pytest.mark.parametrize("recipient_count", [1, 20])
def test_raise_takes_a_constant_number_of_queries(
    staff, site, recipient_count, django_assert_num_queries
):
    for _ in range(recipient_count):
        create_officer(site, "Officer")
    client = create_client(staff)

    with django_assert_num_queries(7):
        post_alert(client, siteId=site.id)
