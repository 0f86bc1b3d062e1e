"""Anonymous error reports from the app."""
