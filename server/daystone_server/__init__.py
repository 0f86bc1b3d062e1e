"""Sign-in, backup, account deletion and the act schedule for Daystone."""
