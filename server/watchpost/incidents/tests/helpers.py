import uuid

from testing.clients import create_client
from testing.media import create_photo
from watchpost.uploads.services import import_file


def build_report(user, **fields):
    return {
        "id": str(uuid.uuid4()),
        "siteId": str(user.current_site_id),
        "category": "theft",
        "severity": "medium",
        "description": "A pallet of cable is missing.",
        **fields,
    }


def build_entry(**fields):
    return {"id": str(uuid.uuid4()), **fields}


def post_report(user, **fields):
    return create_client(user).post("/incidents", build_report(user, **fields))


def post_action(user, incident_id, path, body=None):
    return create_client(user).post(f"/incidents/{incident_id}/{path}", body)


def post_assignment(user, incident_id, assignee):
    return post_action(user, incident_id, "assign", {"assigneeId": str(assignee.id)})


def post_media(user, incident_id, **fields):
    body = build_entry(parentType="incident", parentId=str(incident_id), kind="photo", bytes=100)
    return create_client(user).post("/media", body | fields)


def import_photo(user, incident_id):
    return import_file(
        uploader=user,
        parent_type="incident",
        parent_id=incident_id,
        kind="photo",
        content=create_photo(),
    )


def get_detail(user, incident_id):
    return create_client(user).get(f"/incidents/{incident_id}")


def list_ids(user, **query):
    results = create_client(user).get("/incidents", query).json()["results"]
    return [uuid.UUID(result["id"]) for result in results]


def get_notice_titles(user):
    return [notice["title"] for notice in create_client(user).get("/alerts/live").json()["notices"]]
