"""The dates on which later acts open."""
