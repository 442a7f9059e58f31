import pytest
from django.utils import timezone
from fontTools.ttLib import TTFont

from watchpost.administration.qr_sheet import FONT_PATH, UNPRINTABLE_NOTE
from watchpost.administration.tests.pdf_reading import decode_qr_values, extract_text
from watchpost.patrols.tests.factories import CheckpointFactory


def download_sheet(api, site):
    return api.get(f"/admin/sites/{site.id}/qr-sheet").content


def test_every_current_code_of_the_site_can_be_scanned(api, site, other_site):
    checkpoints = CheckpointFactory.create_batch(7, site=site)
    CheckpointFactory(site=site, archived_at=timezone.now())
    CheckpointFactory(site=other_site)

    values = decode_qr_values(download_sheet(api, site))

    assert sorted(values) == sorted([site.assembly_qr_value, *(c.qr_value for c in checkpoints)])


def test_a_code_is_also_printed_for_typing(api, site):
    code = site.assembly_qr_value

    assert f"{code[:5]}-{code[5:]}" in extract_text(download_sheet(api, site))


@pytest.mark.parametrize("label", ["<b>A</b> **B** {nb} (C) \\", "Ọ̀ṣun gate", "Склад", "Cổng số 1"])
def test_a_label_is_printed_as_typed(api, site, label):
    CheckpointFactory(site=site, label=label)

    # The extractor infers a space after a combining accent.
    assert label.replace(" ", "") in extract_text(download_sheet(api, site)).replace(" ", "")


def test_the_longest_names_leave_the_code_readable(api, site):
    checkpoint = CheckpointFactory(site=site, label="W" * 120)
    api.patch(f"/admin/sites/{site.id}", {"name": "W" * 120})

    assert checkpoint.qr_value in decode_qr_values(download_sheet(api, site))


def test_a_label_that_no_font_has_is_replaced_with_a_note(api, site):
    CheckpointFactory(site=site, label="北门")

    assert UNPRINTABLE_NOTE in extract_text(download_sheet(api, site))


@pytest.mark.parametrize("emoji", ["🚧", "👷🏾\u200d♀\ufe0f", "🇳🇬"])
def test_a_label_is_printed_without_its_emoji(api, site, emoji):
    CheckpointFactory(site=site, label=f"North {emoji} gate")

    assert "North gate" in extract_text(download_sheet(api, site))


def test_a_fallback_font_prints_what_the_main_one_lacks(api, site, settings, tmp_path):
    font = TTFont(FONT_PATH)
    for table in font["cmap"].tables:
        table.cmap[ord("北")] = "A"
    font.save(tmp_path / "fallback.ttf")
    settings.QR_SHEET_FALLBACK_FONTS = [tmp_path / "fallback.ttf"]
    CheckpointFactory(site=site, label="Gate 北")

    assert "Gate 北" in extract_text(download_sheet(api, site))
