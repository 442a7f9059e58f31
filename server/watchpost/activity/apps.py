from django.apps import AppConfig


class ActivityConfig(AppConfig):
    name = "watchpost.activity"

    def ready(self) -> None:
        from watchpost.activity.hooks import activity_providers
        from watchpost.activity.selectors import list_shift_entries

        activity_providers.register(list_shift_entries)
