"""Raising an alert, and updating its position."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.alerts.changes import lock_alert, save_change
from watchpost.alerts.choices import AlertType, TimelineKind
from watchpost.alerts.events import publish_raise
from watchpost.alerts.models import Alert, TimelineEntry
from watchpost.alerts.recipients import get_first_recipient_ids, notify_recipients
from watchpost.core.prepared_queries import insert_instances
from watchpost.realtime.choices import DeliveryReason
from watchpost.sites.models import Site

DELIVERY_TIMEOUT = timedelta(seconds=5)


def raise_alert(
    *,
    user: User,
    id: UUID,
    type: AlertType,
    site_id: UUID | None = None,
    created_at: datetime | None = None,
    lat: float | None = None,
    lng: float | None = None,
    accuracy_m: float | None = None,
    located_at: datetime | None = None,
) -> tuple[Alert, bool]:
    """Store an alert and notify its recipients, once per `id`. Return it, and whether it is new."""
    now = timezone.now()
    response_timeout = timedelta(seconds=user.organisation.acknowledgement_timeout_seconds)
    alert = Alert(
        id=id,
        organisation_id=user.organisation_id,
        type=type,
        site=_get_site(user, site_id),
        raised_by=user,
        created_at=created_at or now,
        received_at=now,
        delivery_due_at=now + DELIVERY_TIMEOUT,
        response_due_at=now + response_timeout,
    )
    if lat is not None and lng is not None:
        _set_position(alert, lat, lng, accuracy_m, located_at or alert.created_at)
    try:
        _store_alert(alert)
    except IntegrityError as error:
        # The primary key decides a race: a concurrent insert waits for the first to commit.
        stored_alert = Alert.objects.filter(id=id).first()
        if stored_alert is None:
            raise
        if stored_alert.raised_by_id != user.id:
            raise ValidationError({"id": ["This id is already in use."]}) from error
        return stored_alert, False
    return alert, True


@transaction.atomic
def update_position(
    *, alert_id: UUID, lat: float, lng: float, accuracy_m: float, located_at: datetime
) -> None:
    """Move the alert's pin, unless the alert is closed or already has a later fix."""
    alert = lock_alert(alert_id)
    if alert.is_active and (alert.located_at is None or located_at > alert.located_at):
        _set_position(alert, lat, lng, accuracy_m, located_at)
        save_change(alert)


@transaction.atomic
def _store_alert(alert: Alert) -> None:
    entry = TimelineEntry(
        alert=alert, kind=TimelineKind.RAISED, actor=alert.raised_by, at=alert.received_at
    )
    insert_instances(alert, entry)
    alert.acks = []
    recipient_ids = get_first_recipient_ids(alert)
    notify_recipients(alert, recipient_ids, DeliveryReason.RAISED)
    publish_raise(alert, recipient_ids)


def _get_site(user: User, site_id: UUID | None) -> Site | None:
    if site_id in (None, user.current_site_id):
        return user.current_site
    sites = Site.objects.for_organisation(user.organisation_id).unarchived()
    return sites.filter(id=site_id).first() or user.current_site


def _set_position(
    alert: Alert, lat: float, lng: float, accuracy_m: float | None, located_at: datetime
) -> None:
    alert.lat, alert.lng, alert.accuracy_m = lat, lng, accuracy_m
    # A fix dated in the future would block every later one.
    alert.located_at = min(located_at, timezone.now())
