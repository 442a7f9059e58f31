from celery import shared_task

from watchpost.administration import invitations


@shared_task
def send_invitations() -> None:
    invitations.send_due_invitations()
