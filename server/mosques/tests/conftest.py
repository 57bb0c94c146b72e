import pytest

from mosques.models import Mosque


@pytest.fixture
def replace_mosques(db):
    """Return a function that stores one mosque per (latitude, longitude), named by its index."""

    def store_positions(positions):
        Mosque.objects.all().delete()
        Mosque.objects.bulk_create(
            Mosque(source_id=str(index), name=str(index), latitude=latitude, longitude=longitude)
            for index, (latitude, longitude) in enumerate(positions)
        )

    return store_positions
