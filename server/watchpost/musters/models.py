from datetime import datetime

from django.db import models
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.codes import QR_VALUE_LENGTH
from watchpost.core.models import OrganisationModel, UuidModel
from watchpost.core.roles import Role
from watchpost.musters.choices import MusterCheckInMethod
from watchpost.sites.models import Site
from watchpost.visitors.models import Visitor


class Muster(OrganisationModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+", db_index=False)
    # Copied from the site, so that replacing the site's code refuses no queued check-in.
    assembly_qr_value = models.CharField(max_length=QR_VALUE_LENGTH)
    started_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    started_at = models.DateTimeField(default=timezone.now)
    closed_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    closed_at = models.DateTimeField(null=True)
    # The counts change in the same transaction as the roll, and every change increments `version`.
    present_count = models.PositiveIntegerField(default=0)
    missing_count = models.PositiveIntegerField(default=0)
    version = models.PositiveIntegerField(default=1)

    # Set by the selectors, for one viewer.
    site_name: str
    is_viewer_supervisor = False
    is_on_roll: bool
    checked_in_at: datetime | None
    check_in_method: str | None

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organisation", "site"],
                condition=models.Q(closed_at=None),
                name="muster_one_open_per_site",
            )
        ]
        indexes = [
            models.Index(fields=["organisation", "-started_at"], name="muster_by_time"),
            models.Index(fields=["site", "-started_at"], name="muster_by_site"),
        ]


class RollEntry(UuidModel):
    """One user or visitor on a muster's roll, with their check-in once they are present.

    `name`, `role` and `host` are copied, so that a past roll reads the same after a change.
    """

    muster = models.ForeignKey(
        Muster, on_delete=models.CASCADE, related_name="entries", db_index=False
    )
    user = models.ForeignKey(
        User, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    visitor = models.ForeignKey(Visitor, null=True, on_delete=models.SET_NULL, related_name="+")
    name = models.CharField(max_length=120)
    # Null for a visitor.
    role = models.CharField(max_length=16, choices=Role, null=True)  # noqa: DJ001
    host = models.CharField(max_length=120, blank=True)
    is_expected = models.BooleanField(default=True)

    # The device's time, limited to between the muster's start and `received_at`.
    checked_in_at = models.DateTimeField(null=True)
    received_at = models.DateTimeField(null=True)
    method = models.CharField(max_length=16, choices=MusterCheckInMethod, null=True)  # noqa: DJ001
    marked_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "muster"], name="roll_entry_once_per_user")
        ]
        indexes = [
            models.Index(fields=["muster", "name", "id"], name="roll_entry_by_name"),
            models.Index(
                fields=["muster", "name", "id"],
                condition=models.Q(checked_in_at=None),
                name="roll_entry_missing_by_name",
            ),
            models.Index(fields=["user", "-checked_in_at"], name="roll_entry_by_user"),
        ]
