from datetime import timedelta

from django.apps import AppConfig


class AdministrationConfig(AppConfig):
    name = "watchpost.administration"

    def ready(self) -> None:
        from watchpost.core.scheduling import register_periodic_task

        register_periodic_task(
            "watchpost.administration.tasks.send_invitations", interval=timedelta(seconds=5)
        )
