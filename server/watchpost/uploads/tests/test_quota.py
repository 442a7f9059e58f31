from dataclasses import replace
from uuid import uuid4

import pytest
from django.utils import timezone

from testing.concurrency import run_concurrently
from watchpost.sites.models import Site
from watchpost.uploads.limits import MIB
from watchpost.uploads.models import MediaItem
from watchpost.uploads.parents import PARENTS
from watchpost.uploads.quota import QUOTA_BYTE_COUNT, QUOTA_ITEM_COUNT, QUOTA_PERIOD
from watchpost.uploads.tests.helpers import MediaClient


def create_items(user, byte_counts, **fields):
    MediaItem.objects.bulk_create(
        MediaItem(
            organisation_id=user.organisation_id,
            uploader=user,
            parent_type="incident",
            parent_id=uuid4(),
            kind="video",
            byte_count=byte_count,
            **fields,
        )
        for byte_count in byte_counts
    )


def fill_quota(user, free_byte_count=0, **fields):
    full_item_count = QUOTA_BYTE_COUNT // (64 * MIB) - 1
    create_items(user, [64 * MIB] * full_item_count + [64 * MIB - free_byte_count], **fields)


@pytest.mark.parametrize(("byte_count", "expected_status"), [(100, 201), (101, 409)])
def test_a_file_must_fit_in_the_remaining_quota(phone, officer, byte_count, expected_status):
    fill_quota(officer, free_byte_count=100)

    assert phone.create_upload(byte_count).status_code == expected_status


def test_the_refusal_states_the_quota(phone, officer):
    fill_quota(officer)

    assert "5 GB or 5,000 files in 24 hours" in phone.create_upload().json()["message"]


def test_small_files_are_limited_by_their_number(phone, officer):
    create_items(officer, [1] * QUOTA_ITEM_COUNT)

    assert phone.create_upload().json()["code"] == "quota_exceeded"


def test_files_older_than_the_period_do_not_count(phone, officer):
    fill_quota(officer, created_at=timezone.now() - QUOTA_PERIOD)

    assert phone.create_upload().status_code == 201


def test_the_files_of_another_user_do_not_count(phone, supervisor):
    fill_quota(supervisor)

    assert phone.create_upload().status_code == 201


def test_an_announced_file_can_be_repeated_when_the_quota_is_full(phone, officer):
    phone.create_upload()
    fill_quota(officer)

    assert phone.create_upload().status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_do_not_exceed_the_quota(monkeypatch, officer, site, other_site):
    parent = replace(PARENTS["incident"], get_visible_records=lambda user: Site.objects.all())
    monkeypatch.setitem(PARENTS, "incident", parent)
    fill_quota(officer, free_byte_count=100)
    phones = [MediaClient(officer, site), MediaClient(officer, other_site)]

    responses = run_concurrently([phone.create_upload for phone in phones])

    assert sorted(response.status_code for response in responses) == [201, 409]
