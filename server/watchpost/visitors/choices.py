from django.db import models


class VisitorStatus(models.TextChoices):
    # Each label is the past participle that messages use: "Amaka Obi checked in Bola Ade".
    PENDING = "pending", "requested"
    APPROVED = "approved", "approved"
    REJECTED = "rejected", "rejected"
    CHECKED_IN = "checked_in", "checked in"
    CHECKED_OUT = "checked_out", "checked out"


class VisitorAction(models.TextChoices):
    APPROVE = "approve"
    REJECT = "reject"
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"


class VisitorView(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    ON_SITE = "on_site"
    HISTORY = "history"
    ALL = "all"
