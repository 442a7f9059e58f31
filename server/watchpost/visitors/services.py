from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.errors import ConflictError
from watchpost.sites.models import Site
from watchpost.visitors import events
from watchpost.visitors.choices import VisitorAction, VisitorStatus
from watchpost.visitors.models import Visitor
from watchpost.visitors.rules import TRANSITIONS, check_transition


@transaction.atomic
def create_visitor(
    *, user: User, id: UUID, site: Site, expected_at: datetime | None = None, **details: str
) -> tuple[Visitor, bool]:
    """Return the visitor and whether it is new. A repeat of `id` by `user` changes nothing.

    Without `expected_at` the visitor is a walk-in, whom `user` approves and checks in at once.
    """
    visitor, is_new = Visitor.objects.get_or_create(
        id=id,
        defaults={
            "organisation_id": user.organisation_id,
            "site": site,
            "requester": user,
            "acted_by": user,
            "expected_at": expected_at or timezone.now(),
            "is_walk_in": expected_at is None,
            **details,
        },
    )
    if visitor.requester_id != user.id:
        raise ConflictError("This visit couldn't be saved. Close the form and try again.")
    if is_new:
        visitor.timeline.create(status=visitor.status, actor=user, at=visitor.acted_at)
        if visitor.is_walk_in:
            _set_status(visitor, VisitorStatus.APPROVED, user)
            _set_status(visitor, VisitorStatus.CHECKED_IN, user)
        events.publish_update(visitor)
    return visitor, is_new


@transaction.atomic
def apply_action(*, visitor_id: UUID, user: User, action: VisitorAction, reason: str = "") -> None:
    # The second of two concurrent actions waits for the row, then reads the first one's result.
    # A join would drop the row when PostgreSQL rechecks it against a changed `acted_by`.
    visitors = Visitor.objects.for_organisation(user.organisation_id).select_for_update()
    visitor = get_object_or_404(visitors, id=visitor_id)
    check_transition(visitor, action, user)
    visitor.reject_reason = reason
    _set_status(visitor, TRANSITIONS[action].target, user)
    events.publish_update(visitor)
    events.notify_requester(visitor)


def _set_status(visitor: Visitor, status: VisitorStatus, user: User) -> None:
    visitor.status = status
    visitor.acted_by = user
    visitor.acted_at = timezone.now()
    visitor.save(update_fields=["status", "reject_reason", "acted_by", "acted_at"])
    visitor.timeline.create(status=status, actor=user, at=visitor.acted_at)
