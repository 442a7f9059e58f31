from django.db import models
from rest_framework.exceptions import ValidationError

from watchpost.accounts.hooks import account_changed
from watchpost.accounts.models import SsoIdentity, User
from watchpost.accounts.selectors import find_user_by_email, lock_user
from watchpost.accounts.sessions import revoke_all_access
from watchpost.administration.auditing import Description, audit_changes
from watchpost.administration.models import Invitation
from watchpost.administration.resources import common
from watchpost.audit.models import AuditAction
from watchpost.audit.services import record_entry
from watchpost.core.errors import ConflictError
from watchpost.core.roles import Role
from watchpost.incidents.models import IS_ACTIVE, Incident
from watchpost.patrols.models import PatrolSchedule
from watchpost.shifts.selectors import find_open_shift

LAST_ADMIN_MESSAGE = "This is the only active admin. Make someone else an admin first."


class UserAction(models.TextChoices):
    RESET_PASSWORD = "reset_password"
    SIGN_OUT = "sign_out"


def list_allowed_actions(actor: User, user: User) -> list[UserAction]:
    # Changing one's own password needs the current one, which a reset would bypass.
    return [UserAction.SIGN_OUT] if user == actor else list(UserAction)


def save_user(actor: User, user: User, values: common.Values) -> None:
    if user._state.adding:
        _create_user(actor, user, values)
    else:
        _update_user(actor, user, values)


def _create_user(actor: User, user: User, values: common.Values) -> None:
    profile = dict(values)
    password = profile.pop("initial_password", None)
    if password is None and not actor.organisation.has_sso:
        message = "Your organisation has no single sign-on, so set an initial password."
        raise ValidationError({"initial_password": [message]})
    with audit_changes(actor, user, describe_user):
        common.assign_values(user, profile)
        _check_email_is_unused(user)
        user.current_site = user.assigned_site
        user.set_password(password)
        user.must_change_password = password is not None
        user.save()
    Invitation.objects.create(user=user)


def _update_user(actor: User, user: User, values: common.Values) -> None:
    if "initial_password" in values:
        raise ValidationError({"initial_password": ["Use Reset password to change a password."]})
    lock_user(user)
    if _is_last_admin(user):
        if values.get("role", Role.ADMIN) != Role.ADMIN:
            raise ValidationError({"role": [LAST_ADMIN_MESSAGE]})
        if not values.get("is_active", True):
            raise ValidationError({"is_active": [LAST_ADMIN_MESSAGE]})

    old_email, old_site_id, was_active = user.email, user.assigned_site_id, user.is_active
    with audit_changes(actor, user, describe_user):
        common.assign_values(user, values)
        _check_email_is_unused(user)
        if user.assigned_site_id != old_site_id and find_open_shift(user) is None:
            user.current_site = user.assigned_site
        user.save()

    has_new_email = user.email.lower() != old_email.lower()
    # The identity proved the old address, which may belong to someone else.
    was_unlinked = has_new_email and SsoIdentity.objects.filter(user=user).delete()[0] > 0
    if was_unlinked or (was_active and not user.is_active):
        revoke_all_access(user=user)
    if has_new_email or (user.is_active and not was_active):
        Invitation.objects.get_or_create(user=user)
    account_changed.run(user)


def reset_password(*, actor: User, user: User, password: str) -> None:
    if UserAction.RESET_PASSWORD not in list_allowed_actions(actor, user):
        raise ConflictError("Change your own password in Settings.")
    user.set_password(password)
    user.must_change_password = True
    user.save(update_fields=["password", "must_change_password"])
    revoke_all_access(user=user)
    account_changed.run(user)
    record_entry(
        actor=actor, action=AuditAction.PASSWORD_RESET, subject=user, subject_name=user.name
    )


def sign_out_user(*, actor: User, user: User) -> None:
    revoke_all_access(user=user)
    record_entry(
        actor=actor, action=AuditAction.SIGNED_OUT_BY_ADMIN, subject=user, subject_name=user.name
    )


def preview_user_deletion(actor: User, user: User) -> common.DeletionPreview:
    if _is_last_admin(user):
        return common.DeletionPreview(refusal=LAST_ADMIN_MESSAGE)
    effects = [f"{'You are' if user == actor else 'They are'} signed out and can't sign in again."]
    if shift := find_open_shift(user):
        effects.append(f"Their shift at {shift.site.name} ends.")
    effects += common.describe_counts(
        (
            PatrolSchedule.objects.unarchived().filter(assignee=user).count(),
            "1 patrol schedule will need another officer.",
            "{} patrol schedules will need another officer.",
        ),
        (
            Incident.objects.filter(IS_ACTIVE, assignee=user).exclude(hidden_from=actor).count(),
            "A supervisor will need to reassign 1 incident.",
            "A supervisor will need to reassign {} incidents.",
        ),
    )
    return common.DeletionPreview(effects)


def delete_user(actor: User, user: User) -> None:
    user.is_active = False
    user.save(update_fields=["is_active"])
    common.archive_record(actor, user, user.name)
    revoke_all_access(user=user)
    account_changed.run(user)


def describe_user(user: User) -> Description:
    return {
        "Name": user.name,
        "Email": user.email,
        "Phone": user.phone,
        "Role": user.get_role_display(),
        "Site": user.assigned_site.name if user.assigned_site else "",
        "Status": "Active" if user.is_active else "Inactive",
    }


def _is_last_admin(user: User) -> bool:
    admins = User.objects.for_organisation(user.organisation_id).filter(
        role=Role.ADMIN, is_active=True
    )
    return list(admins.values_list("id", flat=True)[:2]) == [user.id]


def _check_email_is_unused(user: User) -> None:
    owner = find_user_by_email(organisation_id=user.organisation_id, email=user.email)
    if owner is not None and owner != user:
        raise ValidationError({"email": [f"{owner.name} already has this email."]})
