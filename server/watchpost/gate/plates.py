"""Plate text rules. The app has the same ones, and test/fixtures/plates.json tests both."""

import unicodedata

MIN_PLATE_LENGTH = 4
MAX_PLATE_LENGTH = 10
MAX_NGRAM_LENGTH = 4
PLATE_RULE_MESSAGE = (
    "A plate has 4 to 10 letters or digits, and no symbols. Spaces and dashes don't count."
)

# Together, Unicode's Dash and White_Space properties and the invisible format characters.
SEPARATOR_CATEGORIES = frozenset({"Pd", "Zs", "Zl", "Zp", "Cf"})
OTHER_SEPARATORS = frozenset("\t\n\v\f\r\x85\u2053\u207b\u208b\u2212")

FULL_WIDTH_TO_ASCII = {code: code - 0xFEE0 for code in range(0xFF01, 0xFF5F)}
LOOK_ALIKE_TO_DIGIT = str.maketrans("OI", "01")


def normalise_plate(text: str) -> str | None:
    """Return the stored form of `text`, or None unless it has 4 to 10 letters or digits."""
    plate = _convert_to_upper_case("".join(char for char in text if not _is_separator(char)))
    has_valid_length = MIN_PLATE_LENGTH <= len(plate) <= MAX_PLATE_LENGTH
    return plate if has_valid_length and all(map(_is_alphanumeric, plate)) else None


def get_search_key(text: str) -> str:
    """Drop the case, punctuation and accents of `text`, and read O as 0 and I as 1."""
    decomposed = unicodedata.normalize("NFD", _convert_to_upper_case(text))
    key = unicodedata.normalize("NFC", "".join(filter(_is_alphanumeric, decomposed)))
    return key.translate(LOOK_ALIKE_TO_DIGIT)


def get_ngrams(key: str, length: int) -> list[str]:
    return [key[index : index + length] for index in range(len(key) - length + 1)]


def get_indexed_ngrams(key: str) -> list[str]:
    lengths = range(1, MAX_NGRAM_LENGTH + 1)
    return sorted({ngram for length in lengths for ngram in get_ngrams(key, length)})


def _convert_to_upper_case(text: str) -> str:
    # upper() turns ß into SS but keeps the capital ẞ, and it can decompose a letter.
    upper_text = unicodedata.normalize("NFC", text).translate(FULL_WIDTH_TO_ASCII).upper()
    return unicodedata.normalize("NFC", upper_text.replace("ẞ", "SS"))


def _is_separator(char: str) -> bool:
    return char in OTHER_SEPARATORS or unicodedata.category(char) in SEPARATOR_CATEGORIES


def _is_alphanumeric(char: str) -> bool:
    # isalnum() would also accept fractions and superscripts.
    return char.isalpha() or char.isdecimal()
