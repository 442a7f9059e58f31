"""Files incidents and adds to them. `transitions.py` changes their status."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied, ValidationError

from watchpost.accounts.models import User
from watchpost.accounts.selectors import lock_user
from watchpost.alerts.choices import AlertStatus
from watchpost.alerts.models import Alert
from watchpost.alerts.selectors import get_visible_alerts
from watchpost.core.errors import ConflictError
from watchpost.core.roles import Role
from watchpost.incidents import events
from watchpost.incidents.choices import IncidentAction, IncidentSeverity, IncidentTimelineKind
from watchpost.incidents.locking import lock_incident
from watchpost.incidents.models import MAX_NOTE_COUNT, MAX_WITNESS_COUNT, Incident, Witness
from watchpost.incidents.rules import check_action
from watchpost.sites.models import Site

MAX_REPORT_AGE = timedelta(days=365)
# Covers a video or a recording that was still being made when its incident closed.
ATTACHMENT_GRACE_PERIOD = timedelta(minutes=10)


@transaction.atomic
def file_incident(
    *,
    user: User,
    id: UUID,
    site: Site,
    category: str,
    severity: str,
    description: str,
    created_at: datetime | None = None,
    witnesses: Sequence[Mapping[str, Any]] = (),
    alert_id: UUID | None = None,
) -> tuple[Incident, bool]:
    """Return the incident and whether it is new. A repeat by its reporter changes nothing."""
    # A retry that overlaps the first request waits here, and then finds its incident.
    lock_user(user)
    if incident := Incident.objects.filter(id=id, reporter=user).first():
        return incident, False

    alert = _get_source_alert(user, alert_id) if alert_id else None
    now = timezone.now()
    # A phone with a wrong clock must not lose its report.
    if created_at is None or not now - MAX_REPORT_AGE <= created_at <= now:
        created_at = now
    with _refuse_duplicate_id():
        incident = Incident.objects.create(
            id=id,
            organisation_id=user.organisation_id,
            site=site,
            reporter=user,
            category=category,
            severity=severity,
            description=description,
            alert=alert,
            hidden_from_id=alert.raised_by_id if alert and alert.is_duress else None,
            created_at=created_at,
            received_at=now,
        )
        Witness.objects.bulk_create(
            Witness(incident=incident, added_by=user, **witness) for witness in witnesses
        )
    incident.timeline.create(kind=IncidentTimelineKind.REPORTED, actor=user, at=created_at)
    events.publish_update(incident)
    if severity == IncidentSeverity.CRITICAL:
        events.notify_supervisors(incident, actor=user, title="Critical incident")
    return incident, True


@transaction.atomic
def add_note(*, incident_id: UUID, user: User, id: UUID, text: str) -> None:
    incident = lock_incident(incident_id, user)
    if incident.notes.filter(id=id, author=user).exists():
        return
    check_action(incident, user, IncidentAction.ADD_NOTE)
    if incident.notes.count() >= MAX_NOTE_COUNT:
        raise ConflictError(f"An incident can have up to {MAX_NOTE_COUNT} notes.")
    with _refuse_duplicate_id():
        incident.notes.create(id=id, author=user, text=text)
    events.publish_update(incident)


@transaction.atomic
def add_witness(*, incident_id: UUID, user: User, id: UUID, name: str, contact: str = "") -> None:
    incident = lock_incident(incident_id, user)
    if incident.witnesses.filter(id=id, added_by=user).exists():
        return
    check_action(incident, user, IncidentAction.ADD_WITNESS)
    if incident.witnesses.count() >= MAX_WITNESS_COUNT:
        raise ConflictError(f"An incident can have up to {MAX_WITNESS_COUNT} witnesses.")
    with _refuse_duplicate_id():
        incident.witnesses.create(id=id, added_by=user, name=name, contact=contact)
    events.publish_update(incident)


@transaction.atomic
def confirm_witness(*, incident_id: UUID, user: User, witness_id: UUID) -> None:
    """Confirm a witness. A repeat keeps the first confirmation."""
    incident = lock_incident(incident_id, user)
    witness = get_object_or_404(incident.witnesses, id=witness_id)
    check_action(incident, user, IncidentAction.CONFIRM_WITNESS)
    if witness.is_confirmed:
        return
    witness.confirmed_by = user
    witness.confirmed_at = timezone.now()
    witness.save()
    events.publish_update(incident)


def check_attachment(user: User, incident: Incident, queued_duration: timedelta | None) -> None:
    """Refuse a file for a closed incident, unless it was attached before the incident closed."""
    if incident.closed_at and queued_duration is not None:
        closed_duration = timezone.now() - incident.closed_at
        if closed_duration <= queued_duration + ATTACHMENT_GRACE_PERIOD:
            return
    check_action(incident, user, IncidentAction.ADD_MEDIA)


def _get_source_alert(user: User, alert_id: UUID) -> Alert:
    if user.role != Role.SUPERVISOR:
        raise PermissionDenied("Only a supervisor can file an incident from an alert.")
    alert = get_visible_alerts(user).filter(id=alert_id).first()
    if alert is None:
        raise ValidationError("The alert that this incident is about isn't available.")
    if alert.status != AlertStatus.RESOLVED:
        raise ConflictError("Resolve the alert before you file an incident from it.")
    return alert


@contextmanager
def _refuse_duplicate_id() -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        raise ConflictError("This couldn't be saved. Enter it again.") from error
