from django.contrib.postgres.fields import ArrayField
from django.db import models

from watchpost.accounts.models import Organisation, User
from watchpost.realtime.choices import DeliveryReason

MAX_NOTICE_TITLE_LENGTH = 120
MAX_NOTICE_BODY_LENGTH = 300


class Delivery(models.Model):
    """The latest notification of one user about one subject, such as an alert or a muster.

    Web processes resend it while `is_pending`. Each further notification increments `sequence`,
    and phones deduplicate on `subject_id` and `sequence`.
    """

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="deliveries", db_index=False
    )
    subject_id = models.UUIDField()
    topic = models.CharField(max_length=20)
    sequence = models.PositiveIntegerField()
    reason = models.CharField(max_length=20, choices=DeliveryReason)
    title = models.CharField(max_length=MAX_NOTICE_TITLE_LENGTH, blank=True)
    body = models.CharField(max_length=MAX_NOTICE_BODY_LENGTH, blank=True)
    is_pending = models.BooleanField()
    sent_at = models.DateTimeField()
    first_delivered_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["subject_id", "topic", "user"], name="delivery_unique_per_subject"
            ),
        )
        indexes = (
            models.Index(fields=["user", "topic"], name="delivery_user_topic"),
            models.Index(
                fields=["user"], condition=models.Q(is_pending=True), name="delivery_pending"
            ),
        )


class Presence(models.Model):
    """The users of one organisation who had a socket on one web process at `seen_at`."""

    organisation = models.ForeignKey(
        Organisation, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    process_id = models.UUIDField()
    user_ids = ArrayField(models.UUIDField())
    seen_at = models.DateTimeField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["organisation", "process_id"], name="presence_unique_per_process"
            ),
        )
