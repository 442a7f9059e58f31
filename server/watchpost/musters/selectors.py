from datetime import datetime, timedelta
from typing import LiteralString
from uuid import UUID

from django.db.models import Q, QuerySet
from django.http import Http404

from watchpost.accounts.models import User
from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.musters.choices import RollStatus
from watchpost.musters.models import Muster, RollEntry
from watchpost.sites.models import Site

MAX_CLOCK_SKEW = timedelta(minutes=2)

# Raw, because building this query in the ORM costs more than the rest of a check-in.
MUSTERS_SQL = """
    SELECT
        muster.*,
        site.name AS site_name,
        starter.name AS started_by_name,
        closer.name AS closed_by_name,
        entry.id IS NOT NULL AS is_on_roll,
        entry.checked_in_at,
        entry.method AS check_in_method,
        %(is_supervisor)s AS is_viewer_supervisor
    FROM musters_muster AS muster
    JOIN sites_site AS site ON site.id = muster.site_id
    JOIN accounts_user AS starter ON starter.id = muster.started_by_id
    LEFT JOIN accounts_user AS closer ON closer.id = muster.closed_by_id
    LEFT JOIN musters_rollentry AS entry
        ON entry.muster_id = muster.id AND entry.user_id = %(user_id)s
    WHERE muster.organisation_id = %(organisation_id)s AND {condition}
    ORDER BY muster.started_at DESC
"""


def get_muster(user: User, muster_id: UUID) -> Muster:
    """Return the muster as `user` sees it, for MusterSerializer, or raise Http404."""
    musters = _query_musters(user, "muster.id = %(id)s", id=muster_id)
    if not musters:
        raise Http404
    return musters[0]


def list_musters(user: User, muster_ids: list[UUID]) -> list[Muster]:
    return _query_musters(user, "muster.id = ANY(%(ids)s)", ids=muster_ids)


def list_open_musters(user: User) -> list[Muster]:
    """Every site's open muster, because a user may be at a site that is not their current one."""
    return _query_musters(user, "muster.closed_at IS NULL")


def filter_closed_musters(user: User, *, site_id: UUID | None = None) -> QuerySet[Muster]:
    """Return the history of `user` for paging. `list_musters` annotates a page."""
    musters: QuerySet[Muster] = Muster.objects.for_organisation(user.organisation_id)
    if user.role not in SUPERVISOR_ROLES:
        musters = musters.filter(entries__user=user)
    if site_id:
        musters = musters.filter(site_id=site_id)
    return musters.filter(closed_at__isnull=False).only("started_at").order_by("-started_at")


def find_muster_at_time(site: Site, at: datetime) -> Muster | None:
    """Return the muster that was open at `site` at the device's time `at`."""
    musters = Muster.objects.filter(Q(closed_at=None) | Q(closed_at__gte=at), site=site)
    muster = musters.order_by("started_at").first()
    return muster if muster and at >= muster.started_at - MAX_CLOCK_SKEW else None


def list_roll(muster: Muster, *, status: str, search: str = "") -> QuerySet[RollEntry]:
    entries = muster.entries.filter(checked_in_at__isnull=status == RollStatus.MISSING)
    for word in search.split():
        entries = entries.filter(name__icontains=word)
    # Prefetching keeps the joins out of the query that scans and sorts the roll.
    return entries.prefetch_related("user", "visitor", "marked_by").order_by("name", "id")


def _query_musters(user: User, condition: LiteralString, **parameters: object) -> list[Muster]:
    parameters |= {
        "is_supervisor": user.role in SUPERVISOR_ROLES,
        "organisation_id": user.organisation_id,
        "user_id": user.id,
    }
    return list(Muster.objects.raw(MUSTERS_SQL.format(condition=condition), parameters))
