from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from testing.clients import create_client


def build_body(user, **fields):
    return {
        "id": str(uuid4()),
        "plate": "AB123CD",
        "siteId": str(user.current_site_id),
        "direction": "entry",
        **fields,
    }


def post_event(user, **fields):
    return create_client(user).post("/gate-events", build_body(user, **fields))


def get_past_time(**duration):
    return timezone.now() - timedelta(**duration)


def get_history(user, plate="AB123CD"):
    return create_client(user).get("/gate-events", {"plate": plate}).json()["results"]


def list_plates(user, path="/vehicles", **query):
    return [row["plate"] for row in create_client(user).get(path, query).json()["results"]]
