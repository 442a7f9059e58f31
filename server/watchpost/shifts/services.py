"""Changes to shifts. Each locks the user's row, which orders it against pings and site changes."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from watchpost.accounts.hooks import account_changed
from watchpost.accounts.models import User
from watchpost.accounts.selectors import lock_user
from watchpost.core.errors import ConflictError
from watchpost.core.roles import RESPONDER_ROLES
from watchpost.shifts.events import publish_shift_update
from watchpost.shifts.hooks import shift_started
from watchpost.shifts.locations import remove_live_position
from watchpost.shifts.models import Shift
from watchpost.shifts.selectors import find_open_shift
from watchpost.sites.models import Site


@transaction.atomic
def start_shift(*, user: User, site: Site) -> Shift:
    lock_user(user)
    check_site_change(user, site.id)
    if shift := find_open_shift(user):
        return shift
    shift = Shift.objects.create(organisation_id=user.organisation_id, user=user, site=site)
    user.current_site = site
    user.save(update_fields=["current_site"])
    account_changed.run(user)
    shift_started.run(shift)
    publish_shift_update(shift)
    return shift


@transaction.atomic
def set_location_sharing(*, user: User, share_location: bool) -> Shift | None:
    lock_user(user)
    shift = find_open_shift(user)
    if shift is None and share_location:
        raise ConflictError("Start your shift before sharing your location.")
    if shift is None or shift.share_location == share_location:
        return shift
    shift.share_location = share_location
    shift.save(update_fields=["share_location"])
    remove_live_position(shift)
    account_changed.run(user)
    publish_shift_update(shift)
    return shift


@transaction.atomic
def end_shift(*, user: User, ended_by: User | None = None) -> None:
    lock_user(user)
    shift = find_open_shift(user)
    if shift is None:
        return
    shift.ended_at = timezone.now()
    shift.ended_by = ended_by
    shift.save(update_fields=["ended_at", "ended_by"])
    remove_live_position(shift)
    account_changed.run(user)
    publish_shift_update(shift)


@transaction.atomic
def end_forgotten_shift(*, shift: Shift, supervisor: User) -> None:
    """End `shift` on its user's behalf. A shift that they have started since stays open."""
    lock_user(shift.user)
    if find_open_shift(shift.user) == shift:
        end_shift(user=shift.user, ended_by=supervisor)


def check_site_change(user: User, site_id: UUID) -> None:
    shift = find_open_shift(user)
    if shift is not None and shift.site_id != site_id:
        raise ConflictError(f"You're on shift at {shift.site.name}. End that shift first.")


def end_shift_after_last_session(user: User, session_ids: list[UUID]) -> None:
    """Ignore sessions unused in this shift, which a reinstall or an offline sign-out leaves."""
    shift = find_open_shift(user)
    if shift and not user.sessions.active().used_since(shift.started_at).exists():
        end_shift(user=user)


def end_shift_if_ineligible(user: User) -> None:
    if not user.is_active or user.role not in RESPONDER_ROLES:
        end_shift(user=user)
