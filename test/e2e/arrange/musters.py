from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.visitors.choices import VisitorStatus
from watchpost.visitors.models import Visitor


def create_checked_in_visitor(host_id: str, name: str) -> dict[str, str]:
    """Put a visitor on the host's site, and return that site's assembly point code."""
    host = User.objects.get(id=host_id)
    assert host.current_site
    Visitor.objects.create(
        organisation_id=host.organisation_id,
        site=host.current_site,
        requester=host,
        acted_by=host,
        name=name,
        host=host.name,
        phone="+2348035550142",
        purpose="Meeting",
        expected_at=timezone.now(),
        status=VisitorStatus.CHECKED_IN,
    )
    return {"assemblyCode": host.current_site.assembly_qr_value}
