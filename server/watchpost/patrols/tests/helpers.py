from django.utils import timezone

from testing.clients import create_client
from watchpost.realtime.selectors import get_pending_notices

METRES_PER_DEGREE = 111_195


def post_action(run, action, *, user=None, at=None, **body):
    body["at"] = at or timezone.now()
    return create_client(user or run.officer).post(f"/patrol-runs/{run.id}/{action}", body)


def build_location(run, distance_m=0, **overrides):
    lat = run.site.lat + distance_m / METRES_PER_DEGREE
    return {"lat": lat, "lng": run.site.lng, "accuracyM": 12, "isMocked": False, **overrides}


def post_check_in(run, index=0, **overrides):
    code = run.checkpoints.get(index=index).qr_value
    body = {"code": code, "isTyped": False, "location": build_location(run), **overrides}
    return post_action(run, "check-ins", **body)


def get_current_runs(user):
    return create_client(user).get("/patrol-runs/current").json()["results"]


def get_notice_titles(user):
    return [notice.title for notice in get_pending_notices(user)]
