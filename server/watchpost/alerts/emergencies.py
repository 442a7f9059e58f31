"""Facility-wide emergencies, which are state of a site and not messages to its users."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.alerts.choices import Instruction
from watchpost.alerts.events import EmergencyUpdateEventSerializer
from watchpost.alerts.models import Alert, Emergency
from watchpost.core.prepared_queries import Parameter, PreparedModelQuery
from watchpost.realtime.publishing import publish_site_state
from watchpost.realtime.registry import SiteState
from watchpost.realtime.selectors import IsAnyOf

ACTIVE_EMERGENCY_QUERY = PreparedModelQuery(
    Emergency.objects.filter(IsAnyOf(F("site_id"), Parameter("site_ids")), ended_at=None).order_by(
        "started_at"
    ),
    "site",
    "alert",
)


@dataclass(frozen=True, kw_only=True)
class EmergencyNotice:
    """What any user at the site may know: no name, type or position."""

    id: UUID
    site_id: UUID
    site_name: str
    instruction: str
    started_at: datetime
    is_silent: bool


def start_emergency(alert: Alert, user: User, instruction: Instruction) -> None:
    """Start an emergency at the alert's site, in place of any that the alert started before."""
    if alert.site_id is None:
        return
    end_emergency(alert)
    alert.emergencies.create(
        organisation_id=alert.organisation_id,
        site_id=alert.site_id,
        instruction=instruction,
        started_by=user,
    )
    publish_site_state(organisation_id=alert.organisation_id, site_id=alert.site_id)


def end_emergency(alert: Alert) -> None:
    if alert.site_id and alert.emergencies.filter(ended_at=None).update(ended_at=timezone.now()):
        publish_site_state(organisation_id=alert.organisation_id, site_id=alert.site_id)


def get_emergency_notice(user: User) -> EmergencyNotice | None:
    emergency = _get_current_emergencies([user.current_site_id]).get(user.current_site_id)
    if emergency is None:
        return None
    return _build_notice(emergency, is_silent=user.id in _get_silent_user_ids(emergency))


def get_site_states(site_ids: Collection[UUID | None]) -> dict[UUID | None, SiteState]:
    emergencies = _get_current_emergencies(site_ids)
    return {site_id: _build_site_state(site_id, emergencies.get(site_id)) for site_id in site_ids}


def _build_site_state(site_id: UUID | None, emergency: Emergency | None) -> SiteState:
    build_event = partial(EmergencyUpdateEventSerializer.build_event, site_id=site_id)
    if emergency is None:
        return SiteState(build_event(emergency=None))
    silent_event = build_event(emergency=_build_notice(emergency, is_silent=True))
    return SiteState(
        build_event(emergency=_build_notice(emergency, is_silent=False)),
        dict.fromkeys(_get_silent_user_ids(emergency), silent_event),
    )


def _get_current_emergencies(site_ids: Collection[UUID | None]) -> dict[UUID | None, Emergency]:
    """Return the newest active emergency of each site that has one."""
    emergencies = ACTIVE_EMERGENCY_QUERY.fetch_instances(site_ids=list(filter(None, site_ids)))
    return {emergency.site_id: emergency for emergency in emergencies}


def _get_silent_user_ids(emergency: Emergency) -> set[UUID]:
    if emergency.alert.is_duress:
        return {emergency.started_by_id, emergency.alert.raised_by_id}
    return {emergency.started_by_id}


def _build_notice(emergency: Emergency, *, is_silent: bool) -> EmergencyNotice:
    return EmergencyNotice(
        id=emergency.id,
        site_id=emergency.site_id,
        site_name=emergency.site.name,
        instruction=emergency.instruction,
        started_at=emergency.started_at,
        is_silent=is_silent,
    )
