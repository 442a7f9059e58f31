from datetime import timedelta

from django.apps import AppConfig


class CoreConfig(AppConfig):
    name = "watchpost.core"

    def ready(self) -> None:
        from watchpost.core import health
        from watchpost.core.hooks import readiness_checks
        from watchpost.core.scheduling import register_periodic_task

        readiness_checks.register(health.check_postgresql_and_beat)
        readiness_checks.register(health.check_redis)
        register_periodic_task(
            "watchpost.core.tasks.record_heartbeat", interval=health.HEARTBEAT_INTERVAL
        )
        register_periodic_task(
            "watchpost.core.tasks.purge_rate_limit_counters", interval=timedelta(hours=1)
        )
