from functools import partial

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import ShiftFactory, UserFactory
from watchpost.accounts.models import AlertToken, SsoIdentity, User
from watchpost.administration.tests.helpers import (
    PASSWORD,
    USER_BODY,
    get_invalid_fields,
    get_result_ids,
)
from watchpost.realtime.connections import CloseCode

SSO_USER_BODY = {key: value for key, value in USER_BODY.items() if key != "initialPassword"}


def link_identity(user):
    SsoIdentity.objects.create(
        organisation=user.organisation, user=user, issuer="https://id.example.com", subject="1"
    )


def test_a_new_user_must_change_the_initial_password(api):
    user = User.objects.get(id=api.post("/admin/users", USER_BODY).json()["id"])

    assert user.check_password(PASSWORD)
    assert user.must_change_password


def test_a_new_user_starts_at_the_assigned_site(api, site):
    response = api.post("/admin/users", {**USER_BODY, "siteId": site.id})

    assert User.objects.get(id=response.json()["id"]).current_site == site


def test_a_single_sign_on_user_has_no_password(api, sso_provider):
    user = api.post("/admin/users", SSO_USER_BODY).json()

    assert (user["hasPassword"], user["mustChangePassword"]) == (False, False)


def test_a_password_is_required_without_single_sign_on(api):
    assert get_invalid_fields(api.post("/admin/users", SSO_USER_BODY)) == ["initialPassword"]


@pytest.mark.parametrize(
    ("name", "value"),
    [("initialPassword", "short1"), ("email", "ada"), ("name", "\u200b"), ("phone", "call me")],
)
def test_an_invalid_value_is_reported_under_its_field(api, name, value):
    assert get_invalid_fields(api.post("/admin/users", {**USER_BODY, name: value})) == [name]


def test_an_email_is_unique_in_any_letter_case(api, officer):
    response = api.post("/admin/users", {**USER_BODY, "email": officer.email.upper()})

    assert get_invalid_fields(response) == ["email"]


def test_a_deleted_users_email_can_be_used_again(api, officer):
    api.delete(f"/admin/users/{officer.id}")

    assert api.post("/admin/users", {**USER_BODY, "email": officer.email}).status_code == 201


def test_a_change_preserves_omitted_fields(api, site):
    user = UserFactory(current_site=site, assigned_site=site, is_active=False)

    body = api.patch(f"/admin/users/{user.id}", {"name": "New Name"}).json()

    assert (body["isActive"], body["phone"], body["siteName"]) == (False, user.phone, site.name)


def test_a_new_site_becomes_the_current_one(api, officer, other_site):
    api.patch(f"/admin/users/{officer.id}", {"siteId": other_site.id})

    assert create_client(officer).get("/me").json()["currentSiteId"] == str(other_site.id)


def test_a_new_site_does_not_move_someone_on_shift(api, officer, site, other_site):
    ShiftFactory(user=officer)

    api.patch(f"/admin/users/{officer.id}", {"siteId": other_site.id})

    assert create_client(officer).get("/me").json()["currentSiteId"] == str(site.id)


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("patch", "", {"isActive": False}),
        ("delete", "", None),
        ("post", "/reset-password", {"password": PASSWORD}),
        ("post", "/sign-out", None),
    ],
)
def test_access_is_revoked_at_once(method, suffix, body, sockets, api, officer):
    client, socket = create_client(officer), sockets.connect(officer)
    AlertToken.objects.create(digest="digest", user=officer)
    ShiftFactory(user=officer)

    getattr(api, method)(f"/admin/users/{officer.id}{suffix}", body)

    assert client.get("/me").status_code == 401
    assert socket.receive_close_code() == CloseCode.UNAUTHORISED
    assert not officer.alert_tokens.exists()
    assert not officer.shifts.open().exists()


def test_a_role_change_reaches_an_open_socket(sockets, api, officer):
    socket = sockets.connect(officer)

    api.patch(f"/admin/users/{officer.id}", {"role": "supervisor"})

    assert socket.receive_event("account:update")


def test_a_demotion_ends_the_shift(api, officer):
    ShiftFactory(user=officer)

    api.patch(f"/admin/users/{officer.id}", {"role": "staff"})

    assert not officer.shifts.open().exists()


def test_a_reset_password_must_be_changed(api, officer):
    api.post(f"/admin/users/{officer.id}/reset-password", {"password": PASSWORD})

    officer.refresh_from_db()
    assert officer.check_password(PASSWORD)
    assert officer.must_change_password


def test_an_admin_cannot_reset_their_own_password(api, admin):
    response = api.post(f"/admin/users/{admin.id}/reset-password", {"password": PASSWORD})

    assert response.status_code == 409


def test_a_new_email_unlinks_the_identity_and_its_sessions(api, officer):
    link_identity(officer)
    client = create_client(officer)

    api.patch(f"/admin/users/{officer.id}", {"email": "someone.else@example.com"})

    assert not SsoIdentity.objects.exists()
    assert client.get("/me").status_code == 401


def test_a_change_of_letter_case_keeps_the_identity(api, officer):
    link_identity(officer)

    api.patch(f"/admin/users/{officer.id}", {"email": officer.email.upper()})

    assert SsoIdentity.objects.exists()


@pytest.mark.parametrize("body", [{"role": "supervisor"}, {"isActive": False}])
def test_the_last_active_admin_cannot_be_demoted_or_deactivated(body, api, admin, site):
    UserFactory(current_site=site, role="admin", is_active=False)

    assert get_invalid_fields(api.patch(f"/admin/users/{admin.id}", body)) == list(body)


def test_the_last_admin_cannot_be_deleted(api, admin):
    assert api.delete(f"/admin/users/{admin.id}").status_code == 409


@pytest.mark.parametrize("is_self_demotion", [True, False])
def test_concurrent_demotions_leave_one_admin(is_self_demotion, transactional_db, site):
    admins = UserFactory.create_batch(2, current_site=site, role="admin")
    subjects = admins if is_self_demotion else admins[::-1]
    demotions = [
        partial(create_client(actor).patch, f"/admin/users/{subject.id}", {"role": "staff"})
        for actor, subject in zip(admins, subjects, strict=True)
    ]

    run_concurrently(demotions)

    assert User.objects.filter(role="admin").count() == 1


def test_search_matches_every_word_in_any_order(api, site):
    user = UserFactory(current_site=site, name="Amaka Obi")
    UserFactory(current_site=site, name="Amaka Eze")

    assert get_result_ids(api.get("/admin/users?search=obi+AMA")) == [str(user.id)]


def test_search_matches_either_apostrophe(api, site):
    user = UserFactory(current_site=site, name="Tunde O'Bello")

    assert get_result_ids(api.get("/admin/users", {"search": "O\u2019Bello"})) == [str(user.id)]


def test_only_active_responders_can_patrol(api, site, staff, officer):
    UserFactory(current_site=site, role="officer", is_active=False)

    assert get_result_ids(api.get("/admin/users?canPatrol=true")) == [str(officer.id)]


def test_pages_list_users_with_equal_names_once_each(api, site):
    users = UserFactory.create_batch(5, current_site=site, name="Ada Obi")
    query, user_ids = {"search": "Ada", "limit": 2, "cursor": ""}, []

    while query["cursor"] is not None:
        response = api.get("/admin/users", query)
        user_ids += get_result_ids(response)
        query["cursor"] = response.json()["nextCursor"]

    assert user_ids == sorted(str(user.id) for user in users)
