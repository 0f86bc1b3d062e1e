"""Users and their deletion."""
