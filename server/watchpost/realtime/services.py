"""Deliveries: notifications that are stored, published, and resent until a phone confirms them."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import Case, F, QuerySet, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.prepared_queries import execute_prepared
from watchpost.realtime import selectors
from watchpost.realtime.audiences import Audience
from watchpost.realtime.choices import DeliveryReason, NoticeTopic
from watchpost.realtime.events import Event, NoticeEventSerializer
from watchpost.realtime.models import (
    MAX_NOTICE_BODY_LENGTH,
    MAX_NOTICE_TITLE_LENGTH,
    Delivery,
    Presence,
)
from watchpost.realtime.publishing import publish_event
from watchpost.realtime.registry import Notification, topics

# `bulk_create` cannot increment on conflict. Like every write here, it locks rows in user order.
UPSERT_DELIVERIES_SQL = """
    INSERT INTO realtime_delivery AS delivery
        (user_id, subject_id, topic, sequence, reason, title, body, is_pending, sent_at)
    SELECT user_id, %(subject_id)s, %(topic)s, 1, %(reason)s, %(title)s, %(body)s, true, %(now)s
    FROM unnest(%(user_ids)s::uuid[]) AS user_id
    ORDER BY user_id
    ON CONFLICT (subject_id, topic, user_id) DO UPDATE SET
        sequence = delivery.sequence + 1,
        reason = excluded.reason,
        title = excluded.title,
        body = excluded.body,
        is_pending = true,
        sent_at = excluded.sent_at
    RETURNING user_id, sequence
"""


class Confirmation(NamedTuple):
    user_id: UUID
    subject_id: UUID
    sequence: int


def send_deliveries(
    *,
    organisation_id: UUID,
    user_ids: Iterable[UUID],
    topic: str,
    subject_id: UUID,
    build_event: Callable[[Notification], Event],
    reason: str = DeliveryReason.RAISED,
    title: str = "",
    body: str = "",
) -> None:
    """Store the next notification about `subject_id` for each user, and publish it on commit."""
    unique_user_ids = list(set(user_ids))
    if not unique_user_ids:
        return
    parameters: dict[str, Any] = {
        "user_ids": unique_user_ids,
        "subject_id": subject_id,
        "topic": str(topic),
        "reason": str(reason),
        "title": title,
        "body": body,
        "now": timezone.now(),
    }
    user_ids_by_sequence: dict[int, list[UUID]] = defaultdict(list)
    for user_id, sequence in execute_prepared(UPSERT_DELIVERIES_SQL, parameters):
        user_ids_by_sequence[sequence].append(user_id)
    for sequence, recipient_ids in user_ids_by_sequence.items():
        event = build_event(Notification(topic, subject_id, sequence, reason, title, body))
        publish_event(event, Audience.for_users(organisation_id, recipient_ids))


def send_notice(
    *,
    organisation_id: UUID,
    user_ids: Iterable[UUID],
    topic: NoticeTopic,
    subject_id: UUID,
    title: str,
    body: str,
) -> None:
    """Notify `user_ids` without the siren, in one query. Long texts are truncated.

    It replaces a user's unconfirmed notice about `subject_id`, and is resent for 24 hours.
    """
    send_deliveries(
        organisation_id=organisation_id,
        user_ids=user_ids,
        topic=topic,
        subject_id=subject_id,
        build_event=build_notice_event,
        title=_truncate_text(title, MAX_NOTICE_TITLE_LENGTH),
        body=_truncate_text(body, MAX_NOTICE_BODY_LENGTH),
    )


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1] + "…"


def send_test_notice(*, user: User) -> None:
    send_notice(
        organisation_id=user.organisation_id,
        user_ids=[user.id],
        topic=NoticeTopic.TEST,
        subject_id=user.id,
        title="Test notification",
        body="Alerts can reach this phone.",
    )


def build_notice_event(notification: Notification) -> Event:
    return NoticeEventSerializer.build_event(notice=notification)


def cancel_deliveries(*, topic: str, subject_id: UUID, user_id: UUID | None = None) -> None:
    """Stop resending the notifications about a subject, to `user_id` or else to everyone."""
    pending = Delivery.objects.filter(topic=topic, subject_id=subject_id, is_pending=True)
    if user_id:
        pending = pending.filter(user_id=user_id)
    with transaction.atomic():
        delivery_ids = list(_lock_deliveries(pending).values_list("id", flat=True))
        Delivery.objects.filter(selectors.IsAnyOf(F("id"), delivery_ids)).update(is_pending=False)


def confirm_deliveries(confirmations: Iterable[Confirmation]) -> None:
    """Record that phones have received notifications. Unknown and repeated ones are ignored."""
    user_ids_by_key: dict[tuple[UUID, int], list[UUID]] = defaultdict(list)
    for confirmation in confirmations:
        user_ids_by_key[confirmation.subject_id, confirmation.sequence].append(confirmation.user_id)
    for (subject_id, sequence), user_ids in user_ids_by_key.items():
        # Handlers run after the rows are unlocked, because they may lock the subject.
        for topic in _mark_delivered(subject_id, sequence, user_ids):
            if on_delivered := topics[topic].on_delivered:
                on_delivered(subject_id)


@transaction.atomic
def _mark_delivered(subject_id: UUID, sequence: int, user_ids: list[UUID]) -> set[str]:
    """Return the topics in which this is some user's first confirmation of `subject_id`."""
    deliveries = Delivery.objects.filter(
        selectors.IsAnyOf(F("user_id"), user_ids), subject_id=subject_id, sequence__gte=sequence
    )
    rows = list(_lock_deliveries(deliveries).values_list("id", "topic", "first_delivered_at"))
    Delivery.objects.filter(selectors.IsAnyOf(F("id"), [row[0] for row in rows])).update(
        # Confirming an earlier sequence leaves the latest one pending.
        is_pending=Case(When(sequence=sequence, then=False), default=F("is_pending")),
        first_delivered_at=Coalesce("first_delivered_at", timezone.now()),
    )
    return {topic for _, topic, first_delivered_at in rows if first_delivered_at is None}


def _lock_deliveries(deliveries: QuerySet[Delivery]) -> QuerySet[Delivery]:
    """Lock in user order, so that concurrent writes to one subject's rows cannot deadlock."""
    return deliveries.select_for_update().order_by("user_id")


def store_presence(
    process_id: UUID, user_ids_by_organisation_id: Mapping[UUID, list[UUID]]
) -> None:
    now = timezone.now()
    Presence.objects.bulk_create(
        [
            Presence(organisation_id=key, process_id=process_id, user_ids=user_ids, seen_at=now)
            for key, user_ids in user_ids_by_organisation_id.items()
        ],
        update_conflicts=True,
        unique_fields=["organisation", "process_id"],
        update_fields=["user_ids", "seen_at"],
    )


def expire_records() -> None:
    """Delete stale presence. Expired notices keep their rows, so that sequences never repeat."""
    Presence.objects.filter(seen_at__lt=timezone.now() - selectors.PRESENCE_LIFETIME).delete()
    Delivery.objects.filter(selectors.get_expired_notice_filter(), is_pending=True).update(
        is_pending=False
    )
