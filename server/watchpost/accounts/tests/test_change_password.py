import pytest

from testing.clients import create_client
from watchpost.accounts.models import User
from watchpost.accounts.services import PASSWORD_CHANGE_RATE_LIMIT
from watchpost.accounts.tests.sign_in_flow import PASSWORD, submit_password

NEW_PASSWORD = "a new password 7"


def change_password(client, new_password=NEW_PASSWORD, current_password=PASSWORD):
    body = {"newPassword": new_password, "currentPassword": current_password}
    return client.post("/auth/change-password", body)


@pytest.fixture
def initial_password_client(user):
    User.objects.update(must_change_password=True)
    return create_client(user)


def test_only_the_new_password_signs_in(organisation, user):
    change_password(create_client(user))

    assert submit_password(organisation, user.email, NEW_PASSWORD).status_code == 303
    assert submit_password(organisation, user.email, PASSWORD).status_code == 200


@pytest.mark.parametrize(
    "password", ["elevenchar1", "onlylettershere", "123456789012", "a1" * 65, PASSWORD]
)
def test_refuses_a_password_outside_the_policy(user, password):
    response = change_password(create_client(user), password)

    assert list(response.json()["fieldErrors"]) == ["newPassword"]


def test_accepts_twelve_characters(user):
    assert change_password(create_client(user), "twelvechars1").status_code == 200


@pytest.mark.parametrize("current_password", ["", "incorrect"])
def test_requires_the_current_password(user, current_password):
    response = change_password(create_client(user), current_password=current_password)

    assert list(response.json()["fieldErrors"]) == ["currentPassword"]


def test_throttles_guesses_of_the_current_password(user):
    client = create_client(user)
    for _ in range(PASSWORD_CHANGE_RATE_LIMIT.max_count):
        change_password(client, current_password="incorrect")

    assert change_password(client).status_code == 429


def test_revokes_only_the_other_sessions(user):
    client, other_client = create_client(user), create_client(user)

    change_password(client)

    assert client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401


def test_a_single_sign_on_account_cannot_add_a_password(staff):
    assert change_password(create_client(staff)).status_code == 409


@pytest.mark.parametrize(
    ("method", "path"),
    [("get", "/sites"), ("get", "/activity"), ("get", "/shifts/current"), ("patch", "/me")],
)
def test_an_initial_password_blocks_other_routes(initial_password_client, method, path):
    response = getattr(initial_password_client, method)(path)

    assert (response.status_code, response.json()["code"]) == (403, "password_change_required")


def test_an_initial_password_allows_reading_the_account(initial_password_client):
    assert initial_password_client.get("/me").json()["mustChangePassword"] is True


def test_changing_an_initial_password_clears_the_flag(initial_password_client):
    response = initial_password_client.post("/auth/change-password", {"newPassword": NEW_PASSWORD})

    assert response.json()["mustChangePassword"] is False
    assert initial_password_client.get("/sites").status_code == 200
