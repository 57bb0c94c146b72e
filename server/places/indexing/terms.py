"""Expansion of a place's names to the keys under which it is found."""

from collections.abc import Iterable, Iterator
from typing import NamedTuple

from places.models import MAX_KEY_LENGTH, Place, SearchTerm
from places.normalization import split_words
from places.scoring import OMITTED_ARTICLE_PENALTY
from places.vocabulary import ARABIC_ARTICLE, LATIN_ARTICLES

ABBREVIATIONS = {"saint": "st", "sainte": "ste", "fort": "ft", "mount": "mt"}
INTERCHANGEABLE_WORDS = ABBREVIATIONS | {short: full for full, short in ABBREVIATIONS.items()}
GENERIC_WORDS = {
    *("air", "airfield", "airport", "airstrip", "base", "field", "force", "international"),
    *("city", "county", "island", "municipal", "regional", "town"),
}
MIN_INNER_WORD_LENGTH = 3


class ScoredName(NamedTuple):
    text: str
    score: int
    arabic_name: str = ""
    is_alternate: bool = False
    # When set, the name is also found from its later words.
    inner_word_penalty: int | None = None


class IndexEntry(NamedTuple):
    place: Place
    names: list[ScoredName]


def build_search_terms(entry: IndexEntry) -> Iterable[SearchTerm]:
    """Return one term per distinct key. The highest score wins, then the earlier name."""
    scored_keys = [(*item, name) for name in entry.names for item in _list_keys(name)]
    terms: dict[str, SearchTerm] = {}
    for key, score, name in sorted(scored_keys, key=lambda item: -item[1]):
        if key not in terms and 0 < len(key) <= MAX_KEY_LENGTH:
            terms[key] = SearchTerm(
                place_id=entry.place.id,
                key=key,
                initial=key[0],
                score=score,
                is_alternate=name.is_alternate,
                arabic_name=name.arabic_name,
            )
    return terms.values()


def _list_keys(name: ScoredName) -> Iterator[tuple[str, int]]:
    words = split_words(name.text)
    key = "".join(words)
    yield key, name.score
    if name.inner_word_penalty is None:
        return

    yield "".join(INTERCHANGEABLE_WORDS.get(word, word) for word in words), name.score
    yield key.removeprefix(ARABIC_ARTICLE), name.score - OMITTED_ARTICLE_PENALTY
    for index, word in enumerate(words[1:], start=1):
        if index == 1 and words[0] in LATIN_ARTICLES:
            yield "".join(words[index:]), name.score - OMITTED_ARTICLE_PENALTY
        elif len(word) >= MIN_INNER_WORD_LENGTH and word not in GENERIC_WORDS:
            yield "".join(words[index:]), name.score - name.inner_word_penalty
