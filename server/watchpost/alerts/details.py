"""The part of Alert Detail that depends on who is looking."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from django.db.models import Prefetch

from watchpost.accounts.models import User
from watchpost.alerts.choices import AlertAction, AlertStatus
from watchpost.alerts.models import Alert, TimelineEntry
from watchpost.alerts.recipients import get_responder_shifts
from watchpost.alerts.rules import get_allowed_actions
from watchpost.alerts.selectors import get_duress_raiser_ids, load_summary
from watchpost.core.geography import calculate_distance_m
from watchpost.core.roles import Role
from watchpost.realtime.choices import DeliveryState
from watchpost.shifts.models import LivePosition


@dataclass(frozen=True, kw_only=True)
class Responder:
    user_id: UUID
    name: str
    role: str
    phone: str | None
    delivery_state: DeliveryState | None
    distance_m: int | None = None
    seen_at: datetime | None = None
    lat: float | None = None
    lng: float | None = None


@dataclass(frozen=True, kw_only=True)
class AlertDetail:
    alert: Alert
    allowed_actions: list[AlertAction]
    raiser_phone: str | None
    recipient_count: int
    delivered_count: int
    first_delivered_at: datetime | None
    responders: list[Responder]

    def __getattr__(self, name: str) -> object:
        """Expose the alert's own fields too, because the API's detail extends its summary."""
        return getattr(self.alert, name)


def get_alert_detail(alert_id: UUID, viewer: User) -> AlertDetail:
    """Return an alert as `viewer` may see it. The caller checks that they can see it at all."""
    timeline = Prefetch("timeline", TimelineEntry.objects.select_related("actor"))
    alert = load_summary(Alert.objects.all()).prefetch_related(timeline).get(id=alert_id)
    deliveries = list(alert.deliveries.select_related("user"))
    ack_times = {ack.actor_id: ack.at for ack in alert.acks}
    # Acknowledging proves delivery, even if the confirmation was lost.
    delivery_times = [
        delivered_at
        for delivery in deliveries
        if (delivered_at := delivery.first_delivered_at or ack_times.get(delivery.user_id))
    ]

    states: dict[User, DeliveryState | None] = {
        delivery.user: (
            DeliveryState.DELIVERED if delivery.first_delivered_at else DeliveryState.PENDING
        )
        for delivery in deliveries
    }
    states.update((ack.actor, DeliveryState.ACKNOWLEDGED) for ack in alert.acks if ack.actor)
    duress_raiser_ids = get_duress_raiser_ids(viewer)
    return AlertDetail(
        alert=alert,
        allowed_actions=get_allowed_actions(alert, viewer),
        raiser_phone=None if alert.is_duress else _get_phone(alert.raised_by, duress_raiser_ids),
        recipient_count=len(deliveries),
        delivered_count=len(delivery_times),
        first_delivered_at=min(delivery_times, default=None),
        responders=_get_responders(alert, viewer, states, duress_raiser_ids),
    )


def _get_responders(
    alert: Alert,
    viewer: User,
    states: dict[User, DeliveryState | None],
    duress_raiser_ids: set[UUID],
) -> list[Responder]:
    """Return the recipients and, while the alert is active, everyone on shift, nearest first."""
    shifts = get_responder_shifts(alert) if alert.is_active else []
    positions = {shift.user: shift.fresh_position for shift in shifts}
    responders = []
    for user in states.keys() | positions.keys():
        responder = Responder(
            user_id=user.id,
            name=user.name,
            role=user.role,
            phone=_get_phone(user, duress_raiser_ids),
            delivery_state=states.get(user),
        )
        if position := positions.get(user):
            responder = _add_position(responder, position, alert, viewer)
        responders.append(responder)
    if viewer.id == alert.raised_by_id:
        responders = [
            responder
            for responder in responders
            if responder.delivery_state == DeliveryState.ACKNOWLEDGED
        ]
    return sorted(responders, key=_get_sort_key)


def _add_position(
    responder: Responder, position: LivePosition, alert: Alert, viewer: User
) -> Responder:
    """Add as much of `position` as `viewer` may know."""
    is_raiser = viewer.id == alert.raised_by_id
    if is_raiser and alert.status == AlertStatus.SAFE:
        return responder
    responder = replace(responder, seen_at=position.at)
    if alert.lat is not None and alert.lng is not None:
        distance_m = calculate_distance_m(alert.lat, alert.lng, position.lat, position.lng)
        responder = replace(responder, distance_m=round(distance_m))
    if viewer.role == Role.SUPERVISOR and not is_raiser:
        responder = replace(responder, lat=position.lat, lng=position.lng)
    return responder


def _get_phone(user: User, duress_raiser_ids: set[UUID]) -> str | None:
    return None if user.id in duress_raiser_ids else user.phone or None


def _get_sort_key(responder: Responder) -> tuple[bool, int, str, UUID]:
    distance_m = responder.distance_m
    return distance_m is None, distance_m or 0, responder.name, responder.user_id
