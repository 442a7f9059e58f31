import re
import string

from django.contrib.postgres.search import SearchQuery
from django.db.models import QuerySet

from watchpost.incidents.models import SEARCH_CONFIG, Incident

MAX_SEARCH_LENGTH = 100
# Words contain no ASCII punctuation, so none can carry a tsquery operator or quote.
WORD_PATTERN = re.compile(rf"[^\s{re.escape(string.punctuation)}]+")


def search_incidents(incidents: QuerySet[Incident], text: str) -> QuerySet[Incident]:
    """Keep the incidents in which every word of `text` starts a word of the report."""
    words = WORD_PATTERN.findall(text)
    if not words:
        return incidents.none()
    terms = " & ".join(f"'{word}':*" for word in words)
    return incidents.filter(
        search_vector=SearchQuery(terms, config=SEARCH_CONFIG, search_type="raw")
    )
