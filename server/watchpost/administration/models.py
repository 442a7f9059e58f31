from django.db import models
from django.utils import timezone

from watchpost.accounts.models import User


class Invitation(models.Model):
    """An invitation email that has not been sent yet."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    due_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["due_at", "id"], name="invitation_by_due_time")]
