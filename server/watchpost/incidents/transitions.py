"""Changes an incident's status. `rules.py` says who may, and when."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.core.errors import ConflictError
from watchpost.core.roles import Role
from watchpost.incidents import events
from watchpost.incidents.choices import IncidentAction, IncidentStatus, IncidentTimelineKind
from watchpost.incidents.locking import lock_incident
from watchpost.incidents.models import Incident
from watchpost.incidents.rules import check_action
from watchpost.incidents.selectors import get_assignable_users
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.services import cancel_deliveries


@transaction.atomic
def assign_incident(*, incident_id: UUID, user: User, assignee_id: UUID) -> None:
    """Assign or reassign. An investigation that has started stays in progress."""
    incident = lock_incident(incident_id, user)
    check_action(incident, user, IncidentAction.ASSIGN)
    assignee = get_assignable_users(incident).filter(id=assignee_id).first()
    if assignee is None:
        raise ValidationError("This person can't be assigned. Choose someone else.")
    previous_assignee = incident.assignee
    if assignee == previous_assignee and incident.status != IncidentStatus.ESCALATED:
        raise ConflictError(f"This incident is already assigned to {assignee.name}.")

    incident.assignee = assignee
    if incident.status != IncidentStatus.INVESTIGATING:
        incident.status = IncidentStatus.ASSIGNED
    incident.save(update_fields=["assignee", "status"])
    is_reassignment = previous_assignee not in (None, assignee)
    kind = IncidentTimelineKind.REASSIGNED if is_reassignment else IncidentTimelineKind.ASSIGNED
    incident.timeline.create(kind=kind, actor=user, assignee=assignee)

    # A supervisor's pending notice may be about an escalation, which still concerns them.
    if previous_assignee and previous_assignee.role != Role.SUPERVISOR:
        cancel_deliveries(
            topic=NoticeTopic.INCIDENT, subject_id=incident.id, user_id=previous_assignee.id
        )
    events.publish_update(incident, previous_assignee=previous_assignee)
    events.notify_users(incident, [assignee.id], actor=user, title="Incident assigned to you")


@transaction.atomic
def start_investigation(*, incident_id: UUID, user: User) -> None:
    incident = lock_incident(incident_id, user)
    check_action(incident, user, IncidentAction.INVESTIGATE)
    _save_status(incident, user, IncidentStatus.INVESTIGATING)


@transaction.atomic
def escalate_incident(*, incident_id: UUID, user: User) -> None:
    """Escalate, and notify the supervisors. Escalating an escalated incident changes nothing."""
    incident = lock_incident(incident_id, user)
    check_action(incident, user, IncidentAction.ESCALATE)
    if incident.status != IncidentStatus.ESCALATED:
        _save_status(incident, user, IncidentStatus.ESCALATED)
        events.notify_supervisors(incident, actor=user, title="Incident escalated")


@transaction.atomic
def close_incident(*, incident_id: UUID, user: User) -> None:
    incident = lock_incident(incident_id, user)
    check_action(incident, user, IncidentAction.CLOSE)
    if not incident.notes.exists():
        raise ConflictError("Add a response note before you close this incident.", "note_required")
    incident.closed_at = timezone.now()
    _save_status(incident, user, IncidentStatus.CLOSED)
    cancel_deliveries(topic=NoticeTopic.INCIDENT, subject_id=incident.id)


def _save_status(incident: Incident, actor: User, status: IncidentStatus) -> None:
    incident.status = status
    incident.save(update_fields=["status", "closed_at"])
    incident.timeline.create(kind=IncidentTimelineKind(status), actor=actor)
    events.publish_update(incident)
