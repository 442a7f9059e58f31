"""What phones are told about musters. Nothing here depends on who has raised a duress alert."""

from collections.abc import Iterable
from uuid import UUID

from rest_framework import serializers

from watchpost.accounts.models import User
from watchpost.core.roles import ALL_ROLES, SUPERVISOR_ROLES
from watchpost.musters.models import Muster
from watchpost.musters.selectors import get_muster
from watchpost.musters.serializers import MusterSerializer
from watchpost.realtime.audiences import Audience
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.coalescing import publish_latest_event
from watchpost.realtime.events import EventSerializer, EventTypeField
from watchpost.realtime.publishing import publish_event
from watchpost.realtime.services import cancel_deliveries, send_notice


class MusterProgressEventSerializer(EventSerializer):
    type = EventTypeField("muster:progress")
    muster_id = serializers.UUIDField()
    version = serializers.IntegerField()
    present_count = serializers.IntegerField()
    missing_count = serializers.IntegerField()


class MusterStartEventSerializer(EventSerializer):
    type = EventTypeField("muster:start")
    muster = MusterSerializer()


class MusterUpdateEventSerializer(EventSerializer):
    type = EventTypeField("muster:update")


def announce_start(muster: Muster, users: list[User]) -> None:
    recipient_ids = {user.id for user in users} - {muster.started_by_id}
    _publish_start(muster, [user for user in users if user.role not in SUPERVISOR_ROLES])
    _send_notice(
        muster,
        recipient_ids,
        title=f"Muster at {muster.site.name}",
        body="Go to the assembly point and check in.",
    )
    _publish_site_update(muster, notified_user_ids=recipient_ids)


def announce_close(muster: Muster) -> None:
    """Notify those who still see the banner. A notice is resent until their phone has it."""
    missing_entries = muster.entries.filter(checked_in_at=None, user__isnull=False)
    recipient_ids = set(missing_entries.values_list("user_id", flat=True)) - {muster.closed_by_id}
    cancel_deliveries(topic=NoticeTopic.MUSTER, subject_id=muster.id)
    _send_notice(
        muster,
        recipient_ids,
        title=f"Muster closed at {muster.site.name}",
        body="You weren't checked in. Tell a supervisor where you are.",
    )
    _publish_site_update(muster, notified_user_ids=recipient_ids)


def publish_progress(muster: Muster) -> None:
    """Send the counts to supervisors only, so that a check-in makes no other phone refetch."""
    event = MusterProgressEventSerializer.build_event(
        muster_id=muster.id,
        version=muster.version,
        present_count=muster.present_count,
        missing_count=muster.missing_count,
    )
    audience = Audience.for_roles(muster.organisation_id, SUPERVISOR_ROLES)
    publish_latest_event(event, audience, record_id=muster.id, version=muster.version)


def publish_user_update(muster: Muster, user_id: UUID) -> None:
    audience = Audience.for_users(muster.organisation_id, [user_id])
    publish_event(MusterUpdateEventSerializer.build_event(), audience)


def _publish_start(muster: Muster, users: list[User]) -> None:
    """Send the muster ahead of its notice, so that the phones of `users` need not fetch it."""
    if users:
        # It is the same for all of them, because none is a supervisor or has checked in.
        event = MusterStartEventSerializer.build_event(muster=get_muster(users[0], muster.id))
        user_ids = [user.id for user in users]
        publish_event(event, Audience.for_users(muster.organisation_id, user_ids))


def _send_notice(muster: Muster, user_ids: Iterable[UUID], *, title: str, body: str) -> None:
    send_notice(
        organisation_id=muster.organisation_id,
        user_ids=user_ids,
        topic=NoticeTopic.MUSTER,
        subject_id=muster.id,
        title=title,
        body=body,
    )


def _publish_site_update(muster: Muster, *, notified_user_ids: Iterable[UUID]) -> None:
    """A notice already makes a phone refetch, so `notified_user_ids` are left out."""
    audience = Audience(
        organisation_id=muster.organisation_id,
        roles=SUPERVISOR_ROLES,
        site_id=muster.site_id,
        site_roles=ALL_ROLES,
        excluded_user_ids=frozenset(notified_user_ids),
    )
    publish_event(MusterUpdateEventSerializer.build_event(), audience)
