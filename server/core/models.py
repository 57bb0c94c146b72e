from django.db import models

# Exists in MySQL and MariaDB, and makes a column utf8mb4 whatever the database's default is.
BINARY_COLLATION = "utf8mb4_bin"


class Dataset(models.Model):
    """A completely loaded dataset and the checksum of its source."""

    class Name(models.TextChoices):
        PLACES = "places"
        MOSQUES = "mosques"

    name = models.CharField(primary_key=True, max_length=20, choices=Name)
    checksum = models.CharField(max_length=64)
