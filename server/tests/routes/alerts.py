from tests.routes.accounts import POSITION
from tests.routes.route import AUTHOR, EVERYONE, OFFICERS, RESPONDERS, SUPERVISOR, Route


def create_raiser_route(request_line, callers, body=None):
    """A call for help needs neither a session nor a changed password."""
    return Route(
        request_line, callers, body, alert_token_callers=callers, initial_password_callers=callers
    )


ROUTES = [
    create_raiser_route(
        "POST /alerts",
        EVERYONE,
        {"id": "$new_id", "type": "panic", "createdAt": "$now", "locatedAt": "$now", **POSITION},
    ),
    create_raiser_route("POST /alerts/$alert/location", AUTHOR, {**POSITION, "locatedAt": "$now"}),
    create_raiser_route("POST /alerts/$alert/mark-safe", AUTHOR),
    Route("GET /alerts", EVERYONE),
    Route("GET /alerts/live", EVERYONE, initial_password_callers=EVERYONE),
    Route("GET /alerts/$alert", AUTHOR | RESPONDERS, initial_password_callers=AUTHOR),
    Route("POST /alerts/$alert/acknowledge", RESPONDERS),
    Route("POST /alerts/$alert/request-escalation", OFFICERS),
    Route("POST /alerts/$alert/escalate", SUPERVISOR, {"instruction": "evacuate"}),
    Route("POST /alerts/$alert/resolve", SUPERVISOR, {"outcome": "drill", "note": "Planned"}),
    Route(
        "POST /deliveries/confirm",
        EVERYONE,
        {"deliveries": [{"subjectId": "$new_id", "sequence": 1}]},
    ),
    Route("POST /deliveries/test", EVERYONE),
]
