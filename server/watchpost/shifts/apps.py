from datetime import timedelta

from django.apps import AppConfig


class ShiftsConfig(AppConfig):
    name = "watchpost.shifts"

    def ready(self) -> None:
        from watchpost.accounts import hooks
        from watchpost.core.scheduling import register_periodic_task
        from watchpost.realtime.events import register_event
        from watchpost.shifts import events, services

        hooks.current_site_changing.register(services.check_site_change)
        hooks.sessions_revoked.register(services.end_shift_after_last_session)
        hooks.account_changed.register(services.end_shift_if_ineligible)
        register_event(events.LocationUpdateEventSerializer)
        register_event(events.ShiftUpdateEventSerializer)
        register_periodic_task(
            "watchpost.shifts.tasks.purge_location_history", interval=timedelta(hours=1)
        )
