"""Construction of the Place and SearchTerm rows from the source data."""
