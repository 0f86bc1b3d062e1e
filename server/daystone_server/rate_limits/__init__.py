"""Hourly limits per e-mail address and per client."""
