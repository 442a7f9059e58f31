import pytest

from testing.clients import create_client

pytestmark = pytest.mark.django_db


def post_json(client, path, text):
    return client.post(path, text, content_type="application/json")


def test_an_unknown_route_is_a_json_404(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert set(response.json()) == {"code", "message", "fieldErrors"}


@pytest.mark.parametrize("method", ["delete", "options"])
def test_an_unknown_method_is_a_json_405(staff, method):
    response = getattr(create_client(staff), method)("/me")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_an_exception_is_a_json_500(supervisor):
    client = create_client(supervisor)
    client.raise_request_exception = False

    response = client.post("/examples")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")


def test_field_errors_are_camel_case(client):
    assert post_json(client, "/auth/refresh", "{}").json() == {
        "code": "invalid",
        "message": "Some details need correcting.",
        "fieldErrors": {"refreshToken": ["This field is required."]},
    }


@pytest.mark.parametrize(
    "text",
    [
        "{",
        "null",
        "[]",
        b"\xff",
        '{"refreshToken": NaN}',
        '{"refreshToken": "a\\u0000"}',
        '{"refreshToken": "a\\ud800"}',
    ],
)
def test_a_malformed_body_is_a_400(client, text):
    assert post_json(client, "/auth/refresh", text).status_code == 400


def test_an_echoed_lone_surrogate_is_a_400(client):
    assert post_json(client, "/auth/sso/start", '{"method": "\\ud800"}').status_code == 400


@pytest.mark.parametrize("depth", [17, 100_000])
def test_refuses_deeply_nested_json(client, depth):
    response = post_json(client, "/auth/refresh", "[" * depth + "]" * depth)

    assert response.status_code == 400
    assert "nested more than 16 levels" in response.json()["message"]


def test_allows_no_cross_origin_request_by_default(client):
    response = client.get("/health/live", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response
