from datetime import datetime

from django.db import transaction
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.accounts.selectors import lock_user
from watchpost.core.errors import ConflictError
from watchpost.shifts.events import publish_position
from watchpost.shifts.models import LivePosition, LocationPing, Shift
from watchpost.shifts.selectors import find_open_shift


@transaction.atomic
def record_ping(*, user: User, lat: float, lng: float, accuracy_m: float, at: datetime) -> None:
    # Without the lock, a ping could restore the position that a concurrent opt-out removed.
    lock_user(user)
    shift = find_open_shift(user)
    if shift is None or not shift.share_location:
        raise ConflictError("Location sharing is off.")

    # A time in the future would outrank every later ping, and freeze the position.
    at = min(at, timezone.now())
    values = {"lat": lat, "lng": lng, "accuracy_m": accuracy_m, "at": at}
    LocationPing.objects.create(shift=shift, **values)
    if LivePosition.objects.filter(shift=shift, at__gt=at).exists():
        return
    position = LivePosition(shift=shift, **values)
    position.save()
    publish_position(shift, position)


def remove_live_position(shift: Shift) -> None:
    deleted_count, _ = LivePosition.objects.filter(shift=shift).delete()
    if deleted_count:
        publish_position(shift, None)
