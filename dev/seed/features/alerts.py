"""Closed alerts only: an open one would sound on every phone at its first sign-in."""

from datetime import timedelta

from django.utils import timezone

from dev.seed.sample import Sample
from watchpost.alerts.choices import AlertOutcome, AlertStatus, AlertType, TimelineKind
from watchpost.alerts.models import DELIVERY_TOPIC, Alert
from watchpost.realtime.choices import DeliveryReason
from watchpost.realtime.models import Delivery

SUPERVISOR_NAME = "Kemi Adeyemi"


def create_closed_alert(
    sample: Sample,
    *,
    raiser_name: str,
    responder_name: str,
    age: timedelta,
    alert_type: AlertType = AlertType.PANIC,
    outcome: AlertOutcome | None = None,
    note: str = "",
) -> None:
    """Without an `outcome`, the raiser marked the alert safe and nobody has resolved it."""
    raiser = sample.users[raiser_name]
    responder = sample.users[responder_name]
    supervisor = sample.users[SUPERVISOR_NAME]
    site = raiser.current_site
    assert site
    raised_at = timezone.now() - age
    closed_at = raised_at + timedelta(minutes=6)
    alert = Alert.objects.create(
        organisation=sample.organisation,
        type=alert_type,
        status=AlertStatus.RESOLVED if outcome else AlertStatus.SAFE,
        is_active=False,
        site=site,
        raised_by=raiser,
        lat=site.lat + 0.0004,
        lng=site.lng - 0.0003,
        accuracy_m=12,
        located_at=raised_at,
        created_at=raised_at,
        received_at=raised_at,
        marked_safe_at=None if outcome else closed_at,
        outcome=outcome,
        resolution_note=note,
    )
    alert.timeline.create(kind=TimelineKind.RAISED, actor=raiser, at=raised_at)
    alert.timeline.create(
        kind=TimelineKind.ACKNOWLEDGED, actor=responder, at=raised_at + timedelta(seconds=8)
    )
    alert.timeline.create(
        kind=TimelineKind.RESOLVED if outcome else TimelineKind.MARKED_SAFE,
        actor=supervisor if outcome else raiser,
        at=closed_at,
    )
    Delivery.objects.bulk_create(
        Delivery(
            user=recipient,
            subject_id=alert.id,
            topic=DELIVERY_TOPIC,
            sequence=1,
            reason=DeliveryReason.RAISED,
            is_pending=False,
            sent_at=raised_at,
            first_delivered_at=raised_at + timedelta(seconds=1),
        )
        for recipient in (responder, supervisor)
    )


def seed_feature(sample: Sample) -> None:
    create_closed_alert(
        sample, raiser_name="Femi Ade", responder_name="Tunde Bello", age=timedelta(hours=20)
    )
    create_closed_alert(
        sample,
        raiser_name="Grace Udo",
        responder_name="Halima Sani",
        age=timedelta(days=3, hours=2),
        outcome=AlertOutcome.FALSE_ALARM,
        note="Pressed by accident in the lift.",
    )
    create_closed_alert(
        sample,
        raiser_name="Yusuf Garba",
        responder_name="Amaka Obi",
        age=timedelta(days=6, hours=5),
        alert_type=AlertType.DURESS,
        outcome=AlertOutcome.REAL,
        note="A driver threatened him at the weighbridge. Escorted off site.",
    )
    create_closed_alert(
        sample,
        raiser_name="Ngozi Eze",
        responder_name="Musa Danjuma",
        age=timedelta(days=12, hours=7),
        outcome=AlertOutcome.DRILL,
        note="Quarterly drill. First officer arrived in two minutes.",
    )
