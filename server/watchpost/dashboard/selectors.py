from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet

from watchpost.accounts.models import User
from watchpost.alerts.selectors import get_visible_alerts
from watchpost.incidents.selectors import get_visible_open_incidents
from watchpost.patrols import selectors as patrol_selectors
from watchpost.patrols.choices import PatrolView
from watchpost.realtime.selectors import IsAnyOf, get_connected_user_ids
from watchpost.shifts.models import LivePosition, Shift
from watchpost.sites.models import Site

MAX_ROW_COUNT = 5
MAX_POSITION_COUNT = 1000


def get_dashboard(user: User, *, site_id: UUID | None = None) -> dict[str, Any]:
    """Return the fields of DashboardSerializer, in a constant number of queries."""
    organisation_id = user.organisation_id
    site_filter = {"site_id": site_id} if site_id else {}
    sites = Site.objects.for_organisation(organisation_id)
    sites = sites.filter(id=site_id) if site_id else sites
    shifts = _get_open_shifts(organisation_id, site_id)
    shift_user_ids = set(shifts.values_list("user_id", flat=True))
    active_runs = patrol_selectors.get_runs(
        organisation_id, view=PatrolView.ACTIVE, site_id=site_id
    )
    missed_runs = patrol_selectors.get_missed_runs_today(organisation_id, sites)
    flagged_check_ins = patrol_selectors.get_flagged_check_ins_today(organisation_id, sites)
    return {
        "open_alert_count": get_visible_alerts(user).filter(is_active=True, **site_filter).count(),
        "open_incident_count": get_visible_open_incidents(user).filter(**site_filter).count(),
        "active_run_count": active_runs.count(),
        "on_shift_count": len(shift_user_ids),
        "disconnected_count": len(shift_user_ids - get_reachable_user_ids(user)),
        "active_runs": active_runs[:MAX_ROW_COUNT],
        "missed_run_count": missed_runs.count(),
        "missed_runs": missed_runs[:MAX_ROW_COUNT],
        "flagged_check_in_count": flagged_check_ins.count(),
        "flagged_check_ins": flagged_check_ins[:MAX_ROW_COUNT],
        "positions": _get_positions(shifts),
    }


def list_open_shifts(
    organisation_id: UUID,
    *,
    connected_user_ids: set[UUID],
    site_id: UUID | None = None,
    search: str = "",
    is_disconnected: bool = False,
) -> QuerySet[Shift]:
    shifts = _get_open_shifts(organisation_id, site_id)
    if search:
        shifts = shifts.filter(user__name__icontains=search)
    if is_disconnected:
        shifts = shifts.exclude(IsAnyOf(F("user_id"), connected_user_ids))
    shifts = shifts.select_related("user", "site", "live_position")
    return shifts.annotate(user_name=F("user__name")).order_by("user_name", "id")


def _get_open_shifts(organisation_id: UUID, site_id: UUID | None) -> QuerySet[Shift]:
    shifts: QuerySet[Shift] = Shift.objects.for_organisation(organisation_id).open()
    return shifts.filter(site_id=site_id) if site_id else shifts


def _get_positions(shifts: QuerySet[Shift]) -> QuerySet[LivePosition, Any]:
    positions = LivePosition.objects.filter(shift__in=shifts).order_by("-at")
    return positions.values(
        "lat", "lng", "accuracy_m", "at", user_id=F("shift__user"), name=F("shift__user__name")
    )[:MAX_POSITION_COUNT]


def get_reachable_user_ids(viewer: User) -> set[UUID]:
    """Include `viewer`, who is online even if the presence sweep has yet to record their socket."""
    return {viewer.id, *get_connected_user_ids(viewer.organisation_id)}
