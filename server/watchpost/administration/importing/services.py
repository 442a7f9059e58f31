"""Applies the rows of a user CSV in one transaction, with bulk queries."""

from dataclasses import dataclass, field
from uuid import UUID

from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db.models import F, Q

from watchpost.accounts.hooks import account_changed
from watchpost.accounts.models import Organisation, User
from watchpost.administration.auditing import Description, list_changes
from watchpost.administration.importing.reading import ImportFileError, Row
from watchpost.administration.importing.validation import RowValidator, UserRow
from watchpost.administration.locking import lock_organisation
from watchpost.administration.models import Invitation
from watchpost.administration.resources.users import describe_user
from watchpost.audit.models import AuditAction, AuditEntry
from watchpost.audit.services import build_entry
from watchpost.core.roles import Role
from watchpost.patrols.models import PatrolSchedule
from watchpost.realtime.selectors import IsAnyOf
from watchpost.shifts.models import Shift
from watchpost.sites.models import Site

BATCH_SIZE = 1_000


@dataclass(frozen=True)
class UserChange:
    row_number: int
    user: User
    changes: list[dict[str, str]]


@dataclass
class ImportPlan:
    creations: list[UserChange] = field(default_factory=list)
    updates: list[UserChange] = field(default_factory=list)
    unchanged_count: int = 0
    new_site_user_ids: list[UUID] = field(default_factory=list)
    new_role_user_ids: list[UUID] = field(default_factory=list)


def import_users(
    *, organisation: Organisation, rows: list[Row], is_dry_run: bool, should_invite: bool
) -> ImportPlan:
    """Create users, and update those whose email exists. Raises ImportFileError."""
    with lock_organisation(organisation):
        sites = Site.objects.for_organisation(organisation.id).unarchived()
        plan = _plan_import(organisation, RowValidator(sites).validate_rows(rows))
        if not is_dry_run:
            _create_users(plan, should_invite)
            _record_import(organisation, plan)
            # Last, because an updated user's row stays locked until the commit.
            _update_users(organisation, plan)
    return plan


def _plan_import(organisation: Organisation, rows: list[UserRow]) -> ImportPlan:
    users = User.objects.for_organisation(organisation.id).unarchived()
    users_by_email = {user.email.lower(): user for user in users.prefetch_related("assigned_site")}
    admins = {user for user in users_by_email.values() if _is_active_admin(user)}
    plan = ImportPlan()
    for row in rows:
        user = users_by_email.get(row.email.lower())
        old_description: Description = describe_user(user) if user else {}
        if user is None:
            user = users_by_email[row.email.lower()] = User(
                organisation=organisation,
                email=row.email,
                password=UNUSABLE_PASSWORD_PREFIX,
                current_site=row.site,
            )
        else:
            if row.site and row.site.id != user.assigned_site_id:
                plan.new_site_user_ids.append(user.id)
            if row.role != user.role:
                plan.new_role_user_ids.append(user.id)
        user.name, user.role = row.name, row.role
        # An empty cell keeps what an admin has entered in the app.
        user.phone = row.phone or user.phone
        user.assigned_site = row.site or user.assigned_site
        if changes := list_changes(old_description, describe_user(user)):
            user_changes = plan.updates if old_description else plan.creations
            user_changes.append(UserChange(row.number, user, changes))
        else:
            plan.unchanged_count += 1

    if admins and not any(map(_is_active_admin, users_by_email.values())):
        row_number = max(update.row_number for update in plan.updates if update.user in admins)
        raise ImportFileError(f"Row {row_number}, column role: This demotes the last active admin.")
    return plan


def _is_active_admin(user: User) -> bool:
    return user.is_active and user.role == Role.ADMIN


def _create_users(plan: ImportPlan, should_invite: bool) -> None:
    users = User.objects.bulk_create([creation.user for creation in plan.creations], BATCH_SIZE)
    if should_invite:
        Invitation.objects.bulk_create([Invitation(user=user) for user in users], BATCH_SIZE)


def _update_users(organisation: Organisation, plan: ImportPlan) -> None:
    # An upsert, because the CASE expressions of bulk_update() are many times slower to build.
    User.objects.bulk_create(
        [update.user for update in plan.updates],
        BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["name", "phone", "role", "assigned_site"],
    )
    is_on_shift = Q(id__in=Shift.objects.for_organisation(organisation.id).open().values("user_id"))
    User.objects.filter(IsAnyOf(F("id"), plan.new_site_user_ids), ~is_on_shift).update(
        current_site=F("assigned_site")
    )
    # Only shifts and schedules need the hook: sockets re-read every role and site periodically.
    schedules = PatrolSchedule.objects.for_organisation(organisation.id).unarchived()
    has_duties = is_on_shift | Q(id__in=schedules.values("assignee_id"))
    for user in User.objects.filter(IsAnyOf(F("id"), plan.new_role_user_ids), has_duties):
        account_changed.run(user)


def _record_import(organisation: Organisation, plan: ImportPlan) -> None:
    changes_by_action = {AuditAction.IMPORTED: plan.creations, AuditAction.UPDATED: plan.updates}
    entries = [
        build_entry(
            organisation_id=organisation.id,
            actor=None,
            action=action,
            subject=user_change.user,
            subject_name=user_change.user.name,
            details={"changes": user_change.changes},
        )
        for action, user_changes in changes_by_action.items()
        for user_change in user_changes
    ]
    AuditEntry.objects.bulk_create(entries, BATCH_SIZE)
