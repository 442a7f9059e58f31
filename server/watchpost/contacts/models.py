from django.db import models

from watchpost.core.models import OrganisationModel


class ContactScope(models.TextChoices):
    NATIONAL = "national"
    STATE = "state"


class ContactService(models.TextChoices):
    ALL = "all"
    POLICE = "police"
    FIRE = "fire"
    MEDICAL = "medical"
    ROAD_SAFETY = "road_safety"


class EmergencyContact(OrganisationModel):
    scope = models.CharField(max_length=16, choices=ContactScope.choices)
    state = models.CharField(max_length=80, null=True, blank=True)  # noqa: DJ001
    service = models.CharField(max_length=16, choices=ContactService.choices)
    label = models.CharField(max_length=120)
    number = models.CharField(max_length=32)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(scope=ContactScope.NATIONAL, state__isnull=True)
                | models.Q(scope=ContactScope.STATE, state__isnull=False),
                name="contact_state_matches_scope",
            )
        ]
