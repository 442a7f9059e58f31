from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import models

MAX_ENTRY_COUNT = 200


class ActivityKind(models.TextChoices):
    SHIFT_START = "shift_start"
    SHIFT_END = "shift_end"
    PANIC = "panic"
    NOTE = "note"
    GATE = "gate"
    INCIDENT = "incident"
    PATROL = "patrol"
    VISITOR = "visitor"
    MUSTER = "muster"


class NoteState(models.TextChoices):
    SENT = "sent"
    SEEN = "seen"
    DONE = "done"


@dataclass(frozen=True, kw_only=True)
class ActivityEntry:
    id: UUID
    kind: ActivityKind
    title: str
    detail: str = ""
    at: datetime
    note_state: NoteState | None = None
