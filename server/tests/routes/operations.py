"""The gate, incidents, media, patrols, the dashboard, visitors and musters."""

from tests.routes.accounts import POSITION
from tests.routes.route import ASSIGNEE, AUTHOR, EVERYONE, RESPONDERS, SUPERVISOR, Route
from tests.scenario import PHOTO

INCIDENT_VIEWERS = AUTHOR | ASSIGNEE | SUPERVISOR
WITNESS = {"id": "$new_id", "name": "Sade Martins", "contact": "Canteen"}
UPLOAD = {"id": "$new_id", "kind": "photo", "bytes": len(PHOTO)}
VISITOR = {
    "id": "$new_id",
    "siteId": "$site",
    "name": "Tunde Bello",
    "phone": "0801 234 5678",
    "host": "Ngozi Eze",
    "purpose": "Meeting",
}

ROUTES = [
    Route(
        "POST /gate-events",
        RESPONDERS,
        {
            "id": "$new_id",
            "siteId": "$site",
            "plate": "AB123CD",
            "direction": "exit",
            "at": "$now",
            "note": "Empty trailer",
        },
    ),
    Route("GET /gate-events?plate=AB123CD", RESPONDERS),
    Route("GET /vehicles", RESPONDERS),
    Route("GET /vehicles/on-site", RESPONDERS),
    Route(
        "POST /incidents",
        EVERYONE,
        {
            "id": "$new_id",
            "siteId": "$site",
            "category": "theft",
            "severity": "critical",
            "description": "The store's lock is cut.",
            "createdAt": "$now",
            "witnesses": [WITNESS],
        },
    ),
    Route("GET /incidents?scope=mine", EVERYONE),
    Route("GET /incidents?scope=all", SUPERVISOR),
    Route("GET /incidents/$incident", INCIDENT_VIEWERS),
    Route("GET /incidents/$incident/assignees", SUPERVISOR),
    Route("POST /incidents/$incident/assign", SUPERVISOR, {"assigneeId": "$officer"}),
    Route("POST /incidents/$incident/investigate", ASSIGNEE | SUPERVISOR),
    Route("POST /incidents/$incident/escalate", INCIDENT_VIEWERS),
    Route("POST /incidents/$incident/close", SUPERVISOR),
    Route("POST /incidents/$incident/notes", INCIDENT_VIEWERS, {"id": "$new_id", "text": "Seen"}),
    Route("POST /incidents/$incident/witnesses", INCIDENT_VIEWERS, WITNESS),
    Route("POST /incidents/$incident/witnesses/$witness/confirm", ASSIGNEE | SUPERVISOR),
    Route(
        "POST /media",
        INCIDENT_VIEWERS,
        {**UPLOAD, "parentType": "incident", "parentId": "$incident"},
    ),
    Route("POST /media", ASSIGNEE, {**UPLOAD, "parentType": "gate", "parentId": "$gate_entry"}),
    Route("GET /media/$incident_photo", INCIDENT_VIEWERS),
    Route("GET /media/$incident_photo/thumbnail", INCIDENT_VIEWERS),
    Route("GET /media/$gate_photo", RESPONDERS),
    Route("GET /media/$upload/upload", AUTHOR),
    Route(
        "PATCH /media/$upload/upload",
        AUTHOR,
        PHOTO,
        {"Content-Type": "application/offset+octet-stream", "Upload-Offset": "0"},
    ),
    # Cancelling is idempotent, so it succeeds for an id that is not among the caller's uploads.
    Route("DELETE /media/$new_id/upload", EVERYONE),
    Route("GET /patrol-runs?view=active", RESPONDERS),
    Route("GET /patrol-runs/current", RESPONDERS),
    Route("GET /patrol-runs/$active_run", ASSIGNEE | SUPERVISOR),
    Route("POST /patrol-runs/$scheduled_run/start", ASSIGNEE, {"at": "$now"}),
    Route(
        "POST /patrol-runs/$active_run/check-ins",
        ASSIGNEE,
        {
            "at": "$now",
            "code": "$checkpoint_code",
            "isTyped": False,
            "location": {**POSITION, "isMocked": False},
        },
    ),
    Route("POST /patrol-runs/$active_run/finish", ASSIGNEE, {"at": "$now"}),
    Route("GET /dashboard", SUPERVISOR),
    Route("GET /dashboard/shifts", SUPERVISOR),
    Route("POST /visitors", EVERYONE, {**VISITOR, "expectedAt": "$now"}),
    Route("POST /visitors/walk-ins", RESPONDERS, VISITOR),
    Route("GET /visitors?siteId=$site&view=pending", RESPONDERS),
    Route("GET /visitors/counts?siteId=$site", RESPONDERS),
    Route("GET /visitors/mine", EVERYONE),
    Route("GET /visitors/$pending_visitor", AUTHOR | RESPONDERS),
    Route("POST /visitors/$pending_visitor/approve", RESPONDERS),
    Route("POST /visitors/$pending_visitor/reject", RESPONDERS, {"reason": "Host is away"}),
    Route("POST /visitors/$approved_visitor/check-in", RESPONDERS),
    Route("POST /visitors/$checked_in_visitor/check-out", RESPONDERS),
    Route("POST /musters", SUPERVISOR, {"siteId": "$other_site"}),
    Route("GET /musters", EVERYONE),
    Route("GET /musters/open", EVERYONE),
    Route("GET /musters/$muster", EVERYONE),
    Route("POST /musters/check-in", EVERYONE, {"siteId": "$site", "at": "$now"}),
    Route("POST /musters/$muster/check-in", EVERYONE, {"at": "$now", "code": "$assembly_code"}),
    Route("POST /musters/$muster/close", SUPERVISOR),
    Route("GET /musters/$muster/roll", SUPERVISOR),
    Route("POST /musters/$muster/roll/$roll_entry/mark-present", SUPERVISOR, {"at": "$now"}),
    Route("POST /musters/$muster/roll/$roll_entry/mark-missing", SUPERVISOR),
]
