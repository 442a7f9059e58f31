from typing import Any

from django.db import transaction

from dev.seed import organisations
from dev.seed.sample import load_sample
from watchpost.accounts.models import User
from watchpost.accounts.tokens import create_session, issue_alert_token, issue_token_pair


@transaction.atomic
def create_organisation(name: str) -> dict[str, Any]:
    organisations.create_organisation(name)
    sample = load_sample(name)
    return {
        "id": sample.organisation.id,
        "name": name,
        "sites": [
            {"id": site.id, "name": site.name, "lat": site.lat, "lng": site.lng}
            for site in sample.sites.values()
        ],
        "users": [
            {
                "id": user.id,
                "name": user.name,
                "email": user.email,
                "phone": user.phone,
                "siteId": user.current_site_id,
            }
            for user in sample.users.values()
        ],
    }


def issue_tokens(user_id: str) -> dict[str, str]:
    user = User.objects.get(id=user_id)
    token_pair = issue_token_pair(create_session(user))
    return {
        "accessToken": token_pair.access_token,
        "refreshToken": token_pair.refresh_token,
        "alertToken": issue_alert_token(user),
    }
