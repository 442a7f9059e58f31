from django.apps import AppConfig


class PatrolsConfig(AppConfig):
    name = "watchpost.patrols"

    def ready(self) -> None:
        from watchpost.accounts.hooks import account_changed
        from watchpost.patrols import events, scheduling
        from watchpost.realtime.events import register_event

        register_event(events.PatrolProgressEventSerializer)
        register_event(events.PatrolUpdateEventSerializer)
        account_changed.register(scheduling.synchronise_assignee)
