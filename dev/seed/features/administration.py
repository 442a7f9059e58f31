from collections.abc import Mapping
from datetime import timedelta

from django.utils import timezone

from dev.seed.sample import Sample
from watchpost.accounts.models import SignInMethod
from watchpost.administration.auditing import list_changes
from watchpost.administration.resources.users import describe_user
from watchpost.audit.models import AuditAction
from watchpost.audit.services import build_entry

SIGN_IN_NAMES = ["Amaka Obi", "Kemi Adeyemi", "Tunde Bello"]


def seed_feature(sample: Sample) -> None:
    admin = sample.users["Chidi Okafor"]
    # Each is (minutes ago, action, subject's name, details).
    events: list[tuple[int, AuditAction, str, Mapping[str, object]]] = [
        (
            35,
            AuditAction.UPDATED,
            "Ebere Nwosu",
            {"changes": list_changes({"Role": "Officer"}, {"Role": "Supervisor"})},
        ),
        (90, AuditAction.SIGNED_OUT_BY_ADMIN, "Musa Danjuma", {}),
        *(
            (225 + 6 * index, AuditAction.SIGNED_IN, name, {"method": SignInMethod.SSO})
            for index, name in enumerate(SIGN_IN_NAMES)
        ),
        (
            1_500,
            AuditAction.CREATED,
            "Femi Ade",
            {"changes": list_changes({}, describe_user(sample.users["Femi Ade"]))},
        ),
    ]
    for minutes_ago, action, name, details in events:
        user = sample.users[name]
        entry = build_entry(
            organisation_id=sample.organisation.id,
            actor=user if action == AuditAction.SIGNED_IN else admin,
            action=action,
            subject=user,
            subject_name=name,
            details=details,
        )
        entry.at = timezone.now() - timedelta(minutes=minutes_ago)
        entry.save()
