from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from testing.clients import create_token_client
from watchpost.accounts.authentication import authenticate_access_token
from watchpost.accounts.models import DeviceSession, SignInAttempt, User
from watchpost.accounts.sessions import revoke_all_access
from watchpost.accounts.tasks import purge_expired_sign_ins
from watchpost.accounts.tests.sign_in_flow import exchange_code, get_code, sign_in


@pytest.fixture
def tokens(user):
    return sign_in(user)


def refresh_tokens(tokens):
    return APIClient().post("/auth/refresh", {"refreshToken": tokens["refreshToken"]})


def sign_out(tokens):
    return APIClient().post("/auth/sign-out", {"refreshToken": tokens["refreshToken"]})


def get_me(token):
    return create_token_client(token).get("/me")


def revoke_alert_token(token):
    return create_token_client(token).post("/auth/alert-token/revoke")


def test_a_refresh_replaces_an_expired_access_token(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_me(tokens["accessToken"]).status_code == 401
    assert get_me(refresh_tokens(tokens).json()["accessToken"]).status_code == 200


def test_a_refresh_token_survives_a_lost_response(tokens):
    refresh_tokens(tokens)

    assert refresh_tokens(tokens).status_code == 200


def test_a_refresh_token_ends_when_its_successor_is_used(tokens):
    refresh_tokens(refresh_tokens(tokens).json())

    assert refresh_tokens(tokens).status_code == 401


def test_a_refresh_extends_the_session(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=60))
    new_tokens = refresh_tokens(tokens).json()
    time_machine.shift(timedelta(days=60))

    assert refresh_tokens(new_tokens).status_code == 200


@pytest.mark.parametrize("token_name", ["accessToken", "alertToken"])
def test_only_a_refresh_token_refreshes(tokens, token_name):
    assert refresh_tokens({"refreshToken": tokens[token_name]}).status_code == 401


@pytest.mark.parametrize("token_name", ["refreshToken", "alertToken"])
def test_only_an_access_token_reads_the_account(tokens, token_name):
    assert get_me(tokens[token_name]).status_code == 401


@pytest.mark.parametrize("token", ["", "a.b.c", "é", "alert_unknown"])
def test_refuses_a_malformed_token(db, token):
    assert get_me(token).status_code == 401


def test_authentication_takes_one_query(tokens, django_assert_num_queries):
    with django_assert_num_queries(1):
        assert authenticate_access_token(tokens["accessToken"]).user.organisation.name


def test_deactivation_refuses_every_token(tokens):
    User.objects.update(is_active=False)

    assert get_me(tokens["accessToken"]).status_code == 401
    assert refresh_tokens(tokens).status_code == 401
    assert revoke_alert_token(tokens["alertToken"]).status_code == 401


def test_sign_out_revokes_the_session(tokens):
    sign_out(tokens)

    assert get_me(tokens["accessToken"]).status_code == 401
    assert refresh_tokens(tokens).status_code == 401


def test_sign_out_is_idempotent(tokens):
    assert [sign_out(tokens).status_code for _ in range(2)] == [204, 204]


def test_sign_out_leaves_other_sessions(user, tokens):
    sign_out(sign_in(user))

    assert get_me(tokens["accessToken"]).status_code == 200


def test_the_alert_token_outlives_its_session(tokens, time_machine):
    sign_out(tokens)
    time_machine.move_to(timezone.now() + timedelta(days=365))

    assert revoke_alert_token(tokens["alertToken"]).status_code == 204


def test_a_revoked_alert_token_is_refused(tokens):
    revoke_alert_token(tokens["alertToken"])

    assert revoke_alert_token(tokens["alertToken"]).status_code == 401


def test_revoke_all_access_ends_tokens_and_unused_codes(user, tokens):
    code = get_code(user)

    revoke_all_access(user=user)

    assert get_me(tokens["accessToken"]).status_code == 401
    assert revoke_alert_token(tokens["alertToken"]).status_code == 401
    assert exchange_code(code).status_code == 400


def test_the_purge_removes_only_what_has_expired(user, tokens, time_machine):
    get_code(user)
    time_machine.move_to(timezone.now() + timedelta(days=91))
    new_session = authenticate_access_token(sign_in(user)["accessToken"])

    purge_expired_sign_ins()

    assert list(DeviceSession.objects.all()) == [new_session]
    assert not SignInAttempt.objects.exists()
