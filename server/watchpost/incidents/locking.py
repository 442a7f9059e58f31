from uuid import UUID

from django.shortcuts import get_object_or_404

from watchpost.accounts.models import User
from watchpost.incidents.models import Incident
from watchpost.incidents.selectors import get_visible_incidents


def lock_incident(incident_id: UUID, user: User) -> Incident:
    """Lock an incident that `user` can see until the transaction ends, or raise Http404.

    Every write takes this lock before it checks a rule, so concurrent writes apply in turn.
    """
    return get_object_or_404(get_visible_incidents(user).select_for_update(), id=incident_id)
