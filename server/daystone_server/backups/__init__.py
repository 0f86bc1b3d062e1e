"""Cloud backups and their change events."""
