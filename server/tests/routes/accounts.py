"""Health, sign-in, the user's own account, and shifts."""

from tests.routes.route import EVERYONE, RESPONDERS, SUPERVISOR, Route, create_public_route
from watchpost.accounts.tests.sign_in_flow import CODE_CHALLENGE, CODE_VERIFIER, PASSWORD

POSITION = {"lat": 6.4474, "lng": 3.3617, "accuracyM": 8}

ROUTES = [
    create_public_route("GET /health/live"),
    create_public_route("GET /health/ready", expected_status=503),  # Beat is not running.
    create_public_route("GET /organisations?search=Org"),
    create_public_route(
        "POST /auth/sso/start",
        {
            "organisationId": "$organisation",
            "method": "password",
            "codeChallenge": CODE_CHALLENGE,
            "redirectUri": "watchpost://auth",
        },
    ),
    create_public_route(
        "POST /auth/token", {"code": "$sign_in_code", "codeVerifier": CODE_VERIFIER}
    ),
    create_public_route("POST /auth/refresh", {"refreshToken": "$refresh_token"}),
    create_public_route("POST /auth/sign-out", {"refreshToken": "$refresh_token"}),
    Route("POST /auth/alert-token/revoke", frozenset(), alert_token_callers=EVERYONE),
    Route(
        "POST /auth/change-password",
        EVERYONE,
        {"currentPassword": PASSWORD, "newPassword": "battery staple 43"},
        initial_password_callers=EVERYONE,
    ),
    Route("GET /me", EVERYONE, initial_password_callers=EVERYONE),
    Route("PATCH /me", EVERYONE, {"currentSiteId": "$site"}),
    Route("GET /activity", EVERYONE),
    Route("GET /sites", EVERYONE),
    Route("GET /contacts", EVERYONE),
    Route("POST /shifts", RESPONDERS, {"siteId": "$site"}),
    Route("GET /shifts/current", EVERYONE),
    Route("PATCH /shifts/current", RESPONDERS, {"shareLocation": False}),
    Route("POST /shifts/current/end", RESPONDERS),
    Route("POST /shifts/$shift/end", SUPERVISOR),
    Route("POST /location-pings", RESPONDERS, {**POSITION, "at": "$now"}),
]
