from django.apps import AppConfig


class VisitorsConfig(AppConfig):
    name = "watchpost.visitors"

    def ready(self) -> None:
        from watchpost.activity.hooks import activity_providers
        from watchpost.realtime.events import register_event
        from watchpost.visitors import activity, events

        register_event(events.VisitorUpdateEventSerializer)
        activity_providers.register(activity.get_visitor_entries)
