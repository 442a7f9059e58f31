from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.administration.auditing import Description, audit_changes
from watchpost.administration.resources import common
from watchpost.audit.models import AuditAction
from watchpost.audit.services import record_entry
from watchpost.contacts.models import ContactScope, EmergencyContact


def save_contact(actor: User, contact: EmergencyContact, values: common.Values) -> None:
    contacts = EmergencyContact.objects.for_organisation(actor.organisation_id)
    common.check_record_count(contact, contacts, "contacts")
    with audit_changes(actor, contact, _describe_contact):
        state = common.resolve_state(contact, values.get("state", contact.state) or "")
        common.assign_values(contact, values)
        contact.state = state if contact.scope == ContactScope.STATE else None
        if contact.state == "":
            raise ValidationError({"state": ["Enter the state that this number serves."]})
        duplicates = contacts.filter(state=contact.state, number=contact.number)
        common.check_unique(contact, duplicates, "label", "This contact is already in the list.")
        contact.save()
    common.refresh_phones(actor)


def preview_contact_deletion(actor: User, contact: EmergencyContact) -> common.DeletionPreview:
    return common.DeletionPreview([f"{contact.number} is removed from everyone's phone."])


def delete_contact(actor: User, contact: EmergencyContact) -> None:
    record_entry(
        actor=actor,
        action=AuditAction.DELETED,
        subject=contact,
        subject_name=contact.label,
        details={"changes": [{"label": "Number", "old_value": contact.number, "new_value": ""}]},
    )
    contact.delete()
    common.refresh_phones(actor)


def _describe_contact(contact: EmergencyContact) -> Description:
    return {
        "Name": contact.label,
        "Number": contact.number,
        "Service": contact.get_service_display().capitalize(),
        "Area": contact.state or "National",
    }
