"""The records that take media. Each higher app registers its own in AppConfig.ready()."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from watchpost.accounts.models import User
from watchpost.uploads.choices import MediaKind, MediaParentType
from watchpost.uploads.models import MediaItem


@dataclass(frozen=True, kw_only=True)
class MediaParent:
    parent_type: MediaParentType
    kinds: frozenset[MediaKind]
    max_item_count: int
    # The records whose media the user may download.
    get_visible_records: Callable[[User], QuerySet[Any]]
    # Raises an API error to refuse a new item. It receives the record, with its row locked, and
    # how long the file has been queued on the phone, which is None if the phone did not say.
    check_attachment: Callable[[User, Any, timedelta | None], None]
    # Receives the record's id, in the transaction that adds, finishes or removes an item.
    notify_change: Callable[[UUID], None] = lambda record_id: None

    def find_visible_record(self, user: User, record_id: UUID) -> QuerySet[Any]:
        return self.get_visible_records(user).filter(
            id=record_id, organisation_id=user.organisation_id
        )


PARENTS: dict[str, MediaParent] = {}


def register_parent(parent: MediaParent) -> None:
    PARENTS[parent.parent_type] = parent


def notify_parent(item: MediaItem) -> None:
    PARENTS[item.parent_type].notify_change(item.parent_id)
