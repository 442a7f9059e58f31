from celery import shared_task
from django.conf import settings
from django.contrib.sessions.models import Session
from django.utils import timezone
from social_django.models import Association

from watchpost.accounts.models import DeviceSession, SignInAttempt
from watchpost.accounts.sessions import revoke_sessions


@shared_task
def purge_expired_sign_ins() -> None:
    now = timezone.now()
    SignInAttempt.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(expire_date__lte=now).delete()
    # python-social-auth keeps the nonce of an abandoned sign-in.
    Association.objects.filter(issued__lte=now.timestamp() - settings.SESSION_COOKIE_AGE).delete()
    for session in DeviceSession.objects.filter(expires_at__lte=now).select_related("user"):
        revoke_sessions(user=session.user, session_ids=[session.id])
