from datetime import timedelta

from django.apps import AppConfig


class RealtimeConfig(AppConfig):
    name = "watchpost.realtime"

    def ready(self) -> None:
        from watchpost.accounts.hooks import account_changed, sessions_revoked
        from watchpost.core.scheduling import register_periodic_task
        from watchpost.realtime import events, publishing, registry
        from watchpost.realtime.choices import NoticeTopic
        from watchpost.realtime.services import build_notice_event

        events.register_event(events.ReadyEventSerializer)
        events.register_event(events.PingEventSerializer)
        events.register_event(events.PongEventSerializer)
        events.register_event(events.AccountUpdateEventSerializer)
        events.register_event(events.NoticeEventSerializer)
        for topic in NoticeTopic.values:
            registry.register_topic(topic, registry.Topic(build_event=build_notice_event))
        account_changed.register(publishing.publish_user_change)
        sessions_revoked.register(publishing.close_revoked_sockets)
        register_periodic_task(
            "watchpost.realtime.tasks.expire_records", interval=timedelta(hours=1)
        )
