from django.db import models


class MediaKind(models.TextChoices):
    PHOTO = "photo"
    VIDEO = "video"
    AUDIO = "audio"


class MediaParentType(models.TextChoices):
    INCIDENT = "incident"
    GATE = "gate"


class UploadState(models.TextChoices):
    PENDING = "pending"
    UPLOADED = "uploaded"
    FAILED = "failed"
