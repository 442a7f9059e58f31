"""The visitor state machine."""

from typing import NamedTuple

from watchpost.accounts.models import User
from watchpost.core.errors import ConflictError
from watchpost.core.roles import RESPONDER_ROLES
from watchpost.visitors.choices import VisitorAction, VisitorStatus
from watchpost.visitors.models import Visitor


class Transition(NamedTuple):
    source: VisitorStatus
    target: VisitorStatus


TRANSITIONS = {
    VisitorAction.APPROVE: Transition(VisitorStatus.PENDING, VisitorStatus.APPROVED),
    VisitorAction.REJECT: Transition(VisitorStatus.PENDING, VisitorStatus.REJECTED),
    VisitorAction.CHECK_IN: Transition(VisitorStatus.APPROVED, VisitorStatus.CHECKED_IN),
    VisitorAction.CHECK_OUT: Transition(VisitorStatus.CHECKED_IN, VisitorStatus.CHECKED_OUT),
}


def get_allowed_actions(visitor: Visitor, user: User) -> list[VisitorAction]:
    if user.role not in RESPONDER_ROLES:
        return []
    return [action for action, (source, _) in TRANSITIONS.items() if source == visitor.status]


def check_transition(visitor: Visitor, action: VisitorAction, user: User) -> None:
    """Raise ConflictError, naming the missing step or who acted, unless `action` applies."""
    if TRANSITIONS[action].source == visitor.status:
        return
    if visitor.status == VisitorStatus.PENDING:
        raise ConflictError(f"{visitor.name} hasn't been approved yet.")
    if visitor.status == VisitorStatus.APPROVED and action == VisitorAction.CHECK_OUT:
        raise ConflictError(f"{visitor.name} hasn't been checked in yet.")
    subject = "You have" if visitor.acted_by_id == user.id else f"{visitor.acted_by.name} has"
    raise ConflictError(f"{subject} already {visitor.get_status_display()} {visitor.name}.")
