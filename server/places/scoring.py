"""Ranking weights. 100 points equal a factor of ten in population."""

from math import log10

MIN_SCORED_POPULATION = 1000

# "Bath" is Bath before Bathinda, yet "toro" is Toronto before the small town of Toro.
EXACT_MATCH_BONUS = 200
# "Valencia, CA" is in California before Carabobo.
PARTIAL_QUALIFIER_PENALTY = 150

# "Mansurah" for Al Mansurah.
OMITTED_ARTICLE_PENALTY = 40
# "Saigon" for Ho Chi Minh City.
SECOND_NAME_PENALTY = 50
# "Qatar" lists the main cities of that country.
COUNTRY_NAME_PENALTY = 100
# "Victoria" is the city in Canada before Melbourne.
REGION_NAME_PENALTY = 180
# GeoNames' alternates include historical names and every language's exonyms.
ALTERNATE_NAME_PENALTY = 180
# "York" is York before New York.
INNER_WORD_PENALTY = 250

# An airport starts from the score of the city that it serves.
HUB_AIRPORT_PENALTY = 210
INTERNATIONAL_AIRPORT_PENALTY = 240
MINOR_AIRPORT_PENALTY = 300
# Airports go by an inner word, such as "Heathrow".
AIRPORT_INNER_WORD_PENALTY = 50

# A typed IATA code ranks as the prefix of a city with this population does.
HUB_CODE_POPULATION = 3_000_000
MINOR_CODE_POPULATION = 250_000
# "SYD" is also a prefix of Sydney. The airport leads, and its city follows.
OWN_CITY_CODE_BONUS = 25


def score_population(population: int) -> int:
    return round(100 * log10(max(population, MIN_SCORED_POPULATION)))
