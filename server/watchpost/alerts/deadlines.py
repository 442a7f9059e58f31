"""What happens when nobody gets an alert, or nobody responds to it."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from watchpost.alerts.changes import lock_alert, save_change
from watchpost.alerts.choices import TimelineKind
from watchpost.alerts.models import Alert, AlertEmail
from watchpost.alerts.recipients import get_fallback_recipient_ids, notify_recipients
from watchpost.realtime.choices import DeliveryReason

logger = logging.getLogger(__name__)

REMINDER_INTERVAL = timedelta(seconds=60)


def process_deadlines() -> None:
    now = timezone.now()
    due_alerts = Alert.objects.filter(
        Q(delivery_due_at__lte=now) | Q(response_due_at__lte=now), response_due_at__isnull=False
    )
    for alert_id in due_alerts.order_by("received_at").values_list("id", flat=True):
        try:
            _process_alert(alert_id, now)
        except Exception:
            # One failing alert must not hold up the others. The next run retries it.
            logger.exception("Processing the deadlines of alert %s failed", alert_id)


@transaction.atomic
def _process_alert(alert_id: UUID, now: datetime) -> None:
    # The deadlines are read again under the lock: a concurrent run, or a response, may have
    # cleared them since the query.
    alert = lock_alert(alert_id)
    is_delivery_due = alert.delivery_due_at is not None and alert.delivery_due_at <= now
    is_response_due = alert.response_due_at is not None and alert.response_due_at <= now
    if not is_delivery_due and not is_response_due:
        return

    delivery_times = dict(alert.deliveries.values_list("user_id", "first_delivered_at"))
    added_ids: set[UUID] = set()
    if alert.expanded_at is None and (is_response_due or not any(delivery_times.values())):
        added_ids = _expand_recipients(alert, now) - delivery_times.keys()
    alert.delivery_due_at = None
    if is_response_due:
        alert.response_due_at = now + REMINDER_INTERVAL

    save_change(alert)
    notify_recipients(alert, added_ids, DeliveryReason.RAISED)
    if is_response_due:
        notify_recipients(alert, delivery_times, DeliveryReason.REMINDER)


def _expand_recipients(alert: Alert, now: datetime) -> set[UUID]:
    """Record the expansion and queue its emails. Return the users whom it covers."""
    alert.expanded_at = now
    user_ids = get_fallback_recipient_ids(alert)
    if user_ids:
        alert.timeline.create(kind=TimelineKind.EXPANDED)
        AlertEmail.objects.bulk_create(
            AlertEmail(alert=alert, user_id=user_id) for user_id in user_ids
        )
    return set(user_ids)
