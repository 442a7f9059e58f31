from django.db import models
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.alerts.choices import AlertOutcome, AlertStatus, AlertType, Instruction, TimelineKind
from watchpost.core.models import OrganisationModel, UuidModel
from watchpost.realtime.models import Delivery
from watchpost.sites.models import Site

DELIVERY_TOPIC = "alert"
MAX_RESOLUTION_NOTE_LENGTH = 1000


class Alert(OrganisationModel):
    """A panic or duress alert. The phone generates its id."""

    type = models.CharField(max_length=16, choices=AlertType)
    status = models.CharField(max_length=16, choices=AlertStatus, default=AlertStatus.OPEN)
    # Whether it is listed among open alerts. See `transitions.mark_safe` for status `safe`.
    is_active = models.BooleanField(default=True)
    # Grows with every change, so that phones can discard events that arrive out of order.
    version = models.PositiveIntegerField(default=1)
    site = models.ForeignKey(
        Site, null=True, on_delete=models.PROTECT, related_name="alerts", db_index=False
    )
    raised_by = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="raised_alerts", db_index=False
    )

    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    located_at = models.DateTimeField(null=True)

    # The device's time, which is only displayed. Ordering and deadlines use `received_at`.
    created_at = models.DateTimeField()
    received_at = models.DateTimeField(default=timezone.now)
    marked_safe_at = models.DateTimeField(null=True)

    # Deadlines, which `deadlines.py` claims. Null when none is running.
    delivery_due_at = models.DateTimeField(null=True)
    response_due_at = models.DateTimeField(null=True)
    expanded_at = models.DateTimeField(null=True)

    instruction = models.CharField(max_length=16, choices=Instruction, null=True)  # noqa: DJ001
    outcome = models.CharField(max_length=16, choices=AlertOutcome, null=True)  # noqa: DJ001
    resolution_note = models.CharField(max_length=MAX_RESOLUTION_NOTE_LENGTH, blank=True)

    # Loaded by `selectors.load_summary`.
    acks: "list[TimelineEntry]"

    class Meta:
        indexes = [
            models.Index(
                fields=["organisation", "is_active", "-received_at"], name="alert_by_organisation"
            ),
            models.Index(fields=["site", "is_active", "-received_at"], name="alert_by_site"),
            models.Index(fields=["raised_by", "-received_at"], name="alert_by_raiser"),
            models.Index(
                fields=["response_due_at"],
                condition=models.Q(response_due_at__isnull=False),
                name="alert_awaiting_response",
            ),
        ]

    @property
    def is_duress(self) -> bool:
        return self.type == AlertType.DURESS

    @property
    def is_awaiting_response(self) -> bool:
        return self.response_due_at is not None

    @property
    def deliveries(self) -> models.QuerySet[Delivery]:
        return Delivery.objects.filter(topic=DELIVERY_TOPIC, subject_id=self.id)


class TimelineEntry(UuidModel):
    """One thing that happened to an alert. Those of kind `acknowledged` are its acks."""

    alert = models.ForeignKey(Alert, on_delete=models.CASCADE, related_name="timeline")
    kind = models.CharField(max_length=24, choices=TimelineKind)
    actor = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["at"]
        constraints = [
            models.UniqueConstraint(
                fields=["alert", "kind", "actor"],
                condition=models.Q(
                    kind__in=[TimelineKind.ACKNOWLEDGED, TimelineKind.ESCALATION_REQUESTED]
                ),
                name="timeline_entry_once_per_actor",
            )
        ]


class Emergency(OrganisationModel):
    """A facility-wide emergency. Its id differs from its alert's, which most users may not see."""

    alert = models.ForeignKey(Alert, on_delete=models.CASCADE, related_name="emergencies")
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="emergencies")
    instruction = models.CharField(max_length=16, choices=Instruction)
    started_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    started_at = models.DateTimeField(default=timezone.now)
    ended_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["site"], condition=models.Q(ended_at=None), name="emergency_active"
            )
        ]


class AlertEmail(models.Model):
    """An email that recipient expansion owes to one user. `due_at` is null once it is done."""

    alert = models.ForeignKey(
        Alert, on_delete=models.CASCADE, related_name="emails", db_index=False
    )
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    due_at = models.DateTimeField(null=True, default=timezone.now)
    sent_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["alert", "user"], name="alert_email_once_per_user")
        ]
        indexes = [
            models.Index(
                fields=["due_at"], condition=models.Q(due_at__isnull=False), name="alert_email_due"
            )
        ]
