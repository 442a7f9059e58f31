from django.apps import AppConfig


class AuditConfig(AppConfig):
    name = "watchpost.audit"

    def ready(self) -> None:
        from watchpost.accounts import hooks
        from watchpost.audit import services

        hooks.signed_in.register(services.record_sign_in)
        hooks.password_changed.register(services.record_password_change)
