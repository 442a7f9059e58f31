from datetime import timedelta

from django.apps import AppConfig

from watchpost.core.scheduling import register_periodic_task


class AccountsConfig(AppConfig):
    name = "watchpost.accounts"

    def ready(self) -> None:
        register_periodic_task(
            "watchpost.accounts.tasks.purge_expired_sign_ins", interval=timedelta(hours=1)
        )
