"""Logs are JSON lines with no token, password or position, even at DEBUG and after an error."""

import json
import logging
import re
import uuid
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from celery import shared_task
from django.contrib.auth.hashers import PBKDF2PasswordHasher
from django.db import connection
from django.utils import timezone
from websockets.sync.client import connect

from tests.routes import get_route
from tests.web_process import TIMEOUT_S, run_web_process
from watchpost.accounts.tests.sign_in_flow import CODE_CHALLENGE, CODE_VERIFIER, PASSWORD

POSITION = {"lat": 6.913579, "lng": 3.824681, "accuracyM": 8}
NEW_PASSWORD = "battery staple 43"
WRONG_PASSWORD = "mistyped horse 44"


@pytest.fixture
def web(committed_scenario, settings, tmp_path):
    with run_web_process(
        database_name=connection.settings_dict["NAME"],
        media_root=settings.MEDIA_ROOT,
        log_path=tmp_path / "web.log",
        LOG_LEVEL="DEBUG",
    ) as web:
        yield web


@pytest.fixture
def failing_position_constraint(committed_scenario):
    """Makes PostgreSQL raise an error that quotes the row."""
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE alerts_alert ADD CONSTRAINT low_lat CHECK (lat < 6.9)")
        yield
        cursor.execute("ALTER TABLE alerts_alert DROP CONSTRAINT low_lat")


def sign_in(web, user):
    """Return the result of the code exchange, and the code."""
    user.password = PBKDF2PasswordHasher().encode(PASSWORD, "s" * 22)
    user.save()
    body = {
        "organisationId": str(user.organisation_id),
        "method": "password",
        "codeChallenge": CODE_CHALLENGE,
        "redirectUri": "watchpost://auth",
    }
    with requests.Session() as webview:
        page = webview.get(requests.post(f"{web.url}/auth/sso/start", json=body).json()["url"])
        csrf_token = re.search(r'csrfmiddlewaretoken" value="(\w+)', page.text)[1]
        for password in (WRONG_PASSWORD, PASSWORD):
            form = {"email": user.email, "password": password, "csrfmiddlewaretoken": csrf_token}
            response = webview.post(page.url, form, allow_redirects=False)
    code = dict(parse_qsl(urlsplit(response.headers["Location"]).query))["code"]
    body = {"code": code, "codeVerifier": CODE_VERIFIER}
    return requests.post(f"{web.url}/auth/token", json=body).json(), code


def post_json(web, path, token, **body):
    headers = {"Authorization": f"Bearer {token}"}
    return requests.post(web.url + path, json=body, headers=headers, timeout=TIMEOUT_S)


def find_secrets(log_text, secrets):
    # A library may log only the end of a long value.
    return [secret for secret in map(str, secrets) if secret[-16:] in log_text]


def test_a_shift_leaves_no_secret_in_the_logs(committed_scenario, web):
    result, code = sign_in(web, committed_scenario.users["officer"])
    tokens = [result[name] for name in ("accessToken", "refreshToken", "alertToken")]
    access_token, refresh_token, alert_token = tokens
    device_token = str(uuid.uuid4())
    with connect(web.socket_url, open_timeout=TIMEOUT_S) as socket:
        message = {"type": "authenticate", "accessToken": access_token, "deviceToken": device_token}
        socket.send(json.dumps(message))
        assert json.loads(socket.recv(TIMEOUT_S)) == {"type": "ready"}
        passwords = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
        now = timezone.now().isoformat()
        responses = [
            post_json(web, "/location-pings", access_token, at=now, **POSITION),
            post_json(web, "/location-pings", access_token, at="never", **POSITION),
            post_json(web, "/alerts", alert_token, id=str(uuid.uuid4()), type="panic", **POSITION),
            post_json(web, "/auth/change-password", access_token, **passwords),
            post_json(web, "/auth/refresh", "", refreshToken=refresh_token),
            requests.get(f"{web.url}/auth/sso/callback?code={code}"),
            requests.get(f"{web.url}/unknown?token={access_token}"),
        ]

    assert [response.status_code for response in responses] == [204, 400, 201, 200, 200, 410, 404]
    log_text = web.log_path.read_text()
    assert "location-pings" in [json.loads(line).get("route") for line in log_text.splitlines()]
    secrets = [*tokens, code, CODE_VERIFIER, PASSWORD, NEW_PASSWORD, WRONG_PASSWORD]
    assert find_secrets(log_text, [*secrets, POSITION["lat"], POSITION["lng"]]) == []


def test_a_database_error_is_logged_without_its_row(
    committed_scenario, failing_position_constraint, web
):
    token = committed_scenario.alert_tokens["author"]
    path = get_route("POST /alerts/{}/location").build_url(committed_scenario.values)

    response = post_json(web, path, token, locatedAt=timezone.now().isoformat(), **POSITION)

    assert response.status_code == 500
    log_text = web.log_path.read_text()
    assert "CheckViolation: low_lat" in log_text
    assert find_secrets(log_text, [token, POSITION["lat"], POSITION["lng"]]) == []


@shared_task
def fail_with_position():
    raise ValueError(POSITION)


def test_a_failed_task_is_logged_without_its_message(caplog):
    fail_with_position.apply(throw=False)

    [record] = caplog.records
    line = logging.getLogger().handlers[0].format(record)
    assert "builtins.ValueError" in json.loads(line)["exc_info"]
    assert find_secrets(line, [POSITION["lat"]]) == []
