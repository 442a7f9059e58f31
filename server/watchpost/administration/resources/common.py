"""Helpers shared by the five resources, whose functions run under `lock_organisation_as(actor)`."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from django.db.models import Model, QuerySet
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.audit.models import AuditAction
from watchpost.audit.services import record_entry
from watchpost.contacts.models import EmergencyContact
from watchpost.core.errors import ConflictError
from watchpost.core.models import ArchivableModel
from watchpost.core.pagination import SinglePagePagination
from watchpost.realtime.audiences import Audience
from watchpost.realtime.publishing import publish_account_update
from watchpost.sites.models import Site

# Phones cache the sites and contacts as one page each, and a QR sheet holds a site's checkpoints.
MAX_RECORD_COUNT = SinglePagePagination.max_result_count

Values = Mapping[str, Any]


@dataclass(frozen=True)
class DeletionPreview:
    """The sentences that the confirmation shows, or the reason why deleting is refused."""

    effects: list[str] = field(default_factory=list)
    refusal: str | None = None


def describe_counts(*templates: tuple[int, str, str]) -> list[str]:
    """Format each (count, singular, plural) whose count is not zero. `{}` is the count."""
    return [
        (singular if count == 1 else plural).format(f"{count:,}")
        for count, singular, plural in templates
        if count
    ]


def describe_position(lat: float, lng: float) -> str:
    return f"{lat:.6f}, {lng:.6f}"


def assign_values(record: Model, values: Values) -> None:
    for name, value in values.items():
        setattr(record, name, value)


def check_unique(record: Model, siblings: QuerySet[Any], field_name: str, message: str) -> None:
    """Refuse a value of `field_name` that another of `siblings` has in any letter case."""
    matches = siblings.filter(**{f"{field_name}__iexact": getattr(record, field_name)})
    if matches.exclude(pk=record.pk).exists():
        raise ValidationError({field_name: [message]})


def check_record_count(record: Model, siblings: QuerySet[Any], plural_noun: str) -> None:
    if record._state.adding and siblings.count() >= MAX_RECORD_COUNT:
        raise ConflictError(
            f"You can have up to {MAX_RECORD_COUNT} {plural_noun}. Delete one first."
        )


def resolve_state(record: Site | EmergencyContact, state: str) -> str:
    """Return `state` in the letter case already in use: phones match contacts to sites by it."""
    if state.casefold() == (record.state or "").casefold():
        return state  # A deliberate correction of the case.
    for records in (Site.objects.unarchived(), EmergencyContact.objects.all()):
        matches = records.filter(organisation_id=record.organisation_id, state__iexact=state)
        if spelling := matches.values_list("state", flat=True).first():
            return spelling
    return state


def archive_record(actor: User, record: ArchivableModel, name: str) -> None:
    """Archive even without history: a phone may still hold a queued request that refers to it."""
    record.archived_at = timezone.now()
    record.save(update_fields=["archived_at"])
    record_entry(actor=actor, action=AuditAction.ARCHIVED, subject=record, subject_name=name)


def refresh_phones(actor: User) -> None:
    """Make every connected phone of the organisation refetch its account, sites and contacts."""
    publish_account_update(Audience.for_organisation(actor.organisation_id))
