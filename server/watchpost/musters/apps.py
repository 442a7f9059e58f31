from django.apps import AppConfig


class MustersConfig(AppConfig):
    name = "watchpost.musters"

    def ready(self) -> None:
        from watchpost.activity.hooks import activity_providers
        from watchpost.musters import activity, events
        from watchpost.realtime.events import register_event

        register_event(events.MusterProgressEventSerializer)
        register_event(events.MusterStartEventSerializer)
        register_event(events.MusterUpdateEventSerializer)
        activity_providers.register(activity.get_muster_entries)
