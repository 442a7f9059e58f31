from datetime import timedelta

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.models import OrganisationModel, UuidModel
from watchpost.core.search import build_search_vector
from watchpost.sites.models import Site
from watchpost.visitors.choices import VisitorStatus

MAX_NAME_LENGTH = 120
MAX_PURPOSE_LENGTH = 200
MAX_REASON_LENGTH = 500
# A visitor who is this late moves from the pending and approved lists to the history.
NO_SHOW_DELAY = timedelta(hours=24)
AWAITED_STATUSES = (VisitorStatus.PENDING, VisitorStatus.APPROVED)


class Visitor(OrganisationModel):
    """One visit by one person. The phone generates its id."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+", db_index=False)
    requester = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=32, blank=True)
    host = models.CharField(max_length=MAX_NAME_LENGTH)
    purpose = models.CharField(max_length=MAX_PURPOSE_LENGTH)
    expected_at = models.DateTimeField()
    is_walk_in = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    status = models.CharField(max_length=16, choices=VisitorStatus, default=VisitorStatus.PENDING)
    reject_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    # Who set `status`, and when. For a pending visitor, that is the requester.
    acted_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    acted_at = models.DateTimeField(default=timezone.now)

    search_vector = models.GeneratedField(
        expression=build_search_vector("name", "host", "purpose"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(status=VisitorStatus.REJECTED) ^ models.Q(reject_reason=""),
                name="visitor_rejected_has_reason",
            )
        ]
        indexes = [
            models.Index(fields=["site", "status", "expected_at"], name="visitor_by_status"),
            models.Index(fields=["site", "-acted_at"], name="visitor_by_site"),
            models.Index(fields=["requester", "-created_at"], name="visitor_by_requester"),
            GinIndex(fields=["search_vector"], name="visitor_by_word", fastupdate=False),
        ]

    @property
    def is_no_show(self) -> bool:
        return self.status in AWAITED_STATUSES and self.expected_at < timezone.now() - NO_SHOW_DELAY


class VisitorTimelineEntry(UuidModel):
    """One status that a visitor reached. No status is reached twice."""

    visitor = models.ForeignKey(
        Visitor, on_delete=models.CASCADE, related_name="timeline", db_index=False
    )
    status = models.CharField(max_length=16, choices=VisitorStatus)
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["at"]
        constraints = [
            models.UniqueConstraint(fields=["visitor", "status"], name="visitor_status_once")
        ]
        indexes = [models.Index(fields=["actor", "-at"], name="visitor_entry_by_actor")]
