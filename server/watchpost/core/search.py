"""Word-prefix search over a stored, GIN-indexed `search_vector` column."""

import re
import string
from datetime import timedelta
from typing import TypeVar, cast

from django.contrib.postgres.search import SearchQuery, SearchVector
from django.db import models

ModelT = TypeVar("ModelT", bound=models.Model)

MAX_SEARCH_LENGTH = 100
# A search is frequent if it matches this many of the first SEARCH_SAMPLE_SIZE rows.
MIN_FREQUENT_MATCH_COUNT = 3
SEARCH_SAMPLE_SIZE = 300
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


def search_history(queryset: models.QuerySet[ModelT], text: str) -> models.QuerySet[ModelT]:
    """Search `queryset`, which is ordered by a time field, with the index that suits `text`.

    PostgreSQL overestimates a rare prefix, so it would read the whole history in order to fill
    one page. Ordering by an expression rules that plan out, and leaves the word index.
    """
    if not text:
        return queryset
    matches = _filter_by_words(queryset, text)
    sample_ids = queryset.values("id")[:SEARCH_SAMPLE_SIZE]
    sample = queryset.model._default_manager.filter(id__in=sample_ids)
    if _filter_by_words(sample, text).count() >= MIN_FREQUENT_MATCH_COUNT:
        return matches
    time_ordering, *other_orderings = map(str, queryset.query.order_by)
    time_field = time_ordering.removeprefix("-")
    annotated = matches.annotate(sort_time=models.F(time_field) + timedelta(0))
    orderings = [time_ordering.replace(time_field, "sort_time"), *other_orderings]
    return cast(models.QuerySet[ModelT], annotated.order_by(*orderings))


def _filter_by_words(queryset: models.QuerySet[ModelT], text: str) -> models.QuerySet[ModelT]:
    """Keep the rows in which every word of `text` starts a word of `search_vector`."""
    words = WORD_PATTERN.findall(text)
    if not words:
        return queryset.none()
    terms = " & ".join(f"'{word}':*" for word in words)
    return queryset.filter(
        search_vector=SearchQuery(terms, config=SEARCH_CONFIG, search_type="raw")
    )
