from django.utils import timezone

from testing.clients import create_client


def start_muster(supervisor, site=None):
    site_id = (site or supervisor.current_site).id
    return create_client(supervisor).post("/musters", {"siteId": site_id}).json()["id"]


def close_muster(supervisor, muster_id):
    return create_client(supervisor).post(f"/musters/{muster_id}/close")


def check_in(user, muster_id, **fields):
    body = {"at": timezone.now(), **fields}
    return create_client(user).post(f"/musters/{muster_id}/check-in", body)


def post_entry_action(user, muster_id, entry_id, action):
    path = f"/musters/{muster_id}/roll/{entry_id}/{action}"
    return create_client(user).post(path, {"at": timezone.now()})


def get_muster(user, muster_id):
    return create_client(user).get(f"/musters/{muster_id}").json()


def get_counts(user, muster_id):
    muster = get_muster(user, muster_id)
    return {"present": muster["presentCount"], "missing": muster["missingCount"]}


def get_roll(supervisor, muster_id, **query):
    """Return the first page of the roll, by name."""
    page = create_client(supervisor).get(f"/musters/{muster_id}/roll", query).json()
    return {entry["name"]: entry for entry in page["results"]}
