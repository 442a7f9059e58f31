"""Fixed-window rate limits, counted in PostgreSQL."""

from dataclasses import dataclass
from datetime import timedelta
from typing import TYPE_CHECKING

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from watchpost.core.codes import calculate_digest
from watchpost.core.models import RateLimitCounter

if TYPE_CHECKING:
    from rest_framework.views import APIView


class RateLimitError(APIException):
    status_code = 429
    default_code = "throttled"
    default_detail = "Too many attempts. Wait a few minutes and try again."


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def record_attempt(self, key: str) -> None:
        """Count an attempt, and raise RateLimitError if the window has more than max_count.

        Call it outside a transaction, because a rollback would undo the count.
        """
        now = timezone.now()
        window_end = now + self.window
        with transaction.atomic():
            counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
                key_digest=self._get_key_digest(key),
                defaults={"count": 0, "expires_at": window_end},
            )
            if counter.expires_at <= now:
                counter.count = 0
                counter.expires_at = window_end
            counter.count += 1
            counter.save()
        if counter.count > self.max_count:
            raise RateLimitError

    def reset_count(self, key: str) -> None:
        RateLimitCounter.objects.filter(key_digest=self._get_key_digest(key)).delete()

    def _get_key_digest(self, key: str) -> str:
        return calculate_digest(f"{self.name}:{key}")


# A whole site shares one NAT address, so this has to allow a shift change.
ADDRESS_RATE_LIMIT = RateLimit("address", max_count=1200, window=timedelta(minutes=1))


def get_client_address(request: HttpRequest | Request) -> str:
    """Return the peer's address, which uvicorn reads from a trusted proxy's X-Forwarded-For."""
    return str(request.META.get("REMOTE_ADDR"))


class AddressThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: "APIView") -> bool:
        ADDRESS_RATE_LIMIT.record_attempt(get_client_address(request))
        return True
