"""The socket events about alerts, and their audiences."""

from collections.abc import Collection
from dataclasses import replace
from uuid import UUID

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


def get_viewer_audience(alert: Alert, recipient_ids: Collection[UUID]) -> Audience:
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
    recipient_ids = list(alert.deliveries.values_list("user_id", flat=True))
    publish_event(
        serializer_class.build_event(alert=alert), get_viewer_audience(alert, recipient_ids)
    )
