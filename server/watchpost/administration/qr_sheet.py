"""Draws a site's QR codes as an A4 PDF of cards to cut out."""

import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import cast

import segno
from django.conf import settings
from fpdf import FPDF
from fpdf.fonts import TTFFont

from watchpost.patrols.models import Checkpoint
from watchpost.sites.models import Site

FONT_PATH = Path(__file__).parent / "fonts" / "Montserrat-SemiBold.ttf"

# Lengths are in millimetres.
PAGE_MARGIN = 12
COLUMN_COUNT = 2
ROW_COUNT = 3
CARD_WIDTH = 93
CARD_HEIGHT = 91
CARD_PADDING = 5
CODE_SIZE = 40
TITLE_HEIGHT = 13
MILLIMETRES_PER_POINT = 25.4 / 72

UNPRINTABLE_NOTE = "Its name can't be printed. Find it by this code."


@dataclass(frozen=True)
class Card:
    title: str
    qr_value: str
    instruction: str


class QrSheet(FPDF):
    def __init__(self) -> None:
        super().__init__(format="A4")
        # Otherwise "{nb}" in a label is replaced with the page count.
        self.alias_nb_pages(None)  # type: ignore[arg-type]
        self.set_auto_page_break(False)
        self.add_font("main", fname=FONT_PATH)
        fallback_names = []
        for index, path in enumerate(settings.QR_SHEET_FALLBACK_FONTS):
            fallback_names.append(f"fallback{index}")
            self.add_font(fallback_names[-1], fname=path)
        self.set_font("main")
        self.set_fallback_fonts(fallback_names)

    def make_printable(self, text: str) -> str | None:
        """Remove the emoji that no font has. Return None if any other character is missing."""
        fonts = [cast(TTFFont, font) for font in self.fonts.values()]
        missing_characters = {
            character
            for character in text
            if all(ord(character) not in font.cmap for font in fonts)
        }
        if not all(map(_is_emoji_part, missing_characters)):
            return None
        printable_text = "".join(
            character for character in text if character not in missing_characters
        )
        return " ".join(printable_text.split()) or None

    def draw_card(self, index: int, card: Card, site_name: str) -> None:
        row, column = divmod(index % (COLUMN_COUNT * ROW_COUNT), COLUMN_COUNT)
        if row == column == 0:
            self.add_page()
        left, top = PAGE_MARGIN + column * CARD_WIDTH, PAGE_MARGIN + row * CARD_HEIGHT
        with self.local_context(draw_color=170, dash_pattern={"dash": 2, "gap": 2}):
            self.rect(left, top, CARD_WIDTH, CARD_HEIGHT)
        self._draw_text(site_name, left, top + 4, height=6, max_size=9, grey_level=80)
        self._draw_text(card.title, left, top + 10, height=TITLE_HEIGHT, max_size=15)
        self._draw_code(card.qr_value, left + (CARD_WIDTH - CODE_SIZE) / 2, top + 29)
        typed_value = f"{card.qr_value[:5]}-{card.qr_value[5:]}"
        self._draw_text(typed_value, left, top + 76, height=7, max_size=15)
        self._draw_text(card.instruction, left, top + 83, height=5, max_size=8, grey_level=80)

    def _draw_text(
        self, text: str, left: float, top: float, height: float, max_size: int, grey_level: int = 0
    ) -> None:
        """Centre `text` in its band of the card, at the largest size that fits."""
        width = CARD_WIDTH - 2 * CARD_PADDING
        self.set_text_color(grey_level)
        self.set_font_size(max_size)
        # Shaping and line breaking are slow, and most texts need neither.
        self.set_text_shaping(not text.isascii())
        if self.get_string_width(text) <= width:
            self.set_xy(left + CARD_PADDING, top)
            self.cell(width, height, text, align="C")
            return
        for size in range(max_size, 3, -1):
            self.set_font_size(size)
            line_height = size * MILLIMETRES_PER_POINT * 1.2
            text_height = cast(
                float, self.multi_cell(width, line_height, text, dry_run=True, output="HEIGHT")
            )
            if text_height <= height:
                break
        self.set_xy(left + CARD_PADDING, top + (height - text_height) / 2)
        self.multi_cell(width, line_height, text, align="C")

    def _draw_code(self, value: str, left: float, top: float) -> None:
        # Level H survives 30% damage, and ten characters still fit the smallest symbol.
        matrix = segno.make_qr(value, error="h").matrix
        module_size = CODE_SIZE / len(matrix)
        for row, modules in enumerate(matrix):
            for column, is_dark in enumerate(modules):
                if is_dark:
                    x, y = left + column * module_size, top + row * module_size
                    # The outline closes the hairline that renderers leave between squares.
                    self.rect(x, y, module_size, module_size, style="DF")


def _is_emoji_part(character: str) -> bool:
    # Pictographs, skin tones, joiners, keycaps and the emoji variation selector.
    return unicodedata.category(character) in {"So", "Sk", "Cf", "Me"} or character == "\ufe0f"


def render_qr_sheet(site: Site, checkpoints: Iterable[Checkpoint]) -> bytes:
    """Return the PDF. A name with a letter that no font has is replaced, never garbled."""
    sheet = QrSheet()
    sheet.set_title(f"{site.name}: QR codes")
    sheet.set_line_width(0.05)
    cards = [Card("Assembly point", site.assembly_qr_value, "Scan in Watchpost during a muster.")]
    for number, checkpoint in enumerate(checkpoints, start=1):
        if label := sheet.make_printable(checkpoint.label):
            cards.append(Card(label, checkpoint.qr_value, "Scan in Watchpost on patrol."))
        else:
            cards.append(Card(f"Checkpoint {number}", checkpoint.qr_value, UNPRINTABLE_NOTE))
    site_name = sheet.make_printable(site.name) or "Watchpost"
    for index, card in enumerate(cards):
        sheet.draw_card(index, card, site_name)
    return bytes(sheet.output())
