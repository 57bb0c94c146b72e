"""Splitting of a query into a place name and the areas that qualify it."""

import re
from collections.abc import Iterator
from itertools import chain, islice
from typing import NamedTuple

from places.areas import AreaMatch, match_areas
from places.normalization import split_words
from places.vocabulary import AIRPORT_WORDS, remove_articles, remove_optional_words

SEPARATOR_PATTERN = re.compile("[,،，;؛(]")
MAX_PARSE_COUNT = 4


class ParsedQuery(NamedTuple):
    key: str
    areas: tuple[AreaMatch, ...] = ()
    allows_prefix: bool = True
    requires_airport: bool = False


def parse_query(query: str) -> Iterator[list[ParsedQuery]]:
    """Yield groups of parses, the literal ones first. Each later group is a fallback."""
    segments = [words for text in SEPARATOR_PATTERN.split(query) if (words := split_words(text))]
    yield _parse_segments(segments)

    requires_airport = not AIRPORT_WORDS.isdisjoint(chain.from_iterable(segments))
    for parses in _list_fallback_groups(segments):
        yield [parse._replace(requires_airport=requires_airport) for parse in parses]


def _list_fallback_groups(segments: list[list[str]]) -> Iterator[list[ParsedQuery]]:
    """Yield the parses of queries like "Riyadh city", then "Al Riyadh", then "Egypt Tanta"."""
    required_segments = list(filter(None, map(remove_optional_words, segments)))
    if required_segments != segments:
        yield _parse_segments(required_segments)
    stemmed_segments = list(filter(None, map(remove_articles, required_segments)))
    if stemmed_segments != required_segments:
        yield _parse_segments(stemmed_segments)
    yield list(_list_area_first_parses(list(chain.from_iterable(required_segments))))


def _parse_segments(segments: list[list[str]]) -> list[ParsedQuery]:
    """Return the plausible parses: "London Ontario" is one name, or London in Ontario."""
    if not segments:
        return []
    parses = (
        parse for parse in _list_parses(segments) if all(area.prefix_codes for area in parse.areas)
    )
    return list(islice(parses, MAX_PARSE_COUNT))


def _list_parses(segments: list[list[str]]) -> Iterator[ParsedQuery]:
    words = list(chain.from_iterable(segments))
    yield ParsedQuery("".join(words))

    has_separator = len(segments) > 1
    name_lengths = [len(segments[0])] if has_separator else range(len(words) - 1, 0, -1)
    for name_length in name_lengths:
        for areas in _list_qualifiers(words[name_length:]):
            yield ParsedQuery("".join(words[:name_length]), areas, allows_prefix=has_separator)

    # Counties are not in the data: "Bradford, West Yorkshire, UK" is read as "Bradford, UK".
    if len(segments) > 2 and not match_areas("".join(segments[1])).exact_codes:
        yield ParsedQuery("".join(segments[0]), (match_areas("".join(segments[-1])),))


def _list_area_first_parses(words: list[str]) -> Iterator[ParsedQuery]:
    for index in range(1, len(words)):
        if codes := match_areas("".join(words[:index])).exact_codes:
            yield ParsedQuery("".join(words[index:]), (AreaMatch(codes, codes),))


def _list_qualifiers(words: list[str]) -> Iterator[tuple[AreaMatch, ...]]:
    """Yield `words` as one area, then as each pair of areas, such as a region and a country."""
    yield (match_areas("".join(words)),)
    for index in range(1, len(words)):
        yield match_areas("".join(words[:index])), match_areas("".join(words[index:]))
