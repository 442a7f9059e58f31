import logging
from datetime import timedelta

import jwt
import pytest
from django.db import connection
from django.test import Client
from django.utils import timezone

from testing.factories import OrganisationFactory, UserFactory
from watchpost.accounts.models import User
from watchpost.accounts.sign_in.password import ACCOUNT_AT_ADDRESS_LIMIT
from watchpost.accounts.tests.sign_in_flow import (
    PASSWORD,
    exchange_code,
    get_code,
    open_password_page,
    sign_in,
    start_sign_in,
    submit_password,
)

REFUSAL = "That email or password isn&#x27;t right."


def exhaust_attempts(user):
    for _ in range(ACCOUNT_AT_ADDRESS_LIMIT.max_count):
        submit_password(user.organisation, user.email, "incorrect")


def test_redirects_to_the_app_with_a_code(organisation, user):
    response = submit_password(organisation, "ADA@Example.com")

    assert response["Location"].startswith("watchpost://auth?code=")


def test_the_access_token_carries_the_user_organisation_and_role(user):
    claims = jwt.decode(sign_in(user)["accessToken"], options={"verify_signature": False})

    assert claims["user_id"] == str(user.id)
    assert claims["organisation_id"] == str(user.organisation_id)
    assert claims["role"] == "staff"


@pytest.mark.parametrize(
    ("email", "password"), [("ada@example.com", "incorrect"), ("nobody@example.com", PASSWORD)]
)
def test_gives_one_refusal_for_a_wrong_email_or_password(organisation, user, email, password):
    assert REFUSAL in submit_password(organisation, email, password).text


def test_refuses_an_account_without_a_password(organisation, staff):
    assert REFUSAL in submit_password(organisation, staff.email).text


def test_refuses_the_password_of_another_organisations_account(user):
    other_user = UserFactory(email=user.email, password="another password 7")

    assert REFUSAL in submit_password(other_user.organisation, user.email).text


def test_tells_a_deactivated_user_why(organisation, user):
    User.objects.update(is_active=False)

    assert "deactivated" in submit_password(organisation, user.email).text


def test_a_refusal_keeps_the_email_and_not_the_password(organisation, user):
    page = submit_password(organisation, user.email, "incorrect").text

    assert 'value="ada@example.com"' in page
    assert "incorrect" not in page


def test_shows_each_missing_fields_error(organisation):
    page = submit_password(organisation, "", "").text

    assert "Enter your email." in page
    assert "Enter your password." in page


def test_escapes_the_organisations_name_and_the_email(db):
    organisation = OrganisationFactory(name="<script>a</script>")

    assert "<script>" not in submit_password(organisation, '"><script>').text


def test_requires_a_csrf_token(organisation, user):
    assert submit_password(organisation, user.email, enforce_csrf_checks=True).status_code == 403


def test_throttles_repeated_failures(organisation, user):
    exhaust_attempts(user)

    assert "Too many attempts" in submit_password(organisation, user.email).text


def test_the_throttle_ends_with_its_window(organisation, user, time_machine):
    exhaust_attempts(user)
    time_machine.move_to(timezone.now() + ACCOUNT_AT_ADDRESS_LIMIT.window)

    assert submit_password(organisation, user.email).status_code == 303


def test_failures_at_one_address_do_not_lock_out_another(organisation, user):
    exhaust_attempts(user)

    assert submit_password(organisation, user.email, REMOTE_ADDR="192.0.2.1").status_code == 303


def test_failures_of_one_account_do_not_lock_out_its_site(organisation, user):
    colleague = UserFactory(organisation=organisation, password=PASSWORD)
    exhaust_attempts(user)

    assert submit_password(organisation, colleague.email).status_code == 303


@pytest.mark.parametrize("uri", ["https://example.com", "watchpost://auth.example.com"])
def test_refuses_a_redirect_uri_outside_the_allow_list(organisation, uri):
    response = start_sign_in(organisation, "password", redirectUri=uri)

    assert list(response.json()["fieldErrors"]) == ["redirectUri"]


def test_the_sign_in_url_opens_once(organisation):
    url = start_sign_in(organisation, "password").json()["url"]

    assert [Client().get(url).status_code for _ in range(2)] == [302, 410]


def test_the_page_expires(organisation, time_machine):
    webview = open_password_page(organisation)
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert webview.get("/auth/password").status_code == 410


def test_a_code_works_once(user):
    code = get_code(user)

    assert [exchange_code(code).status_code for _ in range(2)] == [200, 400]


def test_a_code_needs_its_verifier(user):
    assert exchange_code(get_code(user), code_verifier="a" * 43).status_code == 400


def test_a_code_expires(user, time_machine):
    code = get_code(user)
    time_machine.move_to(timezone.now() + timedelta(minutes=3))

    assert exchange_code(code).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_holds_no_database_connection_while_hashing(organisation, user, monkeypatch):
    connections = []
    monkeypatch.setattr(
        User, "check_password", lambda *args: connections.append(connection.connection)
    )

    submit_password(organisation, user.email)

    assert connections == [None]


def test_logs_hold_no_password_code_or_token(user, caplog):
    caplog.set_level(logging.INFO)
    code = get_code(user)
    result = exchange_code(code).json()
    Client().get("/auth/sso/callback", {"code": code})

    log_text = str([vars(record) for record in caplog.records])
    secrets = [PASSWORD, code, result["accessToken"], result["refreshToken"], result["alertToken"]]
    assert "auth/sso/callback" in log_text
    assert not any(secret in log_text for secret in secrets)
