"""Which alerts a user may see. Every read of alerts, in any app, starts here."""

from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet, Subquery

from watchpost.accounts.models import User
from watchpost.alerts.choices import AlertType, TimelineKind
from watchpost.alerts.models import DELIVERY_TOPIC, Alert, TimelineEntry
from watchpost.core.prepared_queries import Parameter, PreparedQuery
from watchpost.core.roles import RESPONDER_ROLES, Role
from watchpost.realtime.models import Delivery

MAX_LIVE_ALERT_COUNT = 200


def get_visible_alerts(user: User) -> QuerySet[Alert]:
    """Return the alerts that `user` may see, which never include their own duress alerts."""
    alerts = Alert.objects.for_organisation(user.organisation_id).exclude(
        raised_by=user, type=AlertType.DURESS
    )
    if user.must_change_password:
        return alerts.filter(raised_by=user)
    if user.role == Role.SUPERVISOR:
        return alerts
    if user.role == Role.OFFICER and user.current_site_id:
        return alerts.filter(Q(site_id=user.current_site_id) | _is_involved(user.id))
    # A union is read from the user's own few rows; an OR would scan the organisation's alerts.
    received_ids = Delivery.objects.filter(user=user, topic=DELIVERY_TOPIC).values("subject_id")
    return alerts.filter(id__in=user.raised_alerts.values("id").union(received_ids))


def get_duress_raiser_ids(viewer: User) -> set[UUID]:
    """Return the users whom nobody should call or message, because of an active duress alert.

    `viewer` is never among them, so the result cannot reveal their own alert on their phone.
    """
    alerts = Alert.objects.for_organisation(viewer.organisation_id).exclude(raised_by=viewer)
    duress_alerts = alerts.filter(is_active=True, type=AlertType.DURESS)
    return set(duress_alerts.values_list("raised_by_id", flat=True))


def get_live_alerts(user: User) -> QuerySet[Alert]:
    """Return the active alerts that `user` can see, with their delivery's sequence and reason."""
    # After an outage every phone asks at once, and most belong to staff who have no alert.
    if user.role not in RESPONDER_ROLES and not INVOLVED_ALERT_QUERY.fetch_rows(
        organisation_id=user.organisation_id, user_id=user.id
    ):
        return Alert.objects.none()
    delivery = _get_outer_delivery(user.id)
    alerts = get_visible_alerts(user).filter(is_active=True)
    alerts = alerts.annotate(
        sequence=Subquery(delivery.values("sequence")),
        reason=Subquery(delivery.values("reason")),
        is_involved=_is_involved(user.id),
    ).order_by("-is_involved", "-received_at")
    return load_summary(alerts)[:MAX_LIVE_ALERT_COUNT]


def load_summary(alerts: QuerySet[Alert]) -> QuerySet[Alert]:
    """Load what `AlertSerializer` reads, in a constant number of queries."""
    return alerts.select_related("site", "raised_by").prefetch_related(get_acks_prefetch())


def get_acks_prefetch() -> Prefetch[str]:
    acks = TimelineEntry.objects.filter(kind=TimelineKind.ACKNOWLEDGED).select_related("actor")
    return Prefetch("timeline", acks, to_attr="acks")


def _get_outer_delivery(user_id: UUID | Parameter) -> QuerySet[Delivery]:
    return Delivery.objects.filter(user_id=user_id, topic=DELIVERY_TOPIC, subject_id=OuterRef("id"))


def _is_involved(user_id: UUID | Parameter) -> Q:
    return Q(raised_by_id=user_id) | Q(Exists(_get_outer_delivery(user_id)))


INVOLVED_ALERT_QUERY = PreparedQuery(
    Alert.objects.filter(
        _is_involved(Parameter("user_id")),
        organisation_id=Parameter("organisation_id"),
        is_active=True,
    ).values_list("id")[:1]
)
