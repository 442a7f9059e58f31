"""Sends the queued invitation emails. They never carry a password."""

import logging
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.administration.models import Invitation

logger = logging.getLogger(__name__)

SUBJECT = "Your Watchpost account"
MAX_EMAILS_PER_RUN = 50
RETRY_INTERVAL = timedelta(minutes=15)
RETRY_PERIOD = timedelta(days=3)


def send_due_invitations() -> None:
    for _ in range(MAX_EMAILS_PER_RUN):
        if not _send_next_invitation():
            return


@transaction.atomic
def _send_next_invitation() -> bool:
    """Return False if none is due, another run has the oldest, or the mail server fails."""
    now = timezone.now()
    # Runs compete for one row, so that an import occupies one worker and leaves the rest to alerts.
    oldest = Invitation.objects.filter(due_at__lte=now).order_by("due_at", "id").values("id")[:1]
    invitation = (
        Invitation.objects.filter(id__in=oldest, due_at__lte=now)
        .select_related("user__organisation__sso_provider")
        .select_for_update(of=["self"], skip_locked=True)
        .first()
    )
    if invitation is None:
        return False
    if invitation.user.is_active and now - invitation.created_at < RETRY_PERIOD:
        try:
            send_mail(SUBJECT, _build_body(invitation.user), None, [invitation.user.email])
        except (OSError, ValueError) as error:
            logger.warning("Sending invitation %s failed: %s", invitation.id, type(error).__name__)
            invitation.due_at = now + RETRY_INTERVAL
            invitation.save(update_fields=["due_at"])
            return False
    invitation.delete()
    return True


def _build_body(user: User) -> str:
    if user.organisation.has_sso and not user.has_password:
        credentials = "your usual work sign-in"
    else:
        credentials = "the password that your admin gives you"
    return (
        f"Hello {user.name},\n\n"
        f"{user.organisation.name} has added you to Watchpost, its safety and security app.\n\n"
        "1. Open Watchpost on your phone.\n"
        f"2. Choose {user.organisation.name}.\n"
        f"3. Sign in as {user.email}, with {credentials}.\n\n"
        "Do this today, so that you can call for help when you need it.\n"
    )
