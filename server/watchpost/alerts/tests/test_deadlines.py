from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest import mock

import pytest
import time_machine
from django.utils import timezone

from testing.concurrency import run_concurrently
from testing.factories import ShiftFactory, UserFactory
from watchpost.alerts.tasks import process_alert_deadlines, send_alert_emails
from watchpost.alerts.tests.helpers import (
    confirm_delivery,
    get_detail,
    get_live_state,
    get_sequences,
    post_action,
    raise_alert,
    run_tasks_after,
)
from watchpost.core.roles import Role


def test_nothing_happens_before_a_deadline(panic_id, officer, supervisor):
    run_tasks_after(4, panic_id)

    assert get_sequences(panic_id) == {officer: 1}


def test_undelivered_alert_expands_after_5_seconds(panic_id, officer, supervisor, mailoutbox):
    run_tasks_after(5, panic_id)

    assert get_sequences(panic_id) == {officer: 1, supervisor: 1}
    assert [email.to for email in mailoutbox] == [[supervisor.email]]


def test_delivered_alert_waits_for_the_acknowledgement_deadline(panic_id, officer, supervisor):
    confirm_delivery(officer, panic_id)

    run_tasks_after(29, panic_id)

    assert get_sequences(panic_id) == {officer: 1}


def test_acknowledgement_deadline_expands_and_reminds(panic_id, officer, supervisor):
    confirm_delivery(officer, panic_id)

    run_tasks_after(30, panic_id)

    assert get_sequences(panic_id) == {officer: 2, supervisor: 1}
    assert get_live_state(officer)["alerts"][0]["reason"] == "reminder"


def test_acknowledgement_deadline_is_an_organisation_setting(organisation, staff, supervisor):
    organisation.acknowledgement_timeout_seconds = 10
    organisation.save()
    alert_id = raise_alert(staff)

    run_tasks_after(10, alert_id)

    assert get_sequences(alert_id) == {supervisor: 2}


def test_reminders_repeat_every_60_seconds(panic_id, officer):
    sequences = []
    for seconds in (30, 89, 91, 152):
        run_tasks_after(seconds, panic_id)
        sequences.append(get_sequences(panic_id)[officer])

    assert sequences == [2, 2, 3, 4]


@pytest.mark.parametrize(
    ("user_name", "action"),
    [
        ("officer", "acknowledge"),
        ("supervisor", "escalate"),
        ("supervisor", "resolve"),
        ("staff", "mark-safe"),
    ],
)
def test_response_stops_the_deadlines(request, panic_id, officer, supervisor, user_name, action):
    post_action(request.getfixturevalue(user_name), panic_id, action)

    run_tasks_after(100, panic_id)

    assert get_sequences(panic_id) == {officer: 1}


def test_duress_marked_safe_keeps_its_deadline(duress_id, staff, officer, supervisor):
    post_action(staff, duress_id, "mark-safe")

    run_tasks_after(30, duress_id)

    assert get_sequences(duress_id) == {officer: 2, supervisor: 1}


def test_expansion_happens_once(panic_id, supervisor, mailoutbox):
    for seconds in (5, 5, 30, 100):
        run_tasks_after(seconds, panic_id)

    kinds = [entry["kind"] for entry in get_detail(supervisor, panic_id)["timeline"]]
    assert (kinds, len(mailoutbox)) == (["raised", "expanded"], 1)


def test_expansion_reaches_admins_when_the_raiser_is_the_only_supervisor(
    on_shift_officer, supervisor, admin
):
    alert_id = raise_alert(supervisor)

    run_tasks_after(5, alert_id)

    assert get_sequences(alert_id).keys() == {on_shift_officer, admin}


def test_concurrent_runs_expand_and_email_once(
    transactional_db, panic_id, officer, site, mailoutbox
):
    supervisors = UserFactory.create_batch(3, current_site=site, role=Role.SUPERVISOR)

    def run_tasks():
        process_alert_deadlines()
        send_alert_emails()

    with time_machine.travel(timezone.now() + timedelta(seconds=31)):
        run_concurrently([run_tasks] * 4)
        send_alert_emails()

    assert get_sequences(panic_id) == {officer: 2, **dict.fromkeys(supervisors, 1)}
    assert sorted(email.to[0] for email in mailoutbox) == sorted(user.email for user in supervisors)


def test_supervisor_who_is_already_a_recipient_is_emailed(staff, supervisor, mailoutbox):
    ShiftFactory(user=supervisor)

    run_tasks_after(5, raise_alert(staff))

    assert [email.to for email in mailoutbox] == [[supervisor.email]]


def test_failed_email_is_retried(panic_id, supervisor, mailoutbox):
    with mock.patch("watchpost.alerts.emails.send_mail", side_effect=SMTPServerDisconnected):
        run_tasks_after(5, panic_id)

    run_tasks_after(70, panic_id)

    assert len(mailoutbox) == 1


def test_panic_email_names_the_raiser_and_site(panic_id, staff, supervisor, site, mailoutbox):
    run_tasks_after(5, panic_id)

    assert f"{staff.name} raised a panic alert at {site.name}" in mailoutbox[0].body


def test_duress_email_shows_neither_type_nor_name(duress_id, staff, supervisor, mailoutbox):
    run_tasks_after(5, duress_id)

    text = mailoutbox[0].subject + mailoutbox[0].body
    assert "duress" not in text.lower()
    assert staff.name not in text
