import uuid
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from testing.clients import create_client
from testing.factories import UserFactory
from testing.sockets import wait_until
from watchpost.realtime import hub
from watchpost.realtime.choices import NoticeTopic
from watchpost.realtime.models import Delivery
from watchpost.realtime.services import cancel_deliveries, send_notice
from watchpost.realtime.tasks import expire_records

SUBJECT_ID = uuid.uuid4()


def notify_users(*users, title="Muster"):
    send_notice(
        organisation_id=users[0].organisation_id,
        user_ids=[user.id for user in users],
        topic=NoticeTopic.MUSTER,
        subject_id=SUBJECT_ID,
        title=title,
        body="Go to the assembly point.",
    )


def get_notices(user):
    return create_client(user).get("/alerts/live").json()["notices"]


def confirm_notice(user, sequence):
    deliveries = [{"subjectId": SUBJECT_ID, "sequence": sequence}]
    return create_client(user).post("/deliveries/confirm", {"deliveries": deliveries})


def test_notice_reaches_only_its_recipient(sockets, staff, officer):
    staff_socket, officer_socket = sockets.connect(staff), sockets.connect(officer)

    notify_users(staff)

    assert staff_socket.receive_event("notice")["notice"] == {
        "topic": "muster",
        "subjectId": str(SUBJECT_ID),
        "sequence": 1,
        "title": "Muster",
        "body": "Go to the assembly point.",
    }
    assert officer_socket.drain_events() == []


def test_sweep_sends_a_notice_that_the_socket_missed(sweeping_sockets, staff):
    notify_users(staff)

    socket = sweeping_sockets.connect(staff)

    assert socket.receive_event("notice")["notice"]["sequence"] == 1


def test_socket_confirmation_clears_the_notice(sockets, staff):
    notify_users(staff)

    sockets.connect(staff).send_message(type="confirm", subjectId=str(SUBJECT_ID), sequence=1)

    wait_until(lambda: get_notices(staff) == [])


def test_sweep_skips_a_notice_whose_confirmation_is_queued(sweeping_sockets, staff, monkeypatch):
    monkeypatch.setattr(hub, "CONFIRMATION_BATCH_DELAY_S", 3600)
    socket = sweeping_sockets.connect(staff)
    socket.send_message(type="confirm", subjectId=str(SUBJECT_ID), sequence=1)
    socket.drain_events()
    notify_users(staff)
    create_client(staff).post("/deliveries/test")

    topics = [socket.receive_event("notice")["notice"]["topic"] for _ in range(4)]

    assert topics == ["muster", "test", "test", "test"]


def test_http_confirmation_clears_only_the_callers_notice(staff, officer):
    notify_users(staff, officer)

    assert confirm_notice(staff, 1).status_code == 204

    assert (len(get_notices(staff)), len(get_notices(officer))) == (0, 1)


def test_second_notice_about_a_subject_replaces_the_first(staff):
    notify_users(staff)

    notify_users(staff, title="Muster closed")

    [notice] = get_notices(staff)
    assert (notice["sequence"], notice["title"]) == (2, "Muster closed")


@pytest.mark.parametrize("sequence", [1, 3])
def test_confirming_another_sequence_leaves_the_notice_pending(staff, sequence):
    notify_users(staff)
    notify_users(staff)

    confirm_notice(staff, sequence)

    assert len(get_notices(staff)) == 1


def test_cancelled_notice_is_not_pending(staff):
    notify_users(staff)

    cancel_deliveries(topic=NoticeTopic.MUSTER, subject_id=SUBJECT_ID)

    assert get_notices(staff) == []


def test_notice_expires_after_a_day(staff):
    notify_users(staff)

    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        assert get_notices(staff) == []


def test_sequence_continues_after_expiry(staff):
    notify_users(staff)

    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        expire_records()
        assert not Delivery.objects.get().is_pending
        notify_users(staff)
        assert get_notices(staff)[0]["sequence"] == 2


def test_long_title_is_truncated(staff):
    notify_users(staff, title="x" * 500)

    assert get_notices(staff)[0]["title"] == "x" * 119 + "…"


def test_notice_to_many_users_takes_one_query(site, django_assert_num_queries):
    users = UserFactory.create_batch(30, current_site=site)

    with django_assert_num_queries(1):
        notify_users(*users)


def test_test_notice_goes_to_the_caller(staff):
    assert create_client(staff).post("/deliveries/test").status_code == 204

    assert [notice["topic"] for notice in get_notices(staff)] == ["test"]
