from datetime import timedelta

from django.apps import AppConfig


class PatrolsConfig(AppConfig):
    name = "watchpost.patrols"

    def ready(self) -> None:
        from watchpost.accounts.hooks import account_changed
        from watchpost.activity.hooks import activity_providers
        from watchpost.core.scheduling import register_periodic_task
        from watchpost.patrols import activity, events, scheduling
        from watchpost.realtime.events import register_event

        register_event(events.PatrolProgressEventSerializer)
        register_event(events.PatrolUpdateEventSerializer)
        account_changed.register(scheduling.synchronise_assignee)
        activity_providers.register(activity.get_patrol_entries)
        register_periodic_task(
            "watchpost.patrols.tasks.create_patrol_runs", interval=timedelta(minutes=15)
        )
        register_periodic_task(
            "watchpost.patrols.tasks.process_patrol_deadlines", interval=timedelta(seconds=10)
        )
