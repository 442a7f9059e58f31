import uuid
from typing import ClassVar, Self, TypeVar

from django.db import models

ModelT = TypeVar("ModelT", bound=models.Model, covariant=True)


class OrganisationQuerySet(models.QuerySet[ModelT]):
    def for_organisation(self, organisation_id: uuid.UUID) -> Self:
        return self.filter(organisation_id=organisation_id)


class ArchivableQuerySet(OrganisationQuerySet[ModelT]):
    def unarchived(self) -> Self:
        return self.filter(archived_at__isnull=True)


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class OrganisationModel(UuidModel):
    """The base of every record that belongs to one organisation."""

    organisation = models.ForeignKey(
        "accounts.Organisation", on_delete=models.PROTECT, related_name="+"
    )

    objects = OrganisationQuerySet.as_manager()

    class Meta:
        abstract = True


class ArchivableModel(OrganisationModel):
    """A record that history refers to, so it is archived instead of deleted."""

    archived_at = models.DateTimeField(null=True, blank=True)

    objects: ClassVar = ArchivableQuerySet.as_manager()

    class Meta:
        abstract = True


class RateLimitCounter(models.Model):
    """Stored in PostgreSQL, because sign-in must work while Redis is down."""

    key_digest = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField()
    expires_at = models.DateTimeField(db_index=True)


class BeatHeartbeat(models.Model):
    """One row: when a worker last ran a task that beat scheduled."""

    at = models.DateTimeField()
