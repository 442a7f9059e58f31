"""Turns an admin's change into an audit entry."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import TypeVar

from watchpost.accounts.models import User
from watchpost.audit.models import AuditAction
from watchpost.audit.services import record_entry
from watchpost.core.models import UuidModel

RecordT = TypeVar("RecordT", bound=UuidModel)

# A record's audited values by label, as the log shows them. It has a "Name", and no secret.
Description = Mapping[str, str]


def list_changes(old: Description, new: Description) -> list[dict[str, str]]:
    return [
        {"label": label, "old_value": old.get(label, ""), "new_value": value}
        for label, value in new.items()
        if value != old.get(label, "")
    ]


@contextmanager
def audit_changes(
    actor: User, record: RecordT, describe_record: Callable[[RecordT], Description]
) -> Iterator[None]:
    """Record the creation of `record`, or what the block changed in it, if anything."""
    is_new = record._state.adding
    old_description = {} if is_new else describe_record(record)
    yield
    new_description = describe_record(record)
    if changes := list_changes(old_description, new_description):
        record_entry(
            actor=actor,
            action=AuditAction.CREATED if is_new else AuditAction.UPDATED,
            subject=record,
            subject_name=new_description["Name"],
            details={"changes": changes},
        )
