from datetime import timedelta

from django.conf import settings
from django.db import DatabaseError
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from redis import Redis, RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.hooks import readiness_checks
from watchpost.core.models import BeatHeartbeat
from watchpost.core.views import PublicViewSet

HEARTBEAT_INTERVAL = timedelta(seconds=5)
MAX_HEARTBEAT_AGE = timedelta(seconds=30)
REDIS_TIMEOUT_SECONDS = 1


def check_postgresql_and_beat() -> dict[str, bool]:
    heartbeats = BeatHeartbeat.objects.filter(at__gt=timezone.now() - MAX_HEARTBEAT_AGE)
    try:
        return {"postgresql": True, "beat": heartbeats.exists()}
    except DatabaseError:
        return {"postgresql": False, "beat": False}


def check_redis() -> dict[str, bool]:
    try:
        with Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            return {"redis": bool(client.ping())}
    except RedisError:
        return {"redis": False}


class ReadinessSerializer(serializers.Serializer[dict[str, object]]):
    checks = serializers.DictField(child=serializers.BooleanField())


class HealthViewSet(PublicViewSet):
    @extend_schema(responses={200: None})
    def get_liveness(self, request: Request) -> Response:
        return Response()

    @extend_schema(responses={200: ReadinessSerializer, 503: ReadinessSerializer})
    def get_readiness(self, request: Request) -> Response:
        checks = {
            name: is_ready for result in readiness_checks.run() for name, is_ready in result.items()
        }
        return Response({"checks": checks}, status=200 if all(checks.values()) else 503)
