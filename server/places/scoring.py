"""Ranking weights. 100 points equal a factor of ten in population."""

from math import log10

MIN_SCORED_POPULATION = 1000

# "Bath" is Bath before Bathinda, yet "toro" is Toronto before the small town of Toro.
EXACT_MATCH_BONUS = 200
# "Valencia, CA" is in California before Carabobo.
PARTIAL_QUALIFIER_PENALTY = 150

# "Mansurah" for Al Mansurah.
OMITTED_ARTICLE_PENALTY = 40
# GeoNames' alternates include historical names and every language's exonyms.
ALTERNATE_NAME_PENALTY = 180
# "York" is York before New York.
INNER_WORD_PENALTY = 250

# An airport starts from the score of the city that it serves.
HUB_AIRPORT_PENALTY = 210
INTERNATIONAL_AIRPORT_PENALTY = 240
MINOR_AIRPORT_PENALTY = 300

# A typed IATA code ranks as the prefix of a city with this population does.
HUB_CODE_POPULATION = 1_500_000
MINOR_CODE_POPULATION = 250_000


def score_population(population: int) -> int:
    return round(100 * log10(max(population, MIN_SCORED_POPULATION)))
