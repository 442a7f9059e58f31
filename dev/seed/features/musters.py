from datetime import timedelta

from django.utils import timezone

from dev.seed.sample import Sample
from watchpost.accounts.models import User
from watchpost.musters.choices import MusterCheckInMethod
from watchpost.musters.models import Muster, RollEntry

# The site, its supervisor, the age of the drill and who missed it.
DRILLS = [
    ("Harbour Terminal", "Kemi Adeyemi", timedelta(days=6, hours=3), {"Femi Ade"}),
    ("Head Office", "Kemi Adeyemi", timedelta(days=19, hours=1), set()),
    ("Harbour Terminal", "Kemi Adeyemi", timedelta(days=37, hours=5), set()),
]


def seed_feature(sample: Sample) -> None:
    for site_name, supervisor_name, age, missing_names in DRILLS:
        site, supervisor = sample.sites[site_name], sample.users[supervisor_name]
        users = User.objects.filter(current_site=site, is_active=True).order_by("name")
        started_at = timezone.now() - age
        muster = Muster.objects.create(
            organisation=sample.organisation,
            site=site,
            assembly_qr_value=site.assembly_qr_value,
            started_by=supervisor,
            started_at=started_at,
            closed_by=supervisor,
            closed_at=started_at + timedelta(minutes=14),
            present_count=len(users) - len(missing_names),
            missing_count=len(missing_names),
        )
        for index, user in enumerate(users):
            entry = RollEntry(muster=muster, user=user, name=user.name, role=user.role)
            if user.name not in missing_names:
                entry.checked_in_at = started_at + timedelta(seconds=90 + 47 * index)
                entry.received_at = entry.checked_in_at
                entry.method = MusterCheckInMethod.CODE if index % 3 else MusterCheckInMethod.BUTTON
            entry.save()
