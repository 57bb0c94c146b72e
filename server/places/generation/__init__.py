"""Generation of the committed name files and of the phone's offline lists."""
