from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from watchpost.alerts import tasks
from watchpost.alerts.models import Alert


def expire_response_deadline(alert_id: str) -> None:
    """Make the running acknowledgement or reminder deadline due, in place of waiting for it."""
    alerts = Alert.objects.filter(id=alert_id, response_due_at__isnull=False)
    alerts.update(response_due_at=timezone.now())


def enqueue_deadline_task() -> None:
    tasks.process_alert_deadlines.delay()


def run_periodic_tasks() -> None:
    """Run the deadline and email tasks in this process, so that the caller sees them finish."""
    tasks.process_alert_deadlines()
    tasks.send_alert_emails()


def expire_access_token(access_token: str) -> str:
    """Return a correctly signed copy of `access_token` that expired an hour ago."""
    token = AccessToken(access_token)  # type: ignore[arg-type]
    token.set_exp(lifetime=timedelta(hours=-1))
    return str(token)
