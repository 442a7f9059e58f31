"""Socket events and notices about visitors."""

from rest_framework import serializers

from watchpost.core.roles import RESPONDER_ROLES, SUPERVISOR_ROLES
from watchpost.realtime.audiences import Audience
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.events import EventSerializer, EventTypeField
from watchpost.realtime.publishing import publish_event
from watchpost.realtime.services import send_notice
from watchpost.visitors.choices import VisitorStatus
from watchpost.visitors.models import Visitor

# A lock screen shows these, so they omit the purpose and the reject reason.
NOTICE_TEMPLATES: dict[str, tuple[str, str]] = {
    VisitorStatus.APPROVED: ("Visit approved", "{name} can visit {site}."),
    VisitorStatus.REJECTED: ("Visit rejected", "{name} can't visit {site}. Open to see why."),
    VisitorStatus.CHECKED_IN: ("Your visitor has arrived", "{name} has checked in at {site}."),
}


class VisitorUpdateEventSerializer(EventSerializer):
    type = EventTypeField("visitor:update")
    visitor_id = serializers.UUIDField()


def publish_update(visitor: Visitor) -> None:
    audience = Audience(
        organisation_id=visitor.organisation_id,
        user_ids=frozenset({visitor.requester_id}),
        roles=SUPERVISOR_ROLES,
        site_id=visitor.site_id,
        site_roles=RESPONDER_ROLES,
    )
    publish_event(VisitorUpdateEventSerializer.build_event(visitor_id=visitor.id), audience)


def notify_requester(visitor: Visitor) -> None:
    """Send a notice of a decision or an arrival, unless the requester is the actor."""
    if visitor.status not in NOTICE_TEMPLATES or visitor.acted_by_id == visitor.requester_id:
        return
    title, body = NOTICE_TEMPLATES[visitor.status]
    send_notice(
        organisation_id=visitor.organisation_id,
        user_ids=[visitor.requester_id],
        topic=NoticeTopic.VISITOR,
        subject_id=visitor.id,
        title=title,
        body=body.format(name=visitor.name, site=visitor.site.name),
    )
