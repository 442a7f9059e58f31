import uuid
from datetime import timedelta

import time_machine
from django.utils import timezone

from testing.clients import create_client
from watchpost.alerts.models import Alert
from watchpost.alerts.tasks import process_alert_deadlines, send_alert_emails

ACTION_BODIES = {
    "acknowledge": None,
    "request-escalation": None,
    "escalate": {"instruction": "evacuate"},
    "mark-safe": None,
    "resolve": {"outcome": "real"},
}


def post_alert(client, **fields):
    return client.post("/alerts", {"id": str(uuid.uuid4()), "type": "panic", **fields})


def raise_alert(user, **fields):
    response = post_alert(create_client(user), **fields)
    assert response.status_code == 201
    return response.json()["id"]


def post_action(user, alert_id, action, **fields):
    return create_client(user).post(f"/alerts/{alert_id}/{action}", fields or ACTION_BODIES[action])


def get_detail(user, alert_id):
    return create_client(user).get(f"/alerts/{alert_id}").json()


def get_live_state(user):
    return create_client(user).get("/alerts/live").json()


def confirm_delivery(user, alert_id, sequence=1):
    deliveries = [{"subjectId": alert_id, "sequence": sequence}]
    create_client(user).post("/deliveries/confirm", {"deliveries": deliveries})


def get_sequences(alert_id):
    """Return each recipient's notification sequence, by user."""
    return {
        delivery.user: delivery.sequence for delivery in Alert.objects.get(id=alert_id).deliveries
    }


def run_tasks_after(seconds, alert_id):
    """Run the periodic tasks `seconds` after the server received the alert."""
    received_at = Alert.objects.get(id=alert_id).received_at
    with time_machine.travel(received_at + timedelta(seconds=seconds)):
        process_alert_deadlines()
        send_alert_emails()


def build_position(**fields):
    located_at = timezone.now().isoformat()
    return {"lat": 6.45, "lng": 3.36, "accuracyM": 8, "locatedAt": located_at, **fields}
