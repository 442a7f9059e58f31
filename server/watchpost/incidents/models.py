from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.alerts.models import Alert
from watchpost.core.models import OrganisationModel, UuidModel
from watchpost.core.search import build_search_vector
from watchpost.incidents.choices import (
    IncidentCategory,
    IncidentSeverity,
    IncidentStatus,
    IncidentTimelineKind,
)
from watchpost.sites.models import Site

MAX_DESCRIPTION_LENGTH = 4000
MAX_NOTE_LENGTH = 2000
MAX_WITNESS_TEXT_LENGTH = 120
MAX_MEDIA_COUNT = 10
MAX_WITNESS_COUNT = 20
MAX_NOTE_COUNT = 200

IS_ACTIVE = ~models.Q(status=IncidentStatus.CLOSED)


class Incident(OrganisationModel):
    """A report and its investigation. The phone generates its id."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+", db_index=False)
    reporter = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    assignee = models.ForeignKey(
        User, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    category = models.CharField(max_length=16, choices=IncidentCategory)
    severity = models.CharField(max_length=16, choices=IncidentSeverity)
    status = models.CharField(max_length=16, choices=IncidentStatus, default=IncidentStatus.OPEN)
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH)

    alert = models.ForeignKey(Alert, null=True, on_delete=models.PROTECT, related_name="+")
    # The raiser of `alert`, if it is a duress alert.
    hidden_from = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")

    # The device's time, which is only displayed. Lists are ordered by `received_at`.
    created_at = models.DateTimeField()
    received_at = models.DateTimeField(default=timezone.now)
    closed_at = models.DateTimeField(null=True)

    search_vector = models.GeneratedField(
        expression=build_search_vector("category", "description"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(status=IncidentStatus.CLOSED, closed_at__isnull=False)
                | (IS_ACTIVE & models.Q(closed_at=None)),
                name="incident_closed_has_time",
            ),
            models.CheckConstraint(
                condition=models.Q(assignee__isnull=False)
                | ~models.Q(status__in=[IncidentStatus.ASSIGNED, IncidentStatus.INVESTIGATING]),
                name="incident_assigned_has_assignee",
            ),
        ]
        indexes = [
            models.Index(fields=["organisation", "-received_at"], name="incident_by_organisation"),
            models.Index(
                fields=["organisation", "-received_at"], condition=IS_ACTIVE, name="incident_active"
            ),
            models.Index(
                fields=["organisation", "severity", "-received_at"], name="incident_by_severity"
            ),
            models.Index(fields=["site", "-received_at"], name="incident_by_site"),
            models.Index(fields=["reporter", "-received_at"], name="incident_by_reporter"),
            models.Index(fields=["assignee", "-received_at"], name="incident_by_assignee"),
            GinIndex(fields=["search_vector"], name="incident_by_word", fastupdate=False),
        ]

    @property
    def is_closed(self) -> bool:
        return self.status == IncidentStatus.CLOSED


class IncidentTimelineEntry(UuidModel):
    incident = models.ForeignKey(Incident, on_delete=models.CASCADE, related_name="timeline")
    kind = models.CharField(max_length=16, choices=IncidentTimelineKind)
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    # Set for the kinds `assigned` and `reassigned`.
    assignee = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["at"]


class Witness(UuidModel):
    incident = models.ForeignKey(Incident, on_delete=models.CASCADE, related_name="witnesses")
    name = models.CharField(max_length=MAX_WITNESS_TEXT_LENGTH)
    contact = models.CharField(max_length=MAX_WITNESS_TEXT_LENGTH, blank=True)
    added_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    added_at = models.DateTimeField(default=timezone.now)
    confirmed_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    confirmed_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["added_at", "name"]

    @property
    def is_confirmed(self) -> bool:
        return self.confirmed_by_id is not None


class ResponseNote(UuidModel):
    """Never edited or deleted."""

    incident = models.ForeignKey(Incident, on_delete=models.CASCADE, related_name="notes")
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    text = models.CharField(max_length=MAX_NOTE_LENGTH)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["at"]
