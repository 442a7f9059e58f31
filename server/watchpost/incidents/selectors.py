"""Which incidents a user may see. Every read of incidents, in any app, starts here."""

from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Value
from django.db.models.functions import Lower
from rest_framework.exceptions import PermissionDenied

from watchpost.accounts.models import User
from watchpost.core.roles import RESPONDER_ROLES, Role
from watchpost.core.search import search_history
from watchpost.incidents.choices import IncidentScope, IncidentStatusFilter
from watchpost.incidents.models import IS_ACTIVE, Incident
from watchpost.shifts.models import Shift

MAX_ASSIGNEE_COUNT = 50


def get_visible_incidents(user: User) -> QuerySet[Incident]:
    """Return the incidents that `user` may see, never one made from their own duress alert."""
    incidents = _get_unhidden_incidents(user)
    if user.role == Role.SUPERVISOR:
        return incidents
    return incidents.filter(Q(reporter=user) | Q(assignee=user))


def get_visible_open_incidents(user: User) -> QuerySet[Incident]:
    """Return the visible incidents in any status but closed."""
    return get_visible_incidents(user).filter(IS_ACTIVE)


def list_incidents(
    user: User,
    *,
    scope: str,
    status: str | None = None,
    search: str = "",
    **exact_filters: str | UUID,
) -> QuerySet[Incident]:
    incidents = _filter_by_scope(user, scope).filter(**exact_filters)
    if status == IncidentStatusFilter.ACTIVE:
        incidents = incidents.filter(IS_ACTIVE)
    elif status:
        incidents = incidents.filter(status=status)
    incidents = search_history(incidents.order_by("-received_at"), search)
    return incidents.select_related("site", "reporter", "assignee")


def get_assignable_users(incident: Incident) -> QuerySet[User]:
    users = User.objects.for_organisation(incident.organisation_id)
    if incident.hidden_from_id:
        users = users.exclude(id=incident.hidden_from_id)
    return users.filter(is_active=True)


def search_assignable_users(incident: Incident, *, search: str = "") -> list[User]:
    """Return the assignable users whose name contains `search`: on shift, then responders.

    Only responders have shifts. Each group has its own query, so that neither sorts every user.
    """
    users = get_assignable_users(incident).filter(name__icontains=search)
    users = users.select_related("current_site")
    open_shifts = Shift.objects.filter(user=OuterRef("id"), ended_at=None)
    responders = users.filter(role__in=RESPONDER_ROLES).annotate(is_on_shift=Exists(open_shifts))
    others = users.exclude(role__in=RESPONDER_ROLES).annotate(is_on_shift=Value(False))
    results: list[User] = list(
        responders.order_by("-is_on_shift", Lower("name"))[:MAX_ASSIGNEE_COUNT]
    )
    results += others.order_by(Lower("name"))[: MAX_ASSIGNEE_COUNT - len(results)]
    return results


def _get_unhidden_incidents(user: User) -> QuerySet[Incident]:
    incidents = Incident.objects.for_organisation(user.organisation_id).exclude(hidden_from=user)
    return incidents.defer("search_vector")


def _filter_by_scope(user: User, scope: str) -> QuerySet[Incident]:
    # Each scope implies visibility. Repeating that condition would skew the planner's estimates.
    incidents = _get_unhidden_incidents(user)
    if scope == IncidentScope.MINE:
        return incidents.filter(reporter=user)
    if scope == IncidentScope.ASSIGNED:
        return incidents.filter(assignee=user)
    if user.role != Role.SUPERVISOR:
        raise PermissionDenied("Only supervisors can list every incident.")
    return incidents
