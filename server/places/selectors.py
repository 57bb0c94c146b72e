"""Ranked search of cities and airports."""

from collections.abc import Iterator
from dataclasses import dataclass

from django.db.models import Q

from places.datafiles import RegionNames, load_region_names
from places.models import Place, SearchTerm
from places.normalization import build_search_key
from places.query_parser import ParsedQuery, parse_query
from places.scoring import EXACT_MATCH_BONUS, PARTIAL_QUALIFIER_PENALTY

MAX_RESULT_COUNT = 8
MAX_AIRPORTS_AFTER_CITY = 3
# Several terms of one place can match, so more terms are read than places returned.
MAX_TERM_COUNT = 80
MAX_SHORT_PREFIX_LENGTH = 2


@dataclass(frozen=True)
class Candidate:
    place_id: int
    iata_code: str
    arabic_name: str
    score: int
    # A prefix of an alternate name, as "New York" is of Jakarta's "New York van Java".
    is_weak: bool


@dataclass(frozen=True)
class PlaceMatch:
    """A place with its names in the script of the query."""

    place: Place
    name: str
    city_name: str
    region_name: str


def search_places(query: str) -> list[PlaceMatch]:
    """Return up to MAX_RESULT_COUNT matches, best first."""
    candidates = _match_query(query)
    candidates = [candidate for candidate in candidates if not candidate.is_weak] or candidates
    selection = _rank_candidates(candidates, build_search_key(query).upper())[:MAX_RESULT_COUNT]
    places = Place.objects.in_bulk([candidate.place_id for candidate in selection])
    return [
        _build_match(places[candidate.place_id], candidate.arabic_name)
        for candidate in selection
        # A reload can commit between the two queries.
        if candidate.place_id in places
    ]


def _match_query(query: str) -> list[Candidate]:
    """Return the candidates of the first group of parses that has any."""
    for parses in parse_query(query):
        if candidates := [candidate for parse in parses for candidate in _find_candidates(parse)]:
            return candidates
    return []


def _find_candidates(parse: ParsedQuery) -> Iterator[Candidate]:
    terms = SearchTerm.objects.order_by("-score", "-key").values_list(
        "key",
        "score",
        "is_alternate",
        "arabic_name",
        "place_id",
        "place__iata_code",
        "place__country_code",
        "place__region_code",
    )
    if parse.requires_airport:
        terms = terms.filter(place__kind=Place.Kind.AIRPORT)
    for area in parse.areas:
        terms = terms.filter(
            Q(place__country_code__in=area.prefix_codes)
            | Q(place__region_code__in=area.prefix_codes)
        )
    for condition in _list_key_conditions(parse):
        for row in terms.filter(condition)[:MAX_TERM_COUNT]:
            key, score, is_alternate, arabic_name, place_id, iata_code, *area_codes = row
            if key == parse.key:
                score += EXACT_MATCH_BONUS
            if any(area.exact_codes.isdisjoint(area_codes) for area in parse.areas):
                score -= PARTIAL_QUALIFIER_PENALTY
            is_weak = is_alternate and key != parse.key
            yield Candidate(place_id, iata_code, arabic_name, score, is_weak)


def _list_key_conditions(parse: ParsedQuery) -> Iterator[Q]:
    yield Q(key=parse.key)
    if parse.allows_prefix:
        # `istartswith` is a plain LIKE. The LIKE BINARY of `startswith` can bypass the index.
        condition = Q(key__istartswith=parse.key)
        is_short = len(parse.key) <= MAX_SHORT_PREFIX_LENGTH
        yield condition & Q(initial=parse.key[0]) if is_short else condition


def _rank_candidates(candidates: list[Candidate], typed_code: str) -> list[Candidate]:
    """Return the best candidate of each place, in display order."""
    candidates_by_place: dict[int, Candidate] = {}
    for candidate in sorted(candidates, key=lambda item: (-item.score, item.place_id)):
        candidates_by_place.setdefault(candidate.place_id, candidate)
    if not candidates_by_place:
        return []

    best, *alternatives = candidates_by_place.values()
    airports = [candidate for candidate in alternatives if candidate.iata_code]
    surplus_airports = set() if best.iata_code else set(airports[MAX_AIRPORTS_AFTER_CITY:])
    # The airport with the typed code leads, and a city's airports do not displace its namesakes.
    alternatives.sort(key=lambda item: (item.iata_code != typed_code, item in surplus_airports))
    return [best, *alternatives]


def _build_match(place: Place, arabic_name: str) -> PlaceMatch:
    region = load_region_names().get(place.region_code, RegionNames())
    if not arabic_name:
        return PlaceMatch(place, place.name, place.city_name, region.english)
    # An airport has no Arabic name: its Arabic terms carry the name of its city.
    name = arabic_name if place.kind == Place.Kind.CITY else place.name
    return PlaceMatch(place, name, arabic_name, region.arabic or region.english)
