import uuid
from datetime import timedelta

from django.utils import timezone

from testing.clients import create_client


def build_body(site, **fields):
    return {
        "id": str(uuid.uuid4()),
        "siteId": str(site.id),
        "name": "Bola Ajayi",
        "host": "Ngozi Eze",
        "purpose": "Audit",
        "expectedAt": (timezone.now() + timedelta(hours=2)).isoformat(),
        **fields,
    }


def post_action(user, visitor_id, action, body=None):
    body = {"reason": "No valid ID"} if body is None else body
    return create_client(user).post(f"/visitors/{visitor_id}/{action}", body)


def get_list(user, site, view, **query):
    return create_client(user).get("/visitors", {"siteId": site.id, "view": view, **query})


def get_names(response):
    return [visitor["name"] for visitor in response.json()["results"]]
