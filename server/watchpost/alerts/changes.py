"""Every change to a stored alert locks it, edits it, then saves and announces it."""

from uuid import UUID

from django.db.models import prefetch_related_objects

from watchpost.alerts.events import AlertEventSerializer, AlertUpdateEventSerializer, publish_change
from watchpost.alerts.models import Alert
from watchpost.alerts.selectors import get_acks_prefetch


def lock_alert(alert_id: UUID) -> Alert:
    alerts = Alert.objects.select_related("site", "raised_by")
    return alerts.select_for_update(of=["self"], no_key=True).get(id=alert_id)


def save_change(
    alert: Alert, event_class: type[AlertEventSerializer] = AlertUpdateEventSerializer
) -> None:
    """Save a locked alert and publish `event_class` to its viewers. Call it once per lock."""
    alert.version += 1
    alert.save()
    prefetch_related_objects([alert], get_acks_prefetch())
    publish_change(alert, event_class)
