import pytest
from django.conf import settings
from django.db import OperationalError, connection
from django.utils import timezone

from config import celery_app
from watchpost.core.health import MAX_HEARTBEAT_AGE
from watchpost.core.tasks import record_heartbeat


@pytest.fixture
def heartbeat(db):
    record_heartbeat()


def get_failed_checks(client):
    response = client.get("/health/ready")
    failed_checks = {name for name, is_ready in response.json()["checks"].items() if not is_ready}
    assert response.status_code == (503 if failed_checks else 200)
    return failed_checks


def test_liveness_needs_no_database(client):
    assert client.get("/health/live").status_code == 200


def test_is_ready_when_every_component_runs(client, heartbeat):
    assert get_failed_checks(client) == set()


def test_is_not_ready_after_beat_stops(client, heartbeat, time_machine):
    time_machine.move_to(timezone.now() + MAX_HEARTBEAT_AGE)

    assert get_failed_checks(client) == {"beat"}


def test_is_not_ready_without_redis(client, heartbeat, settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    assert get_failed_checks(client) == {"redis"}


def test_is_not_ready_without_postgresql(client, heartbeat):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        assert "postgresql" in get_failed_checks(client)


def test_every_periodic_task_exists():
    celery_app.loader.import_default_modules()

    assert settings.CELERY_BEAT_SCHEDULE
    assert set(celery_app.conf.beat_schedule) == set(settings.CELERY_BEAT_SCHEDULE)
    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)
