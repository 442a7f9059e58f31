from django.db import models


class IncidentCategory(models.TextChoices):
    THEFT = "theft"
    INJURY = "injury"
    TRESPASS = "trespass"
    FIRE = "fire"
    VANDALISM = "vandalism"
    OTHER = "other", "Other incident"


class IncidentSeverity(models.TextChoices):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


class IncidentStatus(models.TextChoices):
    OPEN = "open"
    ASSIGNED = "assigned"
    INVESTIGATING = "investigating"
    ESCALATED = "escalated"
    CLOSED = "closed"


class IncidentAction(models.TextChoices):
    ASSIGN = "assign"
    INVESTIGATE = "investigate"
    ESCALATE = "escalate"
    CLOSE = "close"
    ADD_NOTE = "add_note"
    ADD_WITNESS = "add_witness"
    ADD_MEDIA = "add_media"
    CONFIRM_WITNESS = "confirm_witness"


class IncidentTimelineKind(models.TextChoices):
    REPORTED = "reported"
    ASSIGNED = "assigned"
    REASSIGNED = "reassigned"
    INVESTIGATING = "investigating"
    ESCALATED = "escalated"
    CLOSED = "closed"


class IncidentScope(models.TextChoices):
    MINE = "mine"
    ASSIGNED = "assigned"
    ALL = "all"


class IncidentStatusFilter(models.TextChoices):
    """Every IncidentStatus, and `active` for all but closed."""

    ACTIVE = "active"
    OPEN = "open"
    ASSIGNED = "assigned"
    INVESTIGATING = "investigating"
    ESCALATED = "escalated"
    CLOSED = "closed"
