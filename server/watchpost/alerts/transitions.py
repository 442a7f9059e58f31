"""The actions of the state table in `rules.py`. The caller checks that the user sees the alert."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from watchpost.accounts.models import User
from watchpost.alerts import emergencies, events
from watchpost.alerts.changes import lock_alert, save_change
from watchpost.alerts.choices import (
    AlertAction,
    AlertOutcome,
    AlertStatus,
    Instruction,
    TimelineKind,
)
from watchpost.alerts.models import DELIVERY_TOPIC, Alert
from watchpost.alerts.recipients import get_fallback_recipient_ids, notify_recipients
from watchpost.alerts.rules import Verdict, get_verdict
from watchpost.core.errors import ConflictError
from watchpost.realtime.choices import DeliveryReason
from watchpost.realtime.services import cancel_deliveries

CONFLICT_MESSAGES: dict[str, str] = {
    AlertStatus.ESCALATED: "This alert has already been escalated.",
    AlertStatus.SAFE: "This alert has been marked safe.",
    AlertStatus.RESOLVED: "This alert has been resolved.",
}


@transaction.atomic
def acknowledge_alert(*, alert_id: UUID, user: User) -> None:
    alert = lock_alert(alert_id)
    if not _check_action(alert, user, AlertAction.ACKNOWLEDGE):
        return
    if alert.status == AlertStatus.OPEN:
        alert.status = AlertStatus.ACKNOWLEDGED
    _clear_deadlines(alert)
    alert.timeline.create(kind=TimelineKind.ACKNOWLEDGED, actor=user)
    save_change(alert, events.AlertAckEventSerializer)


@transaction.atomic
def request_escalation(*, alert_id: UUID, user: User) -> None:
    alert = lock_alert(alert_id)
    if not _check_action(alert, user, AlertAction.REQUEST_ESCALATION):
        return
    alert.timeline.create(kind=TimelineKind.ESCALATION_REQUESTED, actor=user)
    save_change(alert)
    notify_recipients(alert, get_fallback_recipient_ids(alert), DeliveryReason.ESCALATION_REQUESTED)


@transaction.atomic
def escalate_alert(*, alert_id: UUID, user: User, instruction: Instruction) -> None:
    alert = lock_alert(alert_id)
    if not _check_action(alert, user, AlertAction.ESCALATE):
        return
    alert.status = AlertStatus.ESCALATED
    alert.instruction = instruction
    _clear_deadlines(alert)
    alert.timeline.create(kind=TimelineKind.ESCALATED, actor=user)
    save_change(alert, events.AlertEscalatedEventSerializer)
    emergencies.start_emergency(alert, user, instruction)


@transaction.atomic
def mark_safe(*, alert_id: UUID, user: User) -> None:
    alert = lock_alert(alert_id)
    if not _check_action(alert, user, AlertAction.MARK_SAFE):
        return
    # A duress alert carries on until a supervisor has verified it. An escalated panic stays
    # active too, because a supervisor has yet to end its emergency.
    if not alert.is_duress and alert.status != AlertStatus.ESCALATED:
        _close_alert(alert)
    alert.status = AlertStatus.SAFE
    alert.marked_safe_at = timezone.now()
    alert.timeline.create(kind=TimelineKind.MARKED_SAFE, actor=user)
    save_change(alert, events.AlertSafeEventSerializer)


@transaction.atomic
def resolve_alert(*, alert_id: UUID, user: User, outcome: AlertOutcome, note: str = "") -> None:
    alert = lock_alert(alert_id)
    if not _check_action(alert, user, AlertAction.RESOLVE):
        return
    alert.status = AlertStatus.RESOLVED
    alert.outcome = outcome
    alert.resolution_note = note
    _close_alert(alert)
    alert.timeline.create(kind=TimelineKind.RESOLVED, actor=user)
    save_change(alert, events.AlertResolvedEventSerializer)
    emergencies.end_emergency(alert)


def _check_action(alert: Alert, user: User, action: AlertAction) -> bool:
    """Return whether `action` changes anything. Raise if the state table refuses it."""
    verdict = get_verdict(alert, user, action)
    if verdict is Verdict.FORBIDDEN:
        raise PermissionDenied("You can't do that to this alert.")
    if verdict is Verdict.CONFLICT:
        raise ConflictError(CONFLICT_MESSAGES[alert.status])
    return verdict is Verdict.ALLOWED


def _clear_deadlines(alert: Alert) -> None:
    alert.delivery_due_at = None
    alert.response_due_at = None


def _close_alert(alert: Alert) -> None:
    alert.is_active = False
    _clear_deadlines(alert)
    cancel_deliveries(topic=DELIVERY_TOPIC, subject_id=alert.id)
