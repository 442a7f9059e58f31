"""Changes to musters. A check-in locks its roll entry first, and the muster's row last."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.core.codes import normalise_qr_value
from watchpost.core.errors import ConflictError
from watchpost.musters import events, selectors
from watchpost.musters.choices import MusterCheckInMethod
from watchpost.musters.models import Muster, RollEntry
from watchpost.sites.models import Site
from watchpost.visitors.selectors import get_checked_in_visitors

CLOSED_MESSAGE = "This muster has closed."
INSERT_BATCH_SIZE = 1000


@transaction.atomic
def start_muster(*, supervisor: User, site: Site) -> tuple[Muster, bool]:
    """Return the site's open muster, and whether this call started it."""
    muster, is_new = Muster.objects.get_or_create(
        organisation_id=site.organisation_id,
        site=site,
        closed_at=None,
        defaults={"started_by": supervisor, "assembly_qr_value": site.assembly_qr_value},
    )
    if not is_new:
        return muster, False
    users = User.objects.filter(current_site=site, is_active=True).only("name", "role")
    entries = [
        RollEntry(muster=muster, user=user, name=user.name, role=user.role) for user in users
    ]
    entries += [
        RollEntry(muster=muster, visitor=visitor, name=visitor.name, host=visitor.host)
        for visitor in get_checked_in_visitors(site.id)
    ]
    RollEntry.objects.bulk_create(entries, batch_size=INSERT_BATCH_SIZE)
    muster.missing_count = len(entries)
    muster.save(update_fields=["missing_count"])
    events.announce_start(muster, {user.id for user in users})
    return muster, True


@transaction.atomic
def close_muster(*, supervisor: User, muster: Muster) -> None:
    is_changed = Muster.objects.filter(id=muster.id, closed_at=None).update(
        closed_at=timezone.now(), closed_by=supervisor, version=F("version") + 1
    )
    if is_changed:
        muster.refresh_from_db()
        events.announce_close(muster)


@transaction.atomic
def check_in(*, user: User, muster: Muster, at: datetime, code: str | None = None) -> None:
    if code is not None and normalise_qr_value(code) != muster.assembly_qr_value:
        raise ValidationError(f"That isn't the assembly point code for {muster.site.name}.")
    method = MusterCheckInMethod.BUTTON if code is None else MusterCheckInMethod.CODE
    entry, _ = RollEntry.objects.get_or_create(
        muster=muster,
        user=user,
        defaults={"name": user.name, "role": user.role, "is_expected": False},
    )
    _record_presence(muster, entry, at=at, method=method)


def check_in_at_site(*, user: User, site: Site, at: datetime) -> Muster:
    """Check in for a phone that was offline when the muster started, and so has no id for it."""
    muster = selectors.find_muster_at_time(site, min(at, timezone.now()))
    if muster is None:
        raise ConflictError(f"There was no muster at {site.name} at that time.")
    check_in(user=user, muster=muster, at=at)
    return muster


@transaction.atomic
def mark_present(*, supervisor: User, muster: Muster, entry_id: UUID, at: datetime) -> None:
    entry = get_object_or_404(muster.entries, id=entry_id)
    _record_presence(
        muster, entry, at=at, method=MusterCheckInMethod.SUPERVISOR, marked_by=supervisor
    )
    if entry.user_id:
        events.publish_user_update(muster, entry.user_id)


@transaction.atomic
def mark_missing(*, muster: Muster, entry_id: UUID) -> None:
    """Undo `mark_present`."""
    entry = get_object_or_404(muster.entries.select_for_update(), id=entry_id)
    if entry.checked_in_at is None:
        return
    if muster.closed_at:
        raise ConflictError(CLOSED_MESSAGE)
    if entry.method != MusterCheckInMethod.SUPERVISOR:
        raise ConflictError(f"{entry.name} checked in on their own phone.")
    entry.checked_in_at = entry.received_at = entry.method = entry.marked_by = None
    entry.save()
    _adjust_counts(muster, present_delta=-1, missing_delta=1)
    if entry.user_id:
        events.publish_user_update(muster, entry.user_id)


def _record_presence(muster: Muster, entry: RollEntry, *, at: datetime, **fields: Any) -> None:
    """A check-in that was made while the muster was open counts, however late it arrives."""
    if entry.checked_in_at:
        return
    now = timezone.now()
    at = max(muster.started_at, min(at, now))
    if muster.closed_at and at > muster.closed_at:
        raise ConflictError(CLOSED_MESSAGE)
    # Of two concurrent check-ins for one entry, the condition lets only the first count.
    missing_entries = RollEntry.objects.filter(id=entry.id, checked_in_at=None)
    if missing_entries.update(checked_in_at=at, received_at=now, **fields):
        _adjust_counts(muster, present_delta=1, missing_delta=-1 if entry.is_expected else 0)


def _adjust_counts(muster: Muster, *, present_delta: int, missing_delta: int) -> None:
    Muster.objects.filter(id=muster.id).update(
        present_count=F("present_count") + present_delta,
        missing_count=F("missing_count") + missing_delta,
        version=F("version") + 1,
    )
    # Read after the commit, so that other check-ins wait on the muster's row for less time.
    transaction.on_commit(lambda: _publish_counts(muster), robust=True)


def _publish_counts(muster: Muster) -> None:
    muster.refresh_from_db(fields=["present_count", "missing_count", "version"])
    events.publish_progress(muster)
