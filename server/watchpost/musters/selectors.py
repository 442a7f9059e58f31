from datetime import datetime, timedelta
from uuid import UUID

from django.db import connection
from django.db.models import F, FilteredRelation, Q, QuerySet
from django.http import Http404

from watchpost.accounts.models import User
from watchpost.core.prepared_queries import Parameter, PreparedQuery
from watchpost.core.roles import SUPERVISOR_ROLES
from watchpost.musters.choices import RollStatus
from watchpost.musters.models import Muster, RollEntry
from watchpost.sites.models import Site

MAX_CLOCK_SKEW = timedelta(minutes=2)
FIELD_NAMES = [field.attname for field in Muster._meta.concrete_fields]
# What MusterSerializer reads besides the muster's own fields.
ANNOTATIONS: dict[str, F | Q] = {
    "site_name": F("site__name"),
    "started_by_name": F("started_by__name"),
    "closed_by_name": F("closed_by__name"),
    "is_on_roll": Q(own_entry__id__isnull=False),
    "checked_in_at": F("own_entry__checked_in_at"),
    "check_in_method": F("own_entry__method"),
}


def _annotate_musters(
    organisation_id: UUID | Parameter, user_id: UUID | Parameter
) -> QuerySet[Muster]:
    musters: QuerySet[Muster] = Muster.objects.filter(Q(organisation_id=organisation_id))
    own_entry = FilteredRelation("entries", condition=Q(entries__user_id=user_id))
    return musters.annotate(own_entry=own_entry).annotate(**ANNOTATIONS).order_by("-started_at")


def _prepare_query(condition: Q) -> PreparedQuery:
    musters = _annotate_musters(Parameter("organisation_id"), Parameter("user_id"))
    return PreparedQuery(musters.filter(condition).values_list(*FIELD_NAMES, *ANNOTATIONS))


# Every phone at a site runs these within seconds.
MUSTER_QUERY = _prepare_query(Q(id=Parameter("muster_id")))
OPEN_MUSTERS_QUERY = _prepare_query(Q(closed_at=None))


def get_muster(user: User, muster_id: UUID) -> Muster:
    """Return the muster as `user` sees it, or raise Http404."""
    musters = _fetch_musters(MUSTER_QUERY, user, muster_id=muster_id)
    if not musters:
        raise Http404
    return musters[0]


def list_open_musters(user: User) -> list[Muster]:
    """Every site's open muster, because a user may be at a site that is not their current one."""
    return _fetch_musters(OPEN_MUSTERS_QUERY, user)


def list_closed_musters(user: User, *, site_id: UUID | None = None) -> QuerySet[Muster]:
    musters = _annotate_musters(user.organisation_id, user.id).filter(closed_at__isnull=False)
    if user.role not in SUPERVISOR_ROLES:
        musters = musters.filter(Q(own_entry__id__isnull=False))
    return musters.filter(site_id=site_id) if site_id else musters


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


def _fetch_musters(query: PreparedQuery, user: User, **values: object) -> list[Muster]:
    musters = []
    for row in query.fetch_rows(organisation_id=user.organisation_id, user_id=user.id, **values):
        muster = Muster.from_db(connection.alias, FIELD_NAMES, row[: len(FIELD_NAMES)])
        vars(muster).update(zip(ANNOTATIONS, row[len(FIELD_NAMES) :], strict=True))
        muster.is_viewer_supervisor = user.role in SUPERVISOR_ROLES
        musters.append(muster)
    return musters
