"""The state table: who may do what to an alert, and from which status."""

from enum import Enum, auto

from watchpost.accounts.models import User
from watchpost.alerts.choices import AlertAction, AlertStatus, TimelineKind
from watchpost.alerts.models import Alert
from watchpost.core.roles import Role


class Verdict(Enum):
    ALLOWED = auto()
    REPEAT = auto()  # Succeeds and changes nothing.
    FORBIDDEN = auto()  # The user may not do it in any status.
    CONFLICT = auto()  # The alert's status does not allow it.


SOURCE_STATUSES = {
    AlertAction.ACKNOWLEDGE: {AlertStatus.OPEN, AlertStatus.ACKNOWLEDGED, AlertStatus.ESCALATED},
    AlertAction.REQUEST_ESCALATION: {AlertStatus.OPEN, AlertStatus.ACKNOWLEDGED},
    AlertAction.ESCALATE: {AlertStatus.OPEN, AlertStatus.ACKNOWLEDGED},
    AlertAction.MARK_SAFE: {AlertStatus.OPEN, AlertStatus.ACKNOWLEDGED, AlertStatus.ESCALATED},
    AlertAction.RESOLVE: set(AlertStatus) - {AlertStatus.RESOLVED},
}


def get_allowed_actions(alert: Alert, user: User) -> list[AlertAction]:
    return [action for action in AlertAction if get_verdict(alert, user, action) is Verdict.ALLOWED]


def get_verdict(alert: Alert, user: User, action: AlertAction) -> Verdict:
    """Decide `action` for a user who can see `alert`, or who raised it."""
    if not _is_authorised(alert, user, action):
        return Verdict.FORBIDDEN
    if _is_repeat(alert, user, action):
        return Verdict.REPEAT
    # Mark Safe can be coerced, so it takes no action away from a duress alert's responders.
    is_unverified = alert.is_duress and alert.status == AlertStatus.SAFE
    status = AlertStatus.ACKNOWLEDGED if is_unverified else alert.status
    return Verdict.ALLOWED if status in SOURCE_STATUSES[action] else Verdict.CONFLICT


def _is_authorised(alert: Alert, user: User, action: AlertAction) -> bool:
    is_raiser = alert.raised_by_id == user.id
    match action:
        case AlertAction.ACKNOWLEDGE:
            # Other roles see an alert that they did not raise only as its recipients.
            return not is_raiser
        case AlertAction.REQUEST_ESCALATION:
            return user.role == Role.OFFICER
        case AlertAction.ESCALATE | AlertAction.RESOLVE:
            return user.role == Role.SUPERVISOR
        case AlertAction.MARK_SAFE:
            return is_raiser


def _is_repeat(alert: Alert, user: User, action: AlertAction) -> bool:
    match action:
        case AlertAction.ACKNOWLEDGE:
            return _has_entry(alert, user, TimelineKind.ACKNOWLEDGED)
        case AlertAction.REQUEST_ESCALATION:
            return _has_entry(alert, user, TimelineKind.ESCALATION_REQUESTED)
        case AlertAction.ESCALATE:
            return alert.status == AlertStatus.ESCALATED
        case AlertAction.RESOLVE:
            return alert.status == AlertStatus.RESOLVED
        case AlertAction.MARK_SAFE:
            return alert.status in {AlertStatus.SAFE, AlertStatus.RESOLVED}


def _has_entry(alert: Alert, user: User, kind: TimelineKind) -> bool:
    return any(entry.kind == kind and entry.actor_id == user.id for entry in alert.timeline.all())
