"""The socket events about alerts, and their audiences."""

from collections.abc import Collection, Iterable
from dataclasses import replace
from uuid import UUID

from django.db.models import Q
from rest_framework import serializers

from watchpost.alerts.models import Alert
from watchpost.alerts.selectors import load_summary
from watchpost.alerts.serializers import AlertSerializer, EmergencySerializer
from watchpost.core.roles import SUPERVISOR_ROLES, Role
from watchpost.realtime.audiences import Audience
from watchpost.realtime.choices import DeliveryReason
from watchpost.realtime.events import Event, EventSerializer, EventTypeField
from watchpost.realtime.publishing import publish_event
from watchpost.realtime.registry import Notification


class AlertEventSerializer(EventSerializer):
    alert = AlertSerializer()


class AlertNewEventSerializer(AlertEventSerializer):
    type = EventTypeField("alert:new")
    sequence = serializers.IntegerField()
    reason = serializers.ChoiceField(DeliveryReason.choices)


class AlertAckEventSerializer(AlertEventSerializer):
    type = EventTypeField("alert:ack")


class AlertEscalatedEventSerializer(AlertEventSerializer):
    type = EventTypeField("alert:escalated")


class AlertSafeEventSerializer(AlertEventSerializer):
    type = EventTypeField("alert:safe")


class AlertResolvedEventSerializer(AlertEventSerializer):
    type = EventTypeField("alert:resolved")


class AlertUpdateEventSerializer(AlertEventSerializer):
    type = EventTypeField("alert:update")


class EmergencyUpdateEventSerializer(EventSerializer):
    type = EventTypeField("emergency:update")
    site_id = serializers.UUIDField(allow_null=True)
    emergency = EmergencySerializer(allow_null=True)


EVENT_SERIALIZER_CLASSES = (
    AlertNewEventSerializer,
    AlertAckEventSerializer,
    AlertEscalatedEventSerializer,
    AlertSafeEventSerializer,
    AlertResolvedEventSerializer,
    AlertUpdateEventSerializer,
    EmergencyUpdateEventSerializer,
)


def build_new_event(alert: Alert, notification: Notification) -> Event:
    return AlertNewEventSerializer.build_event(
        alert=alert, sequence=notification.sequence, reason=notification.reason
    )


def build_resent_event(notification: Notification) -> Event:
    alert = load_summary(Alert.objects.all()).get(id=notification.subject_id)
    return build_new_event(alert, notification)


def get_viewer_audience(alert: Alert, recipient_ids: Iterable[UUID]) -> Audience:
    """Return who can see `alert`. It mirrors `selectors.get_visible_alerts`."""
    return Audience(
        organisation_id=alert.organisation_id,
        user_ids=frozenset({alert.raised_by_id, *recipient_ids}),
        roles=SUPERVISOR_ROLES,
        site_id=alert.site_id,
        site_roles=frozenset({Role.OFFICER}),
        excluded_user_ids=frozenset({alert.raised_by_id} if alert.is_duress else ()),
    )


def publish_raise(alert: Alert, recipient_ids: Collection[UUID]) -> None:
    """Show a new alert to the viewers who get no `alert:new`."""
    audience = get_viewer_audience(alert, ())
    excluded_user_ids = audience.excluded_user_ids.union(recipient_ids)
    publish_event(
        AlertUpdateEventSerializer.build_event(alert=alert),
        replace(audience, excluded_user_ids=excluded_user_ids),
    )


def publish_change(alert: Alert, serializer_class: type[AlertEventSerializer]) -> None:
    publish_event(serializer_class.build_event(alert=alert), _load_viewer_audience(alert))


def get_changes(
    organisation_ids: Collection[UUID], sent_versions: dict[UUID, int]
) -> list[tuple[Event, Audience]]:
    """Return an update for each alert that has changed since the previous sweep.

    A lost acknowledgement would otherwise leave sirens ringing. `sent_versions` holds the alerts
    that were active then, so that their closure is noticed too.
    """
    active_filter = Q(organisation_id__in=organisation_ids, is_active=True)
    alerts = Alert.objects.filter(active_filter | Q(id__in=sent_versions.keys()))
    rows = list(alerts.values_list("id", "version", "is_active"))
    changed_ids = [key for key, version, _ in rows if sent_versions.get(key) != version]
    changes = [
        (AlertUpdateEventSerializer.build_event(alert=alert), _load_viewer_audience(alert))
        for alert in load_summary(Alert.objects.filter(id__in=changed_ids))
    ]
    sent_versions.clear()
    sent_versions.update((key, version) for key, version, is_active in rows if is_active)
    return changes


def _load_viewer_audience(alert: Alert) -> Audience:
    return get_viewer_audience(alert, alert.deliveries.values_list("user_id", flat=True))
