from datetime import datetime
from uuid import UUID

from django.db.models import Count, Min, Prefetch, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.roles import RESPONDER_ROLES
from watchpost.core.search import search_history
from watchpost.visitors.choices import VisitorStatus, VisitorView
from watchpost.visitors.models import AWAITED_STATUSES, NO_SHOW_DELAY, Visitor, VisitorTimelineEntry


def get_checked_in_visitors(site_id: UUID) -> QuerySet[Visitor]:
    return Visitor.objects.filter(site_id=site_id, status=VisitorStatus.CHECKED_IN)


def get_visible_visitors(user: User) -> QuerySet[Visitor]:
    """Return every visitor of the organisation for a responder, else `user`'s own requests."""
    visitors = Visitor.objects.for_organisation(user.organisation_id)
    if user.role not in RESPONDER_ROLES:
        visitors = visitors.filter(requester=user)
    return visitors.select_related("site", "acted_by").defer("search_vector")


def get_visitor_detail(user: User, visitor_id: UUID) -> Visitor:
    timeline = Prefetch("timeline", VisitorTimelineEntry.objects.select_related("actor"))
    return get_object_or_404(get_visible_visitors(user).prefetch_related(timeline), id=visitor_id)


def list_own_requests(user: User, *, search: str = "") -> QuerySet[Visitor]:
    visitors = get_visible_visitors(user).filter(requester=user, is_walk_in=False)
    return search_history(visitors.order_by("-created_at"), search)


def list_site_visitors(
    user: User, *, site_id: UUID, view: str, search: str = ""
) -> QuerySet[Visitor]:
    visitors = get_visible_visitors(user).filter(_build_view_filters()[view], site_id=site_id)
    is_awaited_view = view in (VisitorView.PENDING, VisitorView.APPROVED)
    ordering = ("expected_at", "id") if is_awaited_view else ("-acted_at", "id")
    return search_history(visitors.order_by(*ordering), search)


def get_site_counts(user: User, *, site_id: UUID) -> dict[str, int | datetime | None]:
    filters = _build_view_filters()
    is_pending = filters[VisitorView.PENDING]
    is_approved = filters[VisitorView.APPROVED]
    is_on_site = filters[VisitorView.ON_SITE]
    visitors = get_visible_visitors(user).filter(
        is_pending | is_approved | is_on_site, site_id=site_id
    )
    return visitors.aggregate(
        pending_count=Count("id", filter=is_pending),
        approved_count=Count("id", filter=is_approved),
        on_site_count=Count("id", filter=is_on_site),
        first_pending_at=Min("expected_at", filter=is_pending),
        first_approved_at=Min("expected_at", filter=is_approved),
    )


def _build_view_filters() -> dict[str, Q]:
    no_show_cutoff = timezone.now() - NO_SHOW_DELAY
    return {
        VisitorView.PENDING: Q(status=VisitorStatus.PENDING, expected_at__gte=no_show_cutoff),
        VisitorView.APPROVED: Q(status=VisitorStatus.APPROVED, expected_at__gte=no_show_cutoff),
        VisitorView.ON_SITE: Q(status=VisitorStatus.CHECKED_IN),
        VisitorView.HISTORY: Q(status__in=[VisitorStatus.REJECTED, VisitorStatus.CHECKED_OUT])
        | Q(status__in=AWAITED_STATUSES, expected_at__lt=no_show_cutoff),
        VisitorView.ALL: Q(),
    }
