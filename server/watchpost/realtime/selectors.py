from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import F, Lookup, Q
from django.utils import timezone

from watchpost.accounts.models import DeviceSession, User
from watchpost.core.prepared_queries import Parameter, PreparedModelQuery
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.models import Delivery, Presence
from watchpost.realtime.registry import Notification

# A delivery younger than this is probably in flight, or in a batch of confirmations.
RESEND_DELAY = timedelta(seconds=1)
NOTICE_LIFETIME = timedelta(hours=24)
PRESENCE_LIFETIME = timedelta(seconds=6)
MAX_PENDING_NOTICE_COUNT = 200

PENDING_NOTICE_QUERY = PreparedModelQuery(
    Delivery.objects.filter(
        user_id=Parameter("user_id"),
        topic__in=NoticeTopic.values,
        is_pending=True,
        sent_at__gte=Parameter("min_sent_at"),
    ).order_by("sent_at")[:MAX_PENDING_NOTICE_COUNT]
)


class IsAnyOf(Lookup[Any]):
    """`lhs = ANY(array)`. `__in` binds one parameter per id, which is slow for thousands."""

    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        lhs_sql, lhs_params = self.process_lhs(compiler, connection)
        array = self.rhs if isinstance(self.rhs, Parameter) else list(self.rhs)
        return f"{lhs_sql} = ANY(%s)", (*lhs_params, array)


class Account(NamedTuple):
    role: str
    site_id: UUID | None
    must_change_password: bool


def get_accounts_by_session_id(session_ids: Collection[UUID]) -> dict[UUID, Account]:
    """Return the account behind each of `session_ids` that is still valid."""
    sessions = DeviceSession.objects.active().filter(IsAnyOf(F("id"), session_ids))
    rows = sessions.values_list(
        "id", "user__role", "user__current_site_id", "user__must_change_password"
    )
    return {row[0]: Account(*row[1:]) for row in rows}


def get_overdue_notifications(user_ids: Collection[UUID]) -> dict[Notification, list[UUID]]:
    """Return the notifications that `user_ids` have yet to confirm, with their recipients."""
    rows = (
        Delivery.objects.filter(is_pending=True)
        .exclude(get_expired_notice_filter())
        .filter(IsAnyOf(F("user_id"), user_ids), sent_at__lte=timezone.now() - RESEND_DELAY)
        .order_by("sent_at")
        .values_list("user_id", *Notification._fields)
    )
    recipient_ids: dict[Notification, list[UUID]] = defaultdict(list)
    for user_id, *content in rows:
        recipient_ids[Notification(*content)].append(user_id)
    return recipient_ids


def get_pending_notices(user: User) -> list[Delivery]:
    min_sent_at = timezone.now() - NOTICE_LIFETIME
    return PENDING_NOTICE_QUERY.fetch_instances(user_id=user.id, min_sent_at=min_sent_at)


def get_connected_user_ids(organisation_id: UUID) -> set[UUID]:
    """Return the users with a socket on any web process, as of the last few seconds."""
    user_id_lists = Presence.objects.filter(
        organisation_id=organisation_id, seen_at__gte=timezone.now() - PRESENCE_LIFETIME
    ).values_list("user_ids", flat=True)
    return set().union(*user_id_lists)


def get_expired_notice_filter() -> Q:
    return Q(topic__in=NoticeTopic.values, sent_at__lt=timezone.now() - NOTICE_LIFETIME)
