"""Changes to musters. A check-in locks its roll entry first, and the muster's row last."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.core.codes import normalise_qr_value
from watchpost.core.errors import ConflictError
from watchpost.core.prepared_queries import execute_prepared
from watchpost.musters import events, selectors
from watchpost.musters.choices import MusterCheckInMethod
from watchpost.musters.models import Muster, RollEntry
from watchpost.sites.models import Site
from watchpost.visitors.selectors import get_checked_in_visitors

CLOSED_MESSAGE = "This muster has closed."
INSERT_BATCH_SIZE = 1000

# One statement, so that thousands of check-ins hold the muster's row across no round trip.
CHECK_IN_SQL = """
    WITH entry AS (
        INSERT INTO musters_rollentry (
            id, muster_id, user_id, name, role, checked_in_at, received_at, method, host,
            is_expected
        )
        VALUES (gen_random_uuid(), %s, %s, %s, %s, %s, %s, %s, '', false)
        ON CONFLICT (user_id, muster_id) DO UPDATE SET
            checked_in_at = excluded.checked_in_at,
            received_at = excluded.received_at,
            method = excluded.method
        WHERE musters_rollentry.checked_in_at IS NULL
        RETURNING is_expected
    )
    UPDATE musters_muster AS muster SET
        present_count = present_count + 1,
        missing_count = missing_count - entry.is_expected::int,
        version = version + 1
    FROM entry WHERE muster.id = %s
    RETURNING present_count, missing_count, version
"""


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
    users = User.objects.filter(current_site=site, is_active=True).only(
        "name", "organisation_id", "role"
    )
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
    events.announce_start(muster, list(users))
    return muster, True


@transaction.atomic
def close_muster(*, supervisor: User, muster: Muster) -> None:
    is_changed = Muster.objects.filter(id=muster.id, closed_at=None).update(
        closed_at=timezone.now(), closed_by=supervisor, version=F("version") + 1
    )
    if is_changed:
        muster.refresh_from_db()
        events.announce_close(muster)


def check_in(*, user: User, muster_id: UUID, at: datetime, code: str | None = None) -> Muster:
    """Return the muster as `selectors.get_muster` would after the check-in."""
    muster = selectors.get_muster(user, muster_id)
    if code is not None and normalise_qr_value(code) != muster.assembly_qr_value:
        raise ValidationError(f"That isn't the assembly point code for {muster.site_name}.")
    if muster.checked_in_at:
        return muster
    now = timezone.now()
    at = _clamp_time(muster, at, now)
    method = MusterCheckInMethod.BUTTON if code is None else MusterCheckInMethod.CODE
    rows = execute_prepared(
        CHECK_IN_SQL, [muster.id, user.id, user.name, user.role, at, now, method.value, muster.id]
    )
    if not rows:  # A concurrent request checked the user in first.
        return selectors.get_muster(user, muster_id)
    muster.present_count, muster.missing_count, muster.version = rows[0]
    muster.is_on_roll, muster.checked_in_at, muster.check_in_method = True, at, method
    events.publish_progress(muster)
    return muster


def check_in_at_site(*, user: User, site: Site, at: datetime) -> Muster:
    """Check in for a phone that was offline when the muster started, and so has no id for it."""
    muster = selectors.find_muster_at_time(site, min(at, timezone.now()))
    if muster is None:
        raise ConflictError(f"There was no muster at {site.name} at that time.")
    return check_in(user=user, muster_id=muster.id, at=at)


@transaction.atomic
def mark_present(*, supervisor: User, muster: Muster, entry_id: UUID, at: datetime) -> None:
    entry = get_object_or_404(muster.entries.select_for_update(), id=entry_id)
    if entry.checked_in_at:
        return
    entry.received_at = timezone.now()
    entry.checked_in_at = _clamp_time(muster, at, entry.received_at)
    entry.method, entry.marked_by = MusterCheckInMethod.SUPERVISOR, supervisor
    entry.save()
    _adjust_counts(muster, present_delta=1)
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
    _adjust_counts(muster, present_delta=-1)
    if entry.user_id:
        events.publish_user_update(muster, entry.user_id)


def _clamp_time(muster: Muster, at: datetime, now: datetime) -> datetime:
    """A check-in that was made while the muster was open counts, however late it arrives."""
    at = max(muster.started_at, min(at, now))
    if muster.closed_at and at > muster.closed_at:
        raise ConflictError(CLOSED_MESSAGE)
    return at


def _adjust_counts(muster: Muster, *, present_delta: int) -> None:
    Muster.objects.filter(id=muster.id).update(
        present_count=F("present_count") + present_delta,
        missing_count=F("missing_count") - present_delta,
        version=F("version") + 1,
    )
    muster.refresh_from_db(fields=["present_count", "missing_count", "version"])
    events.publish_progress(muster)
