from django.apps import AppConfig


class GateConfig(AppConfig):
    name = "watchpost.gate"

    def ready(self) -> None:
        from watchpost.activity.hooks import activity_providers
        from watchpost.gate import activity, events, selectors, services
        from watchpost.realtime.events import register_event
        from watchpost.uploads.choices import MediaKind, MediaParentType
        from watchpost.uploads.parents import MediaParent, register_parent

        register_event(events.GateUpdateEventSerializer)
        activity_providers.register(activity.get_gate_entries)
        register_parent(
            MediaParent(
                parent_type=MediaParentType.GATE,
                kinds=frozenset({MediaKind.PHOTO}),
                max_item_count=1,
                get_visible_records=selectors.get_visible_events,
                check_attachment=services.check_attachment,
                notify_change=events.publish_photo_update,
            )
        )
