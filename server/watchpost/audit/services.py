from collections.abc import Mapping
from uuid import UUID

from watchpost.accounts.models import SignInMethod, User
from watchpost.audit.models import AuditAction, AuditEntry
from watchpost.core.models import UuidModel


def build_entry(
    *,
    organisation_id: UUID,
    actor: User | None,
    action: AuditAction,
    subject: UuidModel,
    subject_name: str,
    details: Mapping[str, object] | None = None,
) -> AuditEntry:
    """Return an unsaved entry. `actor` is None for a management command."""
    return AuditEntry(
        organisation_id=organisation_id,
        actor=actor,
        actor_name=actor.name if actor else "",
        action=action,
        subject_type=subject._meta.model_name or "",
        subject_id=subject.id,
        subject_name=subject_name,
        details=details or {},
    )


def record_entry(
    *,
    actor: User,
    action: AuditAction,
    subject: UuidModel,
    subject_name: str,
    details: Mapping[str, object] | None = None,
) -> None:
    """Record what `actor` did to `subject`. Call it in the transaction that makes the change.

    `details` must hold no secret.
    """
    build_entry(
        organisation_id=actor.organisation_id,
        actor=actor,
        action=action,
        subject=subject,
        subject_name=subject_name,
        details=details,
    ).save()


def record_sign_in(user: User, method: SignInMethod) -> None:
    record_entry(
        actor=user,
        action=AuditAction.SIGNED_IN,
        subject=user,
        subject_name=user.name,
        details={"method": method},
    )


def record_password_change(user: User) -> None:
    record_entry(
        actor=user,
        action=AuditAction.PASSWORD_CHANGED,
        subject=user,
        subject_name=user.name,
    )
