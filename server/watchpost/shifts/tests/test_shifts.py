from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from testing.clients import create_client
from testing.factories import ShiftFactory, SiteFactory, UserFactory
from watchpost.accounts.hooks import account_changed
from watchpost.accounts.tokens import create_session, issue_token_pair
from watchpost.shifts.models import Shift


def start_shift(user, site):
    return create_client(user).post("/shifts", {"siteId": site.id})


def sign_in_and_out(user):
    refresh_token = issue_token_pair(create_session(user)).refresh_token
    APIClient().post("/auth/sign-out", {"refreshToken": refresh_token})


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("staff", 403), ("officer", 200), ("supervisor", 200), ("admin", 403)],
)
def test_only_responders_start_shifts(site, role, expected_status):
    user = UserFactory(current_site=site, role=role)

    assert start_shift(user, site).status_code == expected_status


def test_other_roles_have_no_current_shift(staff):
    assert create_client(staff).get("/shifts/current").json() == {"shift": None}


def test_a_new_shift_is_current_and_does_not_share_location(officer, site):
    body = start_shift(officer, site).json()

    assert body["shift"]["shareLocation"] is False
    assert create_client(officer).get("/shifts/current").json() == body


def test_starting_sets_the_current_site(officer, other_site):
    start_shift(officer, other_site)

    assert create_client(officer).get("/me").json()["currentSiteId"] == str(other_site.id)


@pytest.mark.django_db(transaction=True)
def test_concurrent_starts_return_one_shift(officer, site):
    def start_in_thread(_):
        try:
            return start_shift(officer, site).json()["shift"]["id"]
        finally:
            connection.close()

    with ThreadPoolExecutor(5) as executor:
        shift_ids = set(executor.map(start_in_thread, range(5)))

    assert shift_ids == {str(Shift.objects.get().id)}


def test_refuses_a_second_shift_at_another_site(officer, site, other_site):
    start_shift(officer, site)

    response = start_shift(officer, other_site)

    assert response.status_code == 409
    assert site.name in response.json()["message"]


def test_refuses_a_site_change_while_on_shift(officer, other_site):
    ShiftFactory(user=officer)

    assert create_client(officer).patch("/me", {"currentSiteId": other_site.id}).status_code == 409


def test_refuses_another_organisations_site(officer):
    assert list(start_shift(officer, SiteFactory()).json()["fieldErrors"]) == ["siteId"]


def test_ending_is_idempotent(officer):
    ShiftFactory(user=officer)
    client = create_client(officer)

    assert [client.post("/shifts/current/end").json() for _ in range(2)] == [{"shift": None}] * 2
    assert not Shift.objects.open().exists()


def test_signing_out_of_the_last_session_ends_the_shift(officer):
    ShiftFactory(user=officer)

    sign_in_and_out(officer)

    assert not Shift.objects.open().exists()


def test_signing_out_of_one_of_two_sessions_keeps_the_shift(officer):
    ShiftFactory(user=officer)
    create_session(officer)

    sign_in_and_out(officer)

    assert Shift.objects.open().exists()


def test_a_session_unused_during_the_shift_does_not_keep_it_open(officer, time_machine):
    create_session(officer)
    time_machine.move_to(timezone.now() + timedelta(hours=1))
    ShiftFactory(user=officer)

    sign_in_and_out(officer)

    assert not Shift.objects.open().exists()


@pytest.mark.parametrize(("field_name", "value"), [("role", "staff"), ("is_active", False)])
def test_demotion_or_deactivation_ends_the_shift(officer, field_name, value):
    ShiftFactory(user=officer)
    setattr(officer, field_name, value)
    officer.save()

    account_changed.run(officer)

    assert not Shift.objects.open().exists()
