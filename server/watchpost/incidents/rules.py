"""Who may do what to an incident that they can see, and in which status."""

from rest_framework.exceptions import APIException, PermissionDenied

from watchpost.accounts.models import User
from watchpost.core.errors import ConflictError
from watchpost.core.roles import Role
from watchpost.incidents.choices import IncidentAction, IncidentStatus
from watchpost.incidents.models import Incident


def check_action(incident: Incident, user: User, action: IncidentAction) -> None:
    """Raise a 403 or a 409, with the reason, unless `user` may take `action` now."""
    if refusal := _find_refusal(incident, user, action):
        raise refusal


def get_allowed_actions(incident: Incident, user: User) -> list[IncidentAction]:
    """Return the actions to offer. Close is among them even while it lacks a response note."""
    actions = [action for action in IncidentAction if not _find_refusal(incident, user, action)]
    if incident.status == IncidentStatus.ESCALATED:
        actions.remove(IncidentAction.ESCALATE)
    return actions


def _find_refusal(incident: Incident, user: User, action: IncidentAction) -> APIException | None:
    if reason := _find_permission_reason(incident, user, action):
        return PermissionDenied(reason)
    if reason := _find_status_reason(incident, action):
        return ConflictError(reason)
    return None


def _find_permission_reason(incident: Incident, user: User, action: IncidentAction) -> str | None:
    if user.role == Role.SUPERVISOR:
        return None
    is_assignee = incident.assignee_id == user.id
    match action:
        case IncidentAction.ASSIGN:
            return "Only a supervisor can assign an incident."
        case IncidentAction.CLOSE:
            return "Only a supervisor can close an incident."
        case IncidentAction.CONFIRM_WITNESS if not is_assignee:
            return "Only the assignee or a supervisor can confirm a witness."
        case IncidentAction.INVESTIGATE if not is_assignee:
            return "Only the assignee or a supervisor can start the investigation."
        case IncidentAction.INVESTIGATE if incident.status == IncidentStatus.ESCALATED:
            return "This incident is escalated, so a supervisor decides what happens next."
    return None


def _find_status_reason(incident: Incident, action: IncidentAction) -> str | None:
    if incident.is_closed and action != IncidentAction.ADD_NOTE:
        return "This incident is closed."
    if action == IncidentAction.INVESTIGATE:
        if incident.assignee_id is None:
            return "Assign this incident to someone first."
        if incident.status == IncidentStatus.INVESTIGATING:
            return "The investigation has already started."
    return None
