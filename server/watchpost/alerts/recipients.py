"""Who is notified of an alert. The raiser never is."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from django.db import transaction

from watchpost.accounts.models import User
from watchpost.alerts.changes import lock_alert, save_change
from watchpost.alerts.events import build_new_event
from watchpost.alerts.models import DELIVERY_TOPIC, Alert
from watchpost.core.prepared_queries import Parameter, PreparedModelQuery, PreparedQuery
from watchpost.core.roles import RESPONDER_ROLES, Role
from watchpost.realtime.choices import DeliveryReason
from watchpost.realtime.services import send_deliveries
from watchpost.shifts.models import Shift

RESPONDER_SHIFTS = (
    Shift.objects.open()
    .filter(
        organisation_id=Parameter("organisation_id"),
        site_id=Parameter("site_id"),
        user__is_active=True,
        user__role__in=RESPONDER_ROLES,
    )
    .exclude(user_id=Parameter("raiser_id"))
)
RESPONDER_SHIFT_QUERY = PreparedModelQuery(RESPONDER_SHIFTS, "user", "live_position")
RESPONDER_ID_QUERY = PreparedQuery(RESPONDER_SHIFTS.values_list("user_id"))


def get_responder_shifts(alert: Alert) -> list[Shift]:
    """Return the open shifts of the officers and supervisors at the alert's site."""
    return RESPONDER_SHIFT_QUERY.fetch_instances(**_get_responder_parameters(alert))


def get_first_recipient_ids(alert: Alert) -> list[UUID]:
    rows = RESPONDER_ID_QUERY.fetch_rows(**_get_responder_parameters(alert))
    return [user_id for (user_id,) in rows] or get_fallback_recipient_ids(alert)


def get_fallback_recipient_ids(alert: Alert) -> list[UUID]:
    """Return every supervisor, or every admin if the organisation has no other supervisor."""
    return _get_user_ids(alert, Role.SUPERVISOR) or _get_user_ids(alert, Role.ADMIN)


def notify_recipients(alert: Alert, user_ids: Iterable[UUID], reason: DeliveryReason) -> None:
    """Make `user_ids` recipients, or increment their sequence if they already are."""
    send_deliveries(
        organisation_id=alert.organisation_id,
        user_ids=user_ids,
        topic=DELIVERY_TOPIC,
        subject_id=alert.id,
        reason=reason,
        build_event=partial(build_new_event, alert),
    )


def add_late_recipient(shift: Shift) -> None:
    """Notify a user who starts a shift of the site's active alerts."""
    alerts = Alert.objects.filter(site_id=shift.site_id, is_active=True).exclude(
        raised_by_id=shift.user_id
    )
    # A fixed order keeps concurrent shift starts from deadlocking.
    for alert_id in alerts.order_by("received_at", "id").values_list("id", flat=True):
        alert = lock_alert(alert_id)
        if alert.is_active and not alert.deliveries.filter(user_id=shift.user_id).exists():
            save_change(alert)
            notify_recipients(alert, [shift.user_id], DeliveryReason.RAISED)


@transaction.atomic
def record_delivery(alert_id: UUID) -> None:
    """Tell the alert's viewers that more phones have it."""
    save_change(lock_alert(alert_id))


def _get_responder_parameters(alert: Alert) -> dict[str, UUID | None]:
    return {
        "organisation_id": alert.organisation_id,
        "site_id": alert.site_id,
        "raiser_id": alert.raised_by_id,
    }


def _get_user_ids(alert: Alert, role: Role) -> list[UUID]:
    users = User.objects.for_organisation(alert.organisation_id).filter(role=role, is_active=True)
    return list(users.exclude(id=alert.raised_by_id).values_list("id", flat=True))
