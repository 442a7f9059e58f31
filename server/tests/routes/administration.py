from tests.routes.route import ADMIN, Route

POSITION = {"lat": 6.45, "lng": 3.36}


def create_resource_routes(name, record, body, **creation_fields):
    return [
        Route(f"GET /admin/{name}", ADMIN),
        Route(f"POST /admin/{name}", ADMIN, body | creation_fields),
        Route(f"GET /admin/{name}/{record}", ADMIN),
        Route(f"PATCH /admin/{name}/{record}", ADMIN, body),
        Route(f"GET /admin/{name}/{record}/deletion", ADMIN),
        Route(f"DELETE /admin/{name}/{record}", ADMIN),
    ]


ROUTES = [
    Route("GET /admin/organisation", ADMIN),
    Route("PATCH /admin/organisation", ADMIN, {"acknowledgementTimeoutSeconds": 45}),
    Route("GET /admin/time-zones", ADMIN),
    Route("GET /admin/audit-entries", ADMIN),
    *create_resource_routes(
        "sites",
        "$other_site",
        {"name": "North Yard", "state": "Ogun", "timeZone": "Africa/Lagos", **POSITION},
    ),
    Route("GET /admin/sites/$site/checkpoints", ADMIN),
    Route("GET /admin/sites/$site/qr-sheet", ADMIN),
    Route("POST /admin/sites/$site/replace-code", ADMIN),
    *create_resource_routes(
        "users",
        "$staff",
        {"name": "Bola Ade", "email": "bola@example.com", "role": "officer", "siteId": "$site"},
        initialPassword="battery staple 43",
    ),
    Route("POST /admin/users/$staff/reset-password", ADMIN, {"password": "battery staple 43"}),
    Route("POST /admin/users/$staff/sign-out", ADMIN),
    *create_resource_routes(
        "checkpoints", "$checkpoint", {"siteId": "$site", "label": "Pump room", **POSITION}
    ),
    Route("POST /admin/checkpoints/$checkpoint/replace-code", ADMIN),
    *create_resource_routes(
        "schedules",
        "$schedule",
        {
            "name": "Night round",
            "siteId": "$site",
            "assigneeId": "$officer",
            "checkpointIds": ["$checkpoint"],
            "startTime": "22:00",
            "weekdays": [1, 2],
            "windowMin": 30,
        },
    ),
    *create_resource_routes(
        "contacts",
        "$contact",
        {"scope": "state", "state": "Lagos", "service": "fire", "label": "Fire", "number": "767"},
    ),
]
