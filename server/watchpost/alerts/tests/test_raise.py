import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from testing.clients import create_access_token, create_client, create_token_client
from testing.concurrency import run_concurrently
from testing.factories import ShiftFactory, UserFactory
from watchpost.accounts.models import User
from watchpost.accounts.tokens import issue_alert_token
from watchpost.alerts.models import Alert
from watchpost.alerts.tests.helpers import (
    build_position,
    get_detail,
    get_sequences,
    post_action,
    post_alert,
    raise_alert,
)
from watchpost.core.roles import Role


def test_response_holds_only_the_receipt(staff):
    receipt = post_alert(create_client(staff)).json()

    assert receipt.keys() == {"id", "status", "receivedAt"}
    assert receipt["status"] == "open"


def test_device_time_is_kept(staff):
    alert_id = raise_alert(staff, createdAt="2020-01-01T10:00:00Z")

    assert get_detail(staff, alert_id)["createdAt"] == "2020-01-01T10:00:00Z"


def test_repeat_returns_the_same_receipt(staff):
    client = create_client(staff)
    receipt = post_alert(client).json()

    response = post_alert(client, id=receipt["id"])

    assert (response.status_code, response.json()) == (200, receipt)


@pytest.mark.parametrize("user_name", ["officer", "other_organisation_user"])
def test_another_users_id_is_refused(request, panic_id, user_name):
    response = post_alert(create_client(request.getfixturevalue(user_name)), id=panic_id)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["id"])


def test_concurrent_posts_of_one_id_store_one_alert(transactional_db, staff, on_shift_officer):
    alert_id, token = str(uuid.uuid4()), create_access_token(staff)

    def post_once():
        return post_alert(create_token_client(token), id=alert_id).status_code

    status_codes = sorted(run_concurrently([post_once] * 20))

    assert status_codes == [200] * 19 + [201]
    assert Alert.objects.get().timeline.count() == 1
    assert get_sequences(alert_id) == {on_shift_officer: 1}


@pytest.mark.parametrize("fields", [{"id": "7"}, {"id": None}, {"type": "fire"}])
def test_invalid_id_or_type_is_refused(staff, fields):
    response = post_alert(create_client(staff), lat="north", **fields)

    assert (response.status_code, response.json()["fieldErrors"].keys()) == (400, fields.keys())


@pytest.mark.parametrize("name", ["siteId", "createdAt", "lat", "lng", "accuracyM", "locatedAt"])
@pytest.mark.parametrize(
    "value",
    [None, "", "NaN", "\x00", [], -1e300, 10**400, "0001-01-01T00:00+12"],
    ids=lambda value: repr(value)[:12],
)
def test_no_other_field_can_refuse_an_alert(staff, name, value):
    assert post_alert(create_client(staff), **build_position(**{name: value})).status_code == 201


def test_invalid_coordinate_drops_the_position(staff):
    alert = get_detail(staff, raise_alert(staff, **build_position(lat=91)))

    assert [alert[name] for name in ("lat", "lng", "accuracyM", "locatedAt")] == [None] * 4


def test_requested_site_is_used(staff, other_site):
    alert_id = raise_alert(staff, siteId=other_site.id)

    assert get_detail(staff, alert_id)["siteId"] == str(other_site.id)


def test_another_organisations_site_falls_back_to_the_current_site(staff, other_organisation_user):
    alert_id = raise_alert(staff, siteId=other_organisation_user.current_site_id)

    assert get_detail(staff, alert_id)["siteId"] == str(staff.current_site_id)


def test_user_without_a_site_reaches_the_supervisors(organisation, supervisor):
    alert_id = raise_alert(UserFactory(organisation=organisation))

    assert get_sequences(alert_id) == {supervisor: 1}


def test_alert_token_raises_and_follows_up(staff):
    client = create_token_client(issue_alert_token(staff))

    alert_id = post_alert(client).json()["id"]

    assert client.post(f"/alerts/{alert_id}/location", build_position()).status_code == 204
    assert client.post(f"/alerts/{alert_id}/mark-safe").status_code == 204


def test_alert_token_allows_nothing_else(panic_id, officer):
    client = create_token_client(issue_alert_token(officer))

    responses = [
        client.get("/alerts"),
        client.get("/alerts/live"),
        client.get(f"/alerts/{panic_id}"),
        client.post(f"/alerts/{panic_id}/acknowledge"),
    ]

    assert {response.status_code for response in responses} == {401}


def test_initial_password_allows_only_the_users_own_alerts(panic_id, supervisor):
    User.objects.filter(id=supervisor.id).update(must_change_password=True)

    own_id = raise_alert(supervisor)

    live_state = create_client(supervisor).get("/alerts/live").json()
    assert [item["alert"]["id"] for item in live_state["alerts"]] == [own_id]


def test_recipients_are_the_sites_on_shift_responders(
    staff, on_shift_officer, supervisor, site, other_site
):
    on_shift_supervisor = ShiftFactory(user=UserFactory(current_site=site, role=Role.SUPERVISOR))
    ShiftFactory(user=UserFactory(current_site=other_site, role=Role.OFFICER))
    ShiftFactory(user=UserFactory(current_site=site, role=Role.OFFICER, is_active=False))
    ShiftFactory(user=UserFactory(current_site=site, role=Role.OFFICER), ended_at=timezone.now())

    assert get_sequences(raise_alert(staff)).keys() == {on_shift_officer, on_shift_supervisor.user}


def test_only_officer_on_shift_reaches_the_supervisors(
    on_shift_officer, supervisor, admin, other_organisation_user
):
    assert get_sequences(raise_alert(on_shift_officer)).keys() == {supervisor}


def test_only_supervisor_reaches_the_admins(supervisor, admin):
    ShiftFactory(user=supervisor)

    assert get_sequences(raise_alert(supervisor)).keys() == {admin}


def test_alert_is_stored_when_nobody_can_be_reached(admin):
    assert get_detail(admin, raise_alert(admin))["recipientCount"] == 0


def test_starting_a_shift_makes_a_recipient_of_active_alerts(panic_id, staff, officer, supervisor):
    closed_id = raise_alert(staff)
    post_action(staff, closed_id, "mark-safe")

    create_client(supervisor).post("/shifts", {"siteId": supervisor.current_site_id})

    assert get_sequences(panic_id) == {officer: 1, supervisor: 1}
    assert supervisor not in get_sequences(closed_id)


def test_starting_a_shift_does_not_notify_a_recipient_again(staff, supervisor):
    alert_id = raise_alert(staff)

    create_client(supervisor).post("/shifts", {"siteId": supervisor.current_site_id})

    assert get_sequences(alert_id) == {supervisor: 1}


def post_location(user, alert_id, *, lat, offset_s=0):
    located_at = (timezone.now() + timedelta(seconds=offset_s)).isoformat()
    body = build_position(lat=lat, locatedAt=located_at)
    return create_client(user).post(f"/alerts/{alert_id}/location", body)


def test_older_fix_does_not_replace_a_newer_one(panic_id, staff):
    post_location(staff, panic_id, lat=1)

    post_location(staff, panic_id, lat=2, offset_s=-60)

    assert get_detail(staff, panic_id)["lat"] == 1


def test_future_fix_does_not_block_later_ones(panic_id, staff):
    post_location(staff, panic_id, lat=1, offset_s=3600)

    post_location(staff, panic_id, lat=2)

    assert get_detail(staff, panic_id)["lat"] == 2


def test_only_the_raiser_sends_a_location(panic_id, officer):
    assert post_location(officer, panic_id, lat=1).status_code == 403
