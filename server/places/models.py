from django.db import models

from core.models import BINARY_COLLATION

MAX_KEY_LENGTH = 100


class Place(models.Model):
    class Kind(models.TextChoices):
        CITY = "city"
        AIRPORT = "airport"

    # Assigned by the loader, because MySQL's bulk insert does not return generated ids.
    id = models.PositiveIntegerField(primary_key=True)
    kind = models.CharField(max_length=7, choices=Kind)
    name = models.CharField(max_length=200, db_collation=BINARY_COLLATION)
    city_name = models.CharField(max_length=200, db_collation=BINARY_COLLATION)
    iata_code = models.CharField(max_length=3, blank=True)
    country_code = models.CharField(max_length=2, db_index=True)
    region_code = models.CharField(max_length=24, blank=True, db_index=True)
    latitude = models.FloatField()
    longitude = models.FloatField()
    time_zone = models.CharField(max_length=40)


class SearchTerm(models.Model):
    """One normalized name under which a place is found."""

    # The loader deletes terms before places; a cascade would read every place into memory.
    place = models.ForeignKey(Place, on_delete=models.DO_NOTHING)
    key = models.CharField(max_length=MAX_KEY_LENGTH, db_collation=BINARY_COLLATION)
    initial = models.CharField(max_length=1, db_collation=BINARY_COLLATION)
    score = models.SmallIntegerField()
    is_alternate = models.BooleanField()
    # The spelling to display when the term is in Arabic script, else empty.
    arabic_name = models.CharField(max_length=200, blank=True, db_collation=BINARY_COLLATION)

    class Meta:
        indexes = [
            models.Index(
                fields=["key", "score", "is_alternate", "arabic_name", "place"],
                name="term_key_covering",
            ),
            # A short prefix matches thousands of keys. This index yields them best first.
            models.Index(fields=["initial", "score", "key"], name="term_initial_score_key"),
        ]
