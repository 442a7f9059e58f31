from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models

from watchpost.accounts.models import User
from watchpost.core.models import OrganisationModel
from watchpost.gate.plates import MAX_PLATE_LENGTH
from watchpost.sites.models import Site

MAX_NOTE_LENGTH = 500
MAX_OCR_TEXT_LENGTH = 2000


class GateDirection(models.TextChoices):
    ENTRY = "entry"
    EXIT = "exit"


class Vehicle(OrganisationModel):
    plate = models.CharField(max_length=MAX_PLATE_LENGTH)
    first_seen = models.DateTimeField()

    # Copied from the vehicle's newest event, so that no list has to read the events.
    last_seen = models.DateTimeField()
    last_site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+", db_index=False)
    is_inside = models.BooleanField()

    # Unlike pg_trgm, an array also indexes searches of one or two characters, in any locale.
    search_key = models.TextField()
    search_ngrams = ArrayField(models.TextField())

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organisation", "plate"], name="vehicle_unique_plate")
        ]
        indexes = [
            models.Index(fields=["organisation", "-last_seen"], name="vehicle_by_last_seen"),
            models.Index(
                fields=["organisation", "-last_seen"],
                condition=models.Q(is_inside=True),
                name="vehicle_inside",
            ),
            GinIndex(fields=["search_ngrams"], name="vehicle_by_ngram", fastupdate=False),
        ]


class GateEvent(OrganisationModel):
    """One entry or exit, never edited or deleted. The phone generates its id."""

    vehicle = models.ForeignKey(
        Vehicle, on_delete=models.PROTECT, related_name="events", db_index=False
    )
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+", db_index=False)
    direction = models.CharField(max_length=8, choices=GateDirection)
    officer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    officer_name = models.TextField()
    # The device's time, which orders the history. `received_at` breaks ties.
    at = models.DateTimeField()
    received_at = models.DateTimeField()
    ocr_text = models.CharField(max_length=MAX_OCR_TEXT_LENGTH, blank=True)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["vehicle", "-at", "-received_at"], name="gate_event_by_vehicle"),
            models.Index(fields=["officer", "-at"], name="gate_event_by_officer"),
        ]
