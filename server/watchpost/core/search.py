"""Word-prefix search over a stored, GIN-indexed `search_vector` column."""

import re
import string
from typing import TypeVar

from django.contrib.postgres.search import SearchQuery, SearchVector
from django.db import models

ModelT = TypeVar("ModelT", bound=models.Model)

MAX_SEARCH_LENGTH = 100
# No stemming, so that a search matches names and partly typed words in any language.
SEARCH_CONFIG = "simple"
# Words contain no ASCII punctuation, so none can carry a tsquery operator or quote.
WORD_PATTERN = re.compile(rf"[^\s{re.escape(string.punctuation)}]+")
# The same characters. `[[:punct:]]` also matches combining accents, which would split a name.
ASCII_PUNCTUATION_PATTERN = "[!-/:-@[-`{-~]"


def build_search_vector(*field_names: str) -> SearchVector:
    """Replace punctuation with spaces, so that PostgreSQL splits words as WORD_PATTERN does."""
    texts = [
        models.Func(
            field_name,
            models.Value(ASCII_PUNCTUATION_PATTERN),
            models.Value(" "),
            models.Value("g"),
            function="regexp_replace",
            output_field=models.TextField(),
        )
        for field_name in field_names
    ]
    return SearchVector(*texts, config=SEARCH_CONFIG)


def filter_by_words(queryset: models.QuerySet[ModelT], text: str) -> models.QuerySet[ModelT]:
    """Keep the rows in which every word of `text` starts a word of `search_vector`."""
    words = WORD_PATTERN.findall(text)
    if not words:
        return queryset.none()
    terms = " & ".join(f"'{word}':*" for word in words)
    return queryset.filter(
        search_vector=SearchQuery(terms, config=SEARCH_CONFIG, search_type="raw")
    )
