import logging
import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

logger = logging.getLogger("watchpost.request")


class RequestLogMiddleware:
    """Logs each request's route pattern, never its query string, headers or body."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        start_time = time.perf_counter()
        response = self.get_response(request)
        logger.info(
            "request",
            extra={
                "method": request.method,
                "route": request.resolver_match.route if request.resolver_match else None,
                "status": response.status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                "user_id": getattr(request, "user", None) and request.user.pk,
            },
        )
        return response
