from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from watchpost.accounts.models import User
from watchpost.uploads.choices import MediaParentType, UploadState
from watchpost.uploads.models import MediaItem
from watchpost.uploads.parents import PARENTS


def get_media_by_parent(
    parent_type: MediaParentType, parent_ids: Iterable[UUID]
) -> dict[UUID, list[MediaItem]]:
    """Return the items of every id in parent_ids, oldest first, in one query."""
    items_by_parent: dict[UUID, list[MediaItem]] = {parent_id: [] for parent_id in parent_ids}
    items = MediaItem.objects.filter(parent_type=parent_type, parent_id__in=items_by_parent)
    for item in items.defer("supplied_thumbnail").order_by("created_at", "id"):
        items_by_parent[item.parent_id].append(item)
    return items_by_parent


def get_own_uploads(user: User) -> QuerySet[MediaItem]:
    return MediaItem.objects.filter(uploader=user).defer("supplied_thumbnail")


def get_downloadable_item(user: User, item_id: UUID) -> MediaItem:
    """Return a finished item whose parent the user may see, or raise Http404."""
    items = MediaItem.objects.for_organisation(user.organisation_id)
    item = get_object_or_404(items, id=item_id, upload_state=UploadState.UPLOADED)
    if not PARENTS[item.parent_type].find_visible_record(user, item.parent_id).exists():
        raise Http404
    return item
