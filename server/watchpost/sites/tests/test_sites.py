from django.utils import timezone

from testing.clients import create_client
from testing.factories import SiteFactory


def test_lists_only_the_organisations_unarchived_sites(organisation, site, staff):
    SiteFactory(organisation=organisation, archived_at=timezone.now())
    SiteFactory()

    assert create_client(staff).get("/sites").json()["results"] == [
        {
            "id": str(site.id),
            "name": site.name,
            "state": "Lagos",
            "timeZone": "Africa/Lagos",
            "lat": site.lat,
            "lng": site.lng,
        }
    ]
