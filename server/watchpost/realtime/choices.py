from django.db import models


class NoticeTopic(models.TextChoices):
    TEST = "test"
    INCIDENT = "incident"
    PATROL = "patrol"
    VISITOR = "visitor"
    MUSTER = "muster"


class DeliveryReason(models.TextChoices):
    RAISED = "raised"
    REMINDER = "reminder"
    ESCALATION_REQUESTED = "escalation_requested"


class DeliveryState(models.TextChoices):
    PENDING = "pending"
    DELIVERED = "delivered"
    ACKNOWLEDGED = "acknowledged"
