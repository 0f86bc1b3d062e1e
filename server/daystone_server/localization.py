"""The texts of the e-mails and of the deletion form."""

import json
import re
from functools import cache
from pathlib import Path

LANGUAGES = ("en", "de", "es", "fr", "bg")
DEFAULT_LANGUAGE = "en"
LOCALES_DIRECTORY = Path(__file__).parent / "locales"
LANGUAGE_RANGE_PATTERN = re.compile(
    r"(?P<language>[a-z]{2})(-[a-z0-9-]+)?(;q=(?P<weight>[01](\.[0-9]{1,3})?))?"
)


def select_language(accept_language: str) -> str:
    """Return the supported language with the highest weight in an Accept-Language header."""
    best_language, best_weight = DEFAULT_LANGUAGE, 0.0
    for language_range in accept_language.lower().replace(" ", "").split(","):
        match = LANGUAGE_RANGE_PATTERN.fullmatch(language_range)
        if match is None or match["language"] not in LANGUAGES:
            continue
        weight = float(match["weight"] or 1)
        if weight > best_weight:
            best_language, best_weight = match["language"], weight
    return best_language


@cache
def load_texts(language: str) -> dict[str, dict[str, str]]:
    """Return the texts of `language`, by section and key."""
    path = LOCALES_DIRECTORY / f"{language}.json"
    texts: dict[str, dict[str, str]] = json.loads(path.read_text(encoding="utf-8"))
    return texts
