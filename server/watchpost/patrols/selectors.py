from collections.abc import Iterable
from datetime import datetime, time, timedelta
from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.patrols import rules
from watchpost.patrols.choices import PatrolStatus, PatrolView
from watchpost.patrols.models import MAX_WINDOW_MIN, CheckIn, PatrolRun, RunCheckpoint
from watchpost.sites.models import Site

MAX_WINDOW = timedelta(minutes=MAX_WINDOW_MIN)
# Longer than any run stays scheduled or in progress. It bounds the index scan.
MAX_CURRENT_RUN_AGE = timedelta(days=2)

VIEW_FILTERS = {
    PatrolView.ACTIVE: Q(status=PatrolStatus.IN_PROGRESS),
    PatrolView.UPCOMING: Q(status=PatrolStatus.SCHEDULED, is_superseded=False),
    PatrolView.RECENT: Q(status__in=[PatrolStatus.COMPLETED, PatrolStatus.MISSED]),
    PatrolView.MISSED: Q(status=PatrolStatus.MISSED),
    PatrolView.FLAGGED: Q(flagged_count__gt=0),
}


def get_runs(
    organisation_id: UUID, *, view: PatrolView, site_id: UUID | None = None
) -> QuerySet[PatrolRun]:
    """Return the runs in `view`, nearest to now first, ready for PatrolRunSummarySerializer."""
    runs: QuerySet[PatrolRun] = (
        PatrolRun.objects.for_organisation(organisation_id).visible().filter(VIEW_FILTERS[view])
    )
    if site_id:
        runs = runs.filter(site_id=site_id)
    time_order = "scheduled_at" if view == PatrolView.UPCOMING else "-scheduled_at"
    return runs.select_related("site", "officer").order_by(time_order, "id")


def get_missed_runs_today(organisation_id: UUID, sites: Iterable[Site]) -> QuerySet[PatrolRun]:
    """Return the missed runs of `sites` whose window ended today, in each site's time zone."""
    day_starts = _get_day_starts(sites)
    return get_runs(organisation_id, view=PatrolView.MISSED).filter(
        _build_today_filter(day_starts, site_field="site_id", time_field="window_ends_at"),
        scheduled_at__gte=min(day_starts, default=timezone.now()) - MAX_WINDOW,
    )


def get_flagged_check_ins_today(organisation_id: UUID, sites: Iterable[Site]) -> QuerySet[CheckIn]:
    """Return today's flagged check-ins, newest first, ready for FlaggedCheckInSerializer."""
    day_starts = _get_day_starts(sites)
    return (
        CheckIn.objects.for_organisation(organisation_id)
        .filter(
            _build_today_filter(day_starts, site_field="run__site_id", time_field="at"),
            flag_reason__isnull=False,
            at__gte=min(day_starts, default=timezone.now()),
        )
        .select_related("run__officer", "run_checkpoint")
        .order_by("-at", "id")
    )


def get_readable_runs(user: User) -> QuerySet[PatrolRun]:
    """Return the runs that `user` may open, ready for PatrolRunSerializer."""
    runs: QuerySet[PatrolRun] = PatrolRun.objects.for_organisation(user.organisation_id)
    if user.role not in SUPERVISOR_ROLES:
        runs = runs.filter(officer=user)
    checkpoints = Prefetch("checkpoints", RunCheckpoint.objects.select_related("check_in"))
    return runs.select_related("site", "officer").prefetch_related(checkpoints)


def get_current_runs(user: User) -> QuerySet[PatrolRun]:
    """Return the runs that the phone of `user` needs offline, earliest first."""
    runs = get_readable_runs(user).filter(
        VIEW_FILTERS[PatrolView.ACTIVE] | VIEW_FILTERS[PatrolView.UPCOMING],
        officer=user,
        scheduled_at__gte=timezone.now() - MAX_CURRENT_RUN_AGE,
    )
    return runs.order_by("scheduled_at", "id")


def _get_day_starts(sites: Iterable[Site]) -> dict[datetime, list[UUID]]:
    """Group the ids of `sites` by the time at which their local day began."""
    day_starts: dict[datetime, list[UUID]] = {}
    for site in sites:
        today = timezone.localdate(timezone=site.zone_info)
        day_start = rules.calculate_start(today, time.min, site.zone_info)
        day_starts.setdefault(day_start, []).append(site.id)
    return day_starts


def _build_today_filter(
    day_starts: dict[datetime, list[UUID]], *, site_field: str, time_field: str
) -> Q:
    condition = Q(pk__in=[])
    for day_start, site_ids in day_starts.items():
        condition |= Q(**{f"{site_field}__in": site_ids, f"{time_field}__gte": day_start})
    return condition
