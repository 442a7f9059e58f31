from django.apps import AppConfig


class IncidentsConfig(AppConfig):
    name = "watchpost.incidents"

    def ready(self) -> None:
        from watchpost.activity.hooks import activity_providers
        from watchpost.incidents import activity, events, selectors, services
        from watchpost.incidents.models import MAX_MEDIA_COUNT
        from watchpost.realtime.events import register_event
        from watchpost.uploads.choices import MediaKind, MediaParentType
        from watchpost.uploads.parents import MediaParent, register_parent

        register_event(events.IncidentUpdateEventSerializer)
        activity_providers.register(activity.get_incident_entries)
        register_parent(
            MediaParent(
                parent_type=MediaParentType.INCIDENT,
                kinds=frozenset(MediaKind),
                max_item_count=MAX_MEDIA_COUNT,
                get_visible_records=selectors.get_visible_incidents,
                check_attachment=services.check_attachment,
                notify_change=events.publish_media_update,
            )
        )
