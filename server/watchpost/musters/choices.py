from django.db import models


class MusterAction(models.TextChoices):
    CHECK_IN = "check_in"
    MARK_PRESENT = "mark_present"
    CLOSE = "close"


class MusterCheckInMethod(models.TextChoices):
    BUTTON = "button"
    CODE = "code"
    SUPERVISOR = "supervisor"


class RollStatus(models.TextChoices):
    MISSING = "missing"
    PRESENT = "present"
