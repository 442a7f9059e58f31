"""A user's own alerts in My activity. This is the one trace of a duress alert on their phone."""

from datetime import datetime

from django.db.models import Q

from watchpost.accounts.models import User
from watchpost.activity.entries import MAX_ENTRY_COUNT, ActivityEntry, ActivityKind, NoteState
from watchpost.alerts.choices import AlertType
from watchpost.alerts.models import Alert


def get_alert_entries(user: User, since: datetime) -> list[ActivityEntry]:
    is_open_note = Q(type=AlertType.DURESS, is_active=True, marked_safe_at=None)
    alerts = user.raised_alerts.filter(Q(received_at__gte=since) | is_open_note)
    return [
        _build_note_entry(alert) if alert.is_duress else _build_panic_entry(alert)
        for alert in alerts.select_related("site").order_by("-received_at")[:MAX_ENTRY_COUNT]
    ]


def _build_panic_entry(alert: Alert) -> ActivityEntry:
    return ActivityEntry(
        id=alert.id,
        kind=ActivityKind.PANIC,
        title="Panic alert",
        detail=alert.site.name if alert.site else "",
        at=alert.received_at,
    )


def _build_note_entry(alert: Alert) -> ActivityEntry:
    if alert.marked_safe_at or not alert.is_active:
        note_state = NoteState.DONE
    elif alert.is_awaiting_response:
        note_state = NoteState.SENT
    else:
        note_state = NoteState.SEEN
    return ActivityEntry(
        id=alert.id,
        kind=ActivityKind.NOTE,
        title="Status note",
        at=alert.received_at,
        note_state=note_state,
    )
