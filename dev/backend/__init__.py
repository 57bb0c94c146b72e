"""Development entry points of the server. The release needs nothing in this package."""
