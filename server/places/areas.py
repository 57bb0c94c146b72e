"""Resolution of qualifiers, such as "Canada" or "TX", to countries and regions."""

from bisect import bisect_left
from collections.abc import Iterator
from functools import cache
from typing import NamedTuple

from places.countries import load_country_names
from places.datafiles import load_region_names, load_search_hints
from places.normalization import split_words
from places.vocabulary import remove_articles, remove_optional_words

LAST_CODE_POINT = "\U0010ffff"


class AreaMatch(NamedTuple):
    """Country codes (`CA`) and region codes (`CA.08`) that match one qualifier."""

    exact_codes: frozenset[str]
    prefix_codes: frozenset[str]


def match_areas(key: str) -> AreaMatch:
    index = _build_area_index()
    entries = index[bisect_left(index, (key,)) : bisect_left(index, (key + LAST_CODE_POINT,))]
    return AreaMatch(
        exact_codes=frozenset(code for entry_key, code in entries if entry_key == key),
        prefix_codes=frozenset(code for _, code in entries),
    )


def list_area_keys(name: str) -> list[str]:
    """Return the search keys of `name`: "Al-Qassim Region", "Al-Qassim" and "Qassim"."""
    words = split_words(name)
    required_words = remove_optional_words(words)
    variants = (words, required_words, remove_articles(required_words))
    return list(dict.fromkeys(map("".join, variants)))


@cache
def _build_area_index() -> list[tuple[str, str]]:
    """Return sorted (search key, area code) pairs."""
    return sorted(
        {
            (key, code)
            for code, names in _list_area_names()
            for name in names
            for key in list_area_keys(name)
        }
    )


def _list_area_names() -> Iterator[tuple[str, list[str]]]:
    for code, country in load_country_names().items():
        yield code, [code, country.english, country.arabic, *country.alternates]
    for code, region in load_region_names().items():
        yield code, [region.english, region.arabic]
        # Only the United States' GeoNames codes are postal abbreviations.
        if code.startswith("US."):
            yield code, [code.removeprefix("US.")]
    yield from load_search_hints().area_aliases.items()
