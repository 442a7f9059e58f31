from datetime import timedelta
from typing import NamedTuple

from django.utils import timezone

from dev.seed.sample import Sample
from watchpost.visitors.choices import VisitorStatus
from watchpost.visitors.models import Visitor


class SampleVisit(NamedTuple):
    name: str
    host: str
    purpose: str
    status: VisitorStatus
    expected_in_hours: int
    phone: str = ""


PENDING, APPROVED, REJECTED, CHECKED_IN, CHECKED_OUT = VisitorStatus
# The statuses that lead to each status, with their offsets in minutes from the visit's time.
APPROVAL_STEPS = [(PENDING, -190), (APPROVED, -145)]
STEPS = {
    PENDING: APPROVAL_STEPS[:1],
    APPROVED: APPROVAL_STEPS,
    REJECTED: [(PENDING, -190), (REJECTED, -145)],
    CHECKED_IN: [*APPROVAL_STEPS, (CHECKED_IN, -6)],
    CHECKED_OUT: [*APPROVAL_STEPS, (CHECKED_IN, -6), (CHECKED_OUT, 85)],
}
VISITS = [
    SampleVisit("Bola Ajayi", "Ngozi Eze", "Customs audit", PENDING, 1, "+234 801 555 0142"),
    SampleVisit("Emeka Nnamdi", "Yusuf Garba", "Forklift service", PENDING, 3),
    SampleVisit("Aisha Bukar", "Femi Ade", "Job interview", APPROVED, 2),
    SampleVisit("Oluwaseun Adebayo-Williams", "Ngozi Eze", "Insurance survey", APPROVED, 26),
    SampleVisit("Peter Okon", "Ngozi Eze", "Generator repair", CHECKED_IN, -2, "0801 555 0177"),
    SampleVisit("Rita Etim", "Yusuf Garba", "Supplier meeting", CHECKED_IN, -1),
    SampleVisit("Sani Mohammed", "Femi Ade", "Fire extinguisher check", CHECKED_OUT, -22),
    SampleVisit("Victor Igwe", "Ngozi Eze", "Sales call", REJECTED, -20),
    SampleVisit("Joy Akpan", "Yusuf Garba", "Document collection", APPROVED, -50),
    SampleVisit("Dayo Fashola", "Grace Udo", "Board meeting", PENDING, 4),
]
OFFICER_NAMES = {"Harbour Terminal": "Tunde Bello", "Head Office": "Halima Sani"}


def seed_feature(sample: Sample) -> None:
    now = timezone.now()
    for visit in VISITS:
        host = sample.users[visit.host]
        assert host.current_site
        officer = sample.users[OFFICER_NAMES[host.current_site.name]]
        expected_at = now.replace(minute=0, second=0) + timedelta(hours=visit.expected_in_hours)
        steps = [
            (status, min(expected_at, now) + timedelta(minutes=offset))
            for status, offset in STEPS[visit.status]
        ]
        visitor = Visitor.objects.create(
            organisation=sample.organisation,
            site=host.current_site,
            requester=host,
            name=visit.name,
            phone=visit.phone,
            host=visit.host,
            purpose=visit.purpose,
            expected_at=expected_at,
            created_at=steps[0][1],
            status=visit.status,
            reject_reason="No valid ID" if visit.status == REJECTED else "",
            acted_by=host if visit.status == PENDING else officer,
            acted_at=steps[-1][1],
        )
        for status, at in steps:
            visitor.timeline.create(
                status=status, actor=host if status == PENDING else officer, at=at
            )
