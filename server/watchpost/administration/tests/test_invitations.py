from unittest.mock import patch

import pytest
from django.utils import timezone

from watchpost.administration.invitations import RETRY_INTERVAL, send_due_invitations
from watchpost.administration.tests.helpers import PASSWORD, USER_BODY


@pytest.fixture
def user_id(api):
    return api.post("/admin/users", USER_BODY).json()["id"]


def test_a_new_user_is_invited_once(user_id, mailoutbox):
    send_due_invitations()
    send_due_invitations()

    assert [email.to for email in mailoutbox] == [[USER_BODY["email"]]]


def test_an_invitation_names_the_organisation_and_no_password(user_id, organisation, mailoutbox):
    send_due_invitations()

    assert organisation.name in mailoutbox[0].body
    assert PASSWORD not in mailoutbox[0].message().as_string()


def test_a_failed_invitation_is_retried(user_id, mailoutbox, time_machine):
    with patch("watchpost.administration.invitations.send_mail", side_effect=OSError):
        send_due_invitations()

    time_machine.move_to(timezone.now() + RETRY_INTERVAL)
    send_due_invitations()

    assert len(mailoutbox) == 1


def test_a_deleted_user_is_not_invited(api, user_id, mailoutbox):
    api.delete(f"/admin/users/{user_id}")

    send_due_invitations()

    assert mailoutbox == []


def test_a_corrected_email_is_invited(api, user_id, mailoutbox):
    send_due_invitations()

    api.patch(f"/admin/users/{user_id}", {"email": "ada.obi@example.com"})
    send_due_invitations()

    assert mailoutbox[-1].to == ["ada.obi@example.com"]
