"""Splitting of a query into a place name and the areas that qualify it."""

import re
from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

from places.areas import AreaMatch, match_areas
from places.normalization import split_words

SEPARATOR_PATTERN = re.compile("[,،，;؛(]")
MAX_PARSE_COUNT = 4


class ParsedQuery(NamedTuple):
    key: str
    areas: tuple[AreaMatch, ...] = ()
    allows_prefix: bool = True


def parse_query(query: str) -> list[ParsedQuery]:
    """Return the plausible parses: "London Ontario" is one name, or London in Ontario."""
    segments = [words for text in SEPARATOR_PATTERN.split(query) if (words := split_words(text))]
    if not segments:
        return []
    parses = (
        parse for parse in _list_parses(segments) if all(area.prefix_codes for area in parse.areas)
    )
    return list(islice(parses, MAX_PARSE_COUNT))


def _list_parses(segments: list[list[str]]) -> Iterator[ParsedQuery]:
    words = [word for segment in segments for word in segment]
    yield ParsedQuery("".join(words))

    has_separator = len(segments) > 1
    name_lengths = [len(segments[0])] if has_separator else range(len(words) - 1, 0, -1)
    for name_length in name_lengths:
        for areas in _list_qualifiers(words[name_length:]):
            yield ParsedQuery("".join(words[:name_length]), areas, allows_prefix=has_separator)

    # Counties are not in the data: "Bradford, West Yorkshire, UK" is read as "Bradford, UK".
    if len(segments) > 2 and not match_areas("".join(segments[1])).exact_codes:
        yield ParsedQuery("".join(segments[0]), (match_areas("".join(segments[-1])),))


def _list_qualifiers(words: list[str]) -> Iterator[tuple[AreaMatch, ...]]:
    """Yield `words` as one area, then as each pair of areas, such as a region and a country."""
    yield (match_areas("".join(words)),)
    for index in range(1, len(words)):
        yield match_areas("".join(words[:index])), match_areas("".join(words[index:]))
