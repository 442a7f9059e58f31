from django.db import models


class AlertType(models.TextChoices):
    PANIC = "panic"
    DURESS = "duress"


class AlertStatus(models.TextChoices):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    ESCALATED = "escalated"
    SAFE = "safe"
    RESOLVED = "resolved"


class AlertAction(models.TextChoices):
    ACKNOWLEDGE = "acknowledge"
    REQUEST_ESCALATION = "request_escalation"
    ESCALATE = "escalate"
    RESOLVE = "resolve"
    MARK_SAFE = "mark_safe"


class AlertOutcome(models.TextChoices):
    REAL = "real"
    FALSE_ALARM = "false_alarm"
    DRILL = "drill"


class Instruction(models.TextChoices):
    EVACUATE = "evacuate"
    LOCK_DOWN = "lock_down"
    SHELTER = "shelter"
    STAY_ALERT = "stay_alert"


class TimelineKind(models.TextChoices):
    RAISED = "raised"
    EXPANDED = "expanded"
    ACKNOWLEDGED = "acknowledged"
    ESCALATION_REQUESTED = "escalation_requested"
    ESCALATED = "escalated"
    MARKED_SAFE = "marked_safe"
    RESOLVED = "resolved"
