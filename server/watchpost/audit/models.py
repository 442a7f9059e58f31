from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.models import OrganisationModel


class AuditAction(models.TextChoices):
    SIGNED_IN = "signed_in"
    SIGNED_OUT_BY_ADMIN = "signed_out_by_admin"
    PASSWORD_CHANGED = "password_changed"
    PASSWORD_RESET = "password_reset"
    CREATED = "created"
    UPDATED = "updated"
    ARCHIVED = "archived"
    DELETED = "deleted"
    IMPORTED = "imported"
    CODE_REPLACED = "code_replaced"


class AuditEntry(OrganisationModel):
    """Append-only: a database trigger refuses UPDATE and DELETE.

    Names are copied, so that an entry reads the same after a rename or a deletion.
    """

    at = models.DateTimeField(default=timezone.now)
    # Null when the operator acted through a management command.
    actor = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    actor_name = models.CharField(max_length=120, blank=True)
    action = models.CharField(max_length=32, choices=AuditAction.choices)
    subject_type = models.CharField(max_length=64)
    subject_id = models.UUIDField()
    subject_name = models.TextField()
    details = models.JSONField(default=dict, encoder=DjangoJSONEncoder)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "-at"], name="audit_entry_by_time"),
            models.Index(fields=["subject_id", "-at"], name="audit_entry_by_subject"),
            # Sign-ins outnumber changes by orders of magnitude.
            models.Index(
                fields=["organisation", "-at"],
                condition=~models.Q(action=AuditAction.SIGNED_IN),
                name="audit_change_by_time",
            ),
        ]
