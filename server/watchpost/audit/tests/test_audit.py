import pytest
from django.db import IntegrityError

from testing.clients import create_client
from testing.factories import UserFactory
from watchpost.accounts.tests.sign_in_flow import PASSWORD, sign_in
from watchpost.audit.models import AuditEntry


@pytest.fixture
def user(db):
    return UserFactory(password=PASSWORD)


def test_records_a_sign_in(user):
    sign_in(user)

    entry = AuditEntry.objects.for_organisation(user.organisation_id).get()
    assert (entry.actor, entry.action, entry.details) == (user, "signed_in", {"method": "password"})


def test_records_a_password_change_without_the_password(user):
    body = {"currentPassword": PASSWORD, "newPassword": "a new password 7"}

    create_client(user).post("/auth/change-password", body)

    entry = AuditEntry.objects.get()
    assert (entry.action, entry.details) == ("password_changed", {})


def test_an_entry_cannot_be_changed(user):
    sign_in(user)

    with pytest.raises(IntegrityError, match="append-only"):
        AuditEntry.objects.update(actor_name="Someone else")


def test_an_entry_cannot_be_deleted(user):
    sign_in(user)

    with pytest.raises(IntegrityError, match="append-only"):
        AuditEntry.objects.all().delete()
