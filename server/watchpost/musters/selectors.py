from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import F, FilteredRelation, Q, QuerySet

from watchpost.accounts.models import User
from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.musters.choices import RollStatus
from watchpost.musters.models import Muster, RollEntry
from watchpost.sites.models import Site

MAX_CLOCK_SKEW = timedelta(minutes=2)
OWN_ENTRY_FIELDS = {
    "own_entry_id": F("own_entry__id"),
    "checked_in_at": F("own_entry__checked_in_at"),
    "check_in_method": F("own_entry__method"),
}


def get_musters(user: User) -> QuerySet[Muster]:
    """Return the organisation's musters with the roll entry of `user`, for MusterSerializer."""
    musters: QuerySet[Muster] = Muster.objects.for_organisation(user.organisation_id)
    own_entry = FilteredRelation("entries", condition=Q(entries__user=user))
    musters = musters.annotate(own_entry=own_entry).annotate(**OWN_ENTRY_FIELDS)
    return musters.select_related("site", "started_by", "closed_by")


def list_open_musters(user: User) -> QuerySet[Muster]:
    """Every site's open muster, because a user may be at a site that is not their current one."""
    return get_musters(user).filter(closed_at=None).order_by("-started_at")


def list_closed_musters(user: User, *, site_id: UUID | None = None) -> QuerySet[Muster]:
    musters = get_musters(user).filter(closed_at__isnull=False)
    if user.role not in SUPERVISOR_ROLES:
        musters = musters.filter(Q(own_entry_id__isnull=False))
    if site_id:
        musters = musters.filter(site_id=site_id)
    return musters.order_by("-started_at")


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
