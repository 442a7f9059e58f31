from datetime import timedelta

from django.apps import AppConfig


class AlertsConfig(AppConfig):
    name = "watchpost.alerts"

    def ready(self) -> None:
        from watchpost.activity.hooks import activity_providers
        from watchpost.alerts import activity, emergencies, events, recipients
        from watchpost.alerts.models import DELIVERY_TOPIC
        from watchpost.core.scheduling import register_periodic_task
        from watchpost.realtime import registry
        from watchpost.realtime.events import register_event
        from watchpost.shifts.hooks import shift_started

        for serializer_class in events.EVENT_SERIALIZER_CLASSES:
            register_event(serializer_class)
        registry.register_topic(
            DELIVERY_TOPIC,
            registry.Topic(
                build_event=events.build_resent_event, on_delivered=recipients.record_delivery
            ),
        )
        registry.register_change_provider(events.get_changes)
        registry.register_site_state_provider(emergencies.get_site_states)
        shift_started.register(recipients.add_late_recipient)
        activity_providers.register(activity.get_alert_entries)
        for task_name in ("process_alert_deadlines", "send_alert_emails"):
            register_periodic_task(
                f"watchpost.alerts.tasks.{task_name}", interval=timedelta(seconds=1)
            )
