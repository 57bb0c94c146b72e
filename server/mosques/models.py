from django.db import models

from core.models import BINARY_COLLATION

MAX_SOURCE_ID_LENGTH = 64
MAX_NAME_LENGTH = 255


class Mosque(models.Model):
    source_id = models.CharField(
        max_length=MAX_SOURCE_ID_LENGTH, unique=True, db_collation=BINARY_COLLATION
    )
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, db_collation=BINARY_COLLATION)
    arabic_name = models.CharField(
        max_length=MAX_NAME_LENGTH, blank=True, db_collation=BINARY_COLLATION
    )
    latitude = models.FloatField()
    longitude = models.FloatField()

    class Meta:
        indexes = [models.Index(fields=["latitude", "longitude"], name="mosque_coordinates")]
