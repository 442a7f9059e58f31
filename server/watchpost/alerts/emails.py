"""Sends the emails that recipient expansion has queued."""

import logging
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from watchpost.alerts.models import Alert, AlertEmail

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(seconds=60)
SUBJECT = "Watchpost: an alert needs your response"


def send_due_emails() -> None:
    while _send_next_email():
        pass


@transaction.atomic
def _send_next_email() -> bool:
    """Attempt the oldest due email. Return False if there is none, or another run has it."""
    due_emails = AlertEmail.objects.filter(due_at__lte=timezone.now())
    # Runs compete for the same row, so a slow mail server occupies one worker, and leaves the
    # others to the deadlines.
    email = (
        due_emails.filter(id__in=due_emails.order_by("due_at", "id").values("id")[:1])
        .select_related("user", "alert__site", "alert__raised_by")
        .select_for_update(of=["self"], skip_locked=True)
        .first()
    )
    if email is None:
        return False
    email.due_at = None
    if email.alert.is_active and email.user.is_active:
        try:
            send_mail(SUBJECT, _build_body(email.alert), None, [email.user.email])
            email.sent_at = timezone.now()
        except (OSError, ValueError) as error:
            logger.warning("Sending alert email %s failed: %s", email.id, type(error).__name__)
            email.due_at = timezone.now() + RETRY_INTERVAL
    email.save()
    return True


def _build_body(alert: Alert) -> str:
    location = f" at {alert.site.name}" if alert.site else ""
    # The reader may be beside the attacker, and a lock screen previews the body.
    if alert.is_duress:
        return (
            f"An alert{location} is waiting for a response.\n\n"
            "Open Watchpost for the details before you call or message anyone.\n"
        )
    return (
        f"{alert.raised_by.name} raised a panic alert{location}, and nobody has responded yet.\n\n"
        "Open Watchpost to acknowledge it.\n"
    )
