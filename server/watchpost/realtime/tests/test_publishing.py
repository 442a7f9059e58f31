import contextlib
import socket
import uuid

import pytest
from django.db import transaction

from testing.factories import UserFactory
from testing.sockets import wait_until
from watchpost.core.roles import Role
from watchpost.realtime.audiences import Audience
from watchpost.realtime.bus import Bus, Message
from watchpost.realtime.publishing import publish_event

EVENT = {"type": "example"}


@pytest.fixture
def unreachable_redis(settings):
    """Point the channel layer at a port that is bound, but refuses connections."""
    with socket.socket() as placeholder:
        placeholder.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{placeholder.getsockname()[1]}"
        layer = {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [url]}}
        settings.CHANNEL_LAYERS = {"default": layer}
        yield


def test_payload_keys_are_camel_case(sockets, staff):
    staff_socket = sockets.connect(staff)
    site_id = uuid.uuid4()

    publish_event({**EVENT, "site_id": site_id}, Audience.for_organisation(staff.organisation_id))

    assert staff_socket.drain_events() == [{"type": "example", "siteId": str(site_id)}]


def test_role_audience_is_limited_to_its_site(sockets, staff, officer, site, other_site):
    remote_officer = UserFactory(current_site=other_site, role=Role.OFFICER)
    clients = [sockets.connect(user) for user in (officer, staff, remote_officer)]

    publish_event(EVENT, Audience.for_roles(site.organisation_id, [Role.OFFICER], site.id))

    assert [client.drain_events() for client in clients] == [[EVENT], [], []]


def test_audience_never_includes_another_organisations_user(
    sockets, organisation, other_organisation_user
):
    other_socket = sockets.connect(other_organisation_user)

    publish_event(EVENT, Audience.for_users(organisation.id, [other_organisation_user.id]))

    assert other_socket.drain_events() == []


def test_event_reaches_each_of_a_users_phones(sockets, staff):
    clients = [sockets.connect(staff), sockets.connect(staff)]

    publish_event(EVENT, Audience.for_users(staff.organisation_id, [staff.id]))

    assert [client.drain_events() for client in clients] == [[EVENT], [EVENT]]


def test_rolled_back_transaction_publishes_nothing(sockets, staff):
    staff_socket = sockets.connect(staff)

    with contextlib.suppress(RuntimeError), transaction.atomic():
        publish_event(EVENT, Audience.for_organisation(staff.organisation_id))
        raise RuntimeError

    assert staff_socket.drain_events() == []


@pytest.mark.parametrize("group", ["site", "organisation"])
def test_event_from_another_process_arrives_through_redis(sockets, staff, site, group):
    staff_socket = sockets.connect(staff)
    audiences = {
        "site": Audience.for_site(site.organisation_id, site.id),
        "organisation": Audience.for_users(site.organisation_id, [staff.id]),
    }
    other_process_bus = Bus()

    def send_and_check():  # The hub subscribes in the background, so the first may be missed.
        other_process_bus.send(Message(audience=audiences[group], text='{"type": "example"}'))
        return EVENT in staff_socket.drain_events()

    wait_until(send_and_check)


def test_socket_connects_and_receives_while_redis_is_down(unreachable_redis, sockets, staff):
    staff_socket = sockets.connect(staff)

    publish_event(EVENT, Audience.for_organisation(staff.organisation_id))

    assert staff_socket.drain_events() == [EVENT]
