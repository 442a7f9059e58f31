"""Beat runs both every second. Each is idempotent, so a repeated or overlapping run is safe."""

from celery import shared_task

from watchpost.alerts import deadlines, emails


@shared_task
def process_alert_deadlines() -> None:
    deadlines.process_deadlines()


@shared_task
def send_alert_emails() -> None:
    emails.send_due_emails()
