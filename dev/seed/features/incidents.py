import base64
import json
from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path

from django.utils import timezone

from dev.seed.sample import Sample
from watchpost.incidents.choices import IncidentStatus, IncidentTimelineKind
from watchpost.incidents.models import Incident
from watchpost.uploads.choices import MediaKind, MediaParentType
from watchpost.uploads.services import import_file

SUPERVISOR_NAME = "Kemi Adeyemi"
SAMPLES_PATH = Path(__file__).parents[2] / "device" / "samples.json"
STEP_INTERVAL = timedelta(minutes=12)


def read_sample_file(kind: MediaKind) -> bytes:
    data_uri = json.loads(SAMPLES_PATH.read_text())[kind]
    return base64.b64decode(data_uri.partition(",")[2])


def create_incident(
    sample: Sample,
    *,
    reporter_name: str,
    age: timedelta,
    assignee_name: str | None = None,
    steps: Sequence[str] = (),
    note: str = "",
    **fields: str,
) -> Incident:
    """`steps` are the statuses that the incident went through after `open`."""
    reporter = sample.users[reporter_name]
    supervisor = sample.users[SUPERVISOR_NAME]
    assignee = sample.users[assignee_name] if assignee_name else None
    assert reporter.current_site
    created_at = timezone.now() - age
    changed_at = created_at + STEP_INTERVAL * len(steps)
    status = steps[-1] if steps else IncidentStatus.OPEN
    incident = Incident.objects.create(
        organisation=sample.organisation,
        site=reporter.current_site,
        reporter=reporter,
        assignee=assignee,
        status=status,
        created_at=created_at,
        received_at=created_at,
        closed_at=changed_at if status == IncidentStatus.CLOSED else None,
        **fields,
    )
    incident.timeline.create(kind=IncidentTimelineKind.REPORTED, actor=reporter, at=created_at)
    for index, step in enumerate(steps, start=1):
        is_by_supervisor = step in (IncidentStatus.ASSIGNED, IncidentStatus.CLOSED)
        incident.timeline.create(
            kind=step,
            actor=supervisor if is_by_supervisor else assignee or reporter,
            assignee=assignee if step == IncidentStatus.ASSIGNED else None,
            at=created_at + STEP_INTERVAL * index,
        )
    if note:
        incident.notes.create(author=assignee or supervisor, text=note, at=changed_at)
    return incident


def add_evidence(sample: Sample, incident: Incident) -> None:
    for kind in MediaKind:
        import_file(
            uploader=incident.reporter,
            parent_type=MediaParentType.INCIDENT,
            parent_id=incident.id,
            kind=kind,
            content=read_sample_file(kind),
            thumbnail=read_sample_file(MediaKind.PHOTO) if kind == MediaKind.VIDEO else None,
        )
    incident.witnesses.create(
        name="Sade Martins",
        contact="0803 555 0142",
        added_by=incident.reporter,
        confirmed_by=sample.users["Amaka Obi"],
        confirmed_at=incident.created_at + 3 * STEP_INTERVAL,
    )
    incident.witnesses.create(name="Emeka Uche", added_by=incident.reporter)


def seed_feature(sample: Sample) -> None:
    theft = create_incident(
        sample,
        reporter_name="Ngozi Eze",
        assignee_name="Amaka Obi",
        age=timedelta(hours=2, minutes=20),
        category="theft",
        severity="high",
        description=(
            "Two drums of copper cable are missing from bay 4. The padlock on the side door was "
            "cut, and a van was parked by the fence at about 05:30."
        ),
        steps=["assigned", "investigating"],
        note="Camera 7 shows the van leaving by the east gate at 05:41. Asked for the full clip.",
    )
    add_evidence(sample, theft)
    create_incident(
        sample,
        reporter_name="Tunde Bello",
        age=timedelta(minutes=25),
        category="trespass",
        severity="medium",
        description="A man climbed the north fence by the fuel store, and ran when challenged.",
    )
    create_incident(
        sample,
        reporter_name="Tamuno Briggs",
        assignee_name="Ebere Nwosu",
        age=timedelta(hours=19),
        category="fire",
        severity="critical",
        description="Smoke from the generator house. Put out with two extinguishers; nobody hurt.",
        steps=["assigned", "escalated"],
        note="Second time this month. The fuel line needs an engineer before we restart.",
    )
    create_incident(
        sample,
        reporter_name="Grace Udo",
        assignee_name="Amaka Obi",
        age=timedelta(days=2, hours=3),
        category="vandalism",
        severity="low",
        description="Paint sprayed on the car park barrier and the visitor sign.",
        steps=["assigned"],
    )
    create_incident(
        sample,
        reporter_name="Ngozi Eze",
        assignee_name="Musa Danjuma",
        age=timedelta(days=8),
        category="injury",
        severity="medium",
        description="A loader slipped on oil at the weighbridge and hurt his wrist.",
        steps=["assigned", "investigating", "closed"],
        note="Treated at the clinic and back at work. The leak has been fixed.",
    )
