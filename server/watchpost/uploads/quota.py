"""Bounds how fast one account can fill the storage."""

from datetime import timedelta

from django.db.models import Count, Sum
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.accounts.selectors import lock_user
from watchpost.core.errors import ConflictError
from watchpost.uploads.limits import MIB
from watchpost.uploads.models import MediaItem

# Uploaded files are never deleted, so a lifetime total would stop every gate officer in the end.
QUOTA_PERIOD = timedelta(hours=24)
QUOTA_BYTE_COUNT = 5 * 1024 * MIB
# An item costs a row and a thumbnail, however small its file is.
QUOTA_ITEM_COUNT = 5000


class QuotaExceededError(ConflictError):
    default_code = "quota_exceeded"
    default_detail = (
        "You can upload 5 GB or 5,000 files in 24 hours. This file stays on your phone, "
        "so retry it later."
    )


def check_quota(user: User, byte_count: int) -> None:
    """Raise QuotaExceededError unless `user` may announce another file of `byte_count` bytes.

    Call it in the transaction that creates the item.
    """
    # A concurrent request for another parent waits here, and then counts this one's item.
    lock_user(user)
    usage = MediaItem.objects.filter(
        uploader=user, created_at__gt=timezone.now() - QUOTA_PERIOD
    ).aggregate(used_bytes=Sum("byte_count", default=0), used_items=Count("*"))
    if (
        usage["used_bytes"] + byte_count > QUOTA_BYTE_COUNT
        or usage["used_items"] >= QUOTA_ITEM_COUNT
    ):
        raise QuotaExceededError
