from datetime import timedelta

from django.apps import AppConfig


class UploadsConfig(AppConfig):
    name = "watchpost.uploads"

    def ready(self) -> None:
        from watchpost.core.hooks import readiness_checks
        from watchpost.core.scheduling import register_periodic_task
        from watchpost.uploads.health import check_media_worker

        readiness_checks.register(check_media_worker)
        # Polling keeps Redis out of the request path, and recovers from a killed worker.
        register_periodic_task(
            "watchpost.uploads.tasks.process_received_uploads", interval=timedelta(seconds=1)
        )
        register_periodic_task(
            "watchpost.uploads.tasks.purge_abandoned_uploads", interval=timedelta(hours=1)
        )
