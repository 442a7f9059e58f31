"""Rules that need no database."""

from datetime import UTC, date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from watchpost.patrols.choices import FlagReason, PatrolAction, PatrolStatus
from watchpost.patrols.models import PatrolRun

MAX_DISTANCE_M = 50


def calculate_start(local_date: date, start_time: time, zone_info: ZoneInfo) -> datetime:
    """Return the UTC time of `start_time` on `local_date`.

    A time that occurs twice resolves to the first, and a skipped time moves forward by the gap.
    """
    return datetime.combine(local_date, start_time, zone_info).astimezone(UTC)


def get_flag_reason(*, distance_m: float | None, is_mocked: bool) -> FlagReason | None:
    if distance_m is None:
        return FlagReason.NO_LOCATION
    if is_mocked:
        return FlagReason.MOCKED_LOCATION
    return FlagReason.TOO_FAR if distance_m > MAX_DISTANCE_M else None


def get_allowed_actions(run: PatrolRun, user_id: UUID) -> list[PatrolAction]:
    """Return the actions that `run.status` allows. The phone applies the window to START."""
    if run.officer_id != user_id:
        return []
    if run.status == PatrolStatus.IN_PROGRESS:
        return [PatrolAction.CHECK_IN, PatrolAction.FINISH]
    if run.status == PatrolStatus.SCHEDULED and not run.is_superseded:
        return [PatrolAction.START]
    return []
