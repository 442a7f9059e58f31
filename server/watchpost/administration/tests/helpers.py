from watchpost.contacts.tests.factories import EmergencyContactFactory
from watchpost.patrols.tests.factories import CheckpointFactory, PatrolScheduleFactory

RESOURCE_NAMES = ["sites", "users", "checkpoints", "schedules", "contacts"]
PASSWORD = "first password 1"
SITE_BODY = {"name": "Depot", "state": "Kano", "timeZone": "Africa/Lagos", "lat": 12, "lng": 8.5}
CONTACT_BODY = {"scope": "national", "service": "police", "label": "Police", "number": "199"}
USER_BODY = {
    "name": "Ada Obi",
    "email": "ada@example.com",
    "role": "officer",
    "initialPassword": PASSWORD,
}


def create_records(officer):
    """Return one record of each resource, in the organisation of `officer`."""
    return {
        "sites": officer.current_site,
        "users": officer,
        "checkpoints": CheckpointFactory(site=officer.current_site),
        "schedules": PatrolScheduleFactory(assignee=officer),
        "contacts": EmergencyContactFactory(organisation=officer.organisation),
    }


def get_invalid_fields(response):
    assert response.status_code == 400
    return list(response.json()["fieldErrors"])


def get_result_ids(response):
    return [result["id"] for result in response.json()["results"]]
