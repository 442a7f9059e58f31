from datetime import timedelta
from typing import ClassVar, Self

from django.db import models
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.models import OrganisationModel, OrganisationQuerySet
from watchpost.sites.models import Site

MAX_POSITION_AGE = timedelta(minutes=5)


class ShiftQuerySet(OrganisationQuerySet["Shift"]):
    def open(self) -> Self:
        return self.filter(ended_at__isnull=True)


class Shift(OrganisationModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="shifts")
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="shifts")
    started_at = models.DateTimeField(default=timezone.now)
    ended_at = models.DateTimeField(null=True)
    # The supervisor who ended a forgotten shift.
    ended_by = models.ForeignKey(
        User, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    share_location = models.BooleanField(default=False)

    objects: ClassVar = ShiftQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"],
                condition=models.Q(ended_at__isnull=True),
                name="shift_one_open_per_user",
            )
        ]
        indexes = [
            models.Index(
                fields=["organisation", "site"],
                condition=models.Q(ended_at__isnull=True),
                name="shift_open_by_site",
            ),
            models.Index(fields=["user", "ended_at"], name="shift_by_user_and_end"),
        ]

    @property
    def fresh_position(self) -> "LivePosition | None":
        """The live position, if it is recent. Load it with select_related("live_position")."""
        position: LivePosition | None = getattr(self, "live_position", None)
        if position is None or timezone.now() - position.at >= MAX_POSITION_AGE:
            return None
        return position


class Position(models.Model):
    lat = models.FloatField()
    lng = models.FloatField()
    accuracy_m = models.FloatField()
    # The device's time of the fix, capped at the server's time of receipt.
    at = models.DateTimeField()

    class Meta:
        abstract = True


class LivePosition(Position):
    """The latest ping of a shift. The row exists only while that shift shares its location."""

    shift = models.OneToOneField(
        Shift, primary_key=True, on_delete=models.CASCADE, related_name="live_position"
    )


class LocationPing(Position):
    """Location history, which is purged after 30 days."""

    shift = models.ForeignKey(Shift, on_delete=models.CASCADE, related_name="pings")

    class Meta:
        indexes = [models.Index(fields=["at"], name="location_ping_by_time")]
