import hmac

from daystone_server.settings import Settings


def compute_digest(settings: Settings, value: str) -> str:
    """Return the HMAC of `value`, which identifies it in a table without revealing it."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"digest:{value}".encode(), "sha256").hexdigest()
