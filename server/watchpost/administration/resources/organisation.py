from typing import Any

from watchpost.accounts.models import Organisation, User
from watchpost.administration.auditing import Description, audit_changes
from watchpost.contacts.models import EmergencyContact
from watchpost.core.roles import Role
from watchpost.patrols.models import Checkpoint, PatrolSchedule
from watchpost.sites.models import Site


def get_overview(organisation: Organisation) -> dict[str, Any]:
    """Return the settings, and the counts from which the app derives the set-up checklist."""
    users = User.objects.for_organisation(organisation.id).unarchived()
    schedules = PatrolSchedule.objects.for_organisation(organisation.id).unarchived()
    checkpoints = Checkpoint.objects.for_organisation(organisation.id).unarchived()
    return {
        "acknowledgement_timeout_seconds": organisation.acknowledgement_timeout_seconds,
        "has_sso": organisation.has_sso,
        "site_count": Site.objects.for_organisation(organisation.id).unarchived().count(),
        "user_count": users.count(),
        "supervisor_count": users.filter(role=Role.SUPERVISOR, is_active=True).count(),
        "checkpoint_count": checkpoints.count(),
        "schedule_count": schedules.count(),
        "contact_count": EmergencyContact.objects.for_organisation(organisation.id).count(),
    }


def save_settings(*, actor: User, acknowledgement_timeout_seconds: int) -> None:
    organisation = actor.organisation
    with audit_changes(actor, organisation, _describe_organisation):
        organisation.acknowledgement_timeout_seconds = acknowledgement_timeout_seconds
        organisation.save(update_fields=["acknowledgement_timeout_seconds"])


def _describe_organisation(organisation: Organisation) -> Description:
    return {
        "Name": organisation.name,
        "Acknowledgement timeout": f"{organisation.acknowledgement_timeout_seconds} s",
    }
