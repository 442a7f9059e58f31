from django.db import models


class PatrolStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    MISSED = "missed"


class PatrolAction(models.TextChoices):
    START = "start"
    CHECK_IN = "check_in"
    FINISH = "finish"


class FlagReason(models.TextChoices):
    TOO_FAR = "too_far"
    NO_LOCATION = "no_location"
    MOCKED_LOCATION = "mocked_location"


class PatrolView(models.TextChoices):
    """The subsets of runs that a list can show."""

    ACTIVE = "active"
    UPCOMING = "upcoming"
    RECENT = "recent"
    MISSED = "missed"
    FLAGGED = "flagged"
