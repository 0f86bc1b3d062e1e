import json
import random

import pytest

from daystone_server.backups.uploads import get_nesting_depth, parse_upload

STRING_CHARACTERS = '[]{}"\\a\u0001ÿ'


def create_value(generator: random.Random, depth: int) -> object:
    """Return a value nested exactly `depth` levels, with brackets and escapes in its strings."""
    text = "".join(generator.choices(STRING_CHARACTERS, k=generator.randrange(6)))
    if depth == 0:
        return text
    members = [create_value(generator, depth - 1), create_value(generator, 0)]
    generator.shuffle(members)
    if generator.random() < 0.5:
        return members
    return {f"{index}{text}": member for index, member in enumerate(members)}


@pytest.mark.parametrize("is_ascii", [True, False])
def test_nesting_depth_ignores_the_content_of_strings(is_ascii: bool) -> None:
    generator = random.Random(1)
    expected_depths = [generator.randrange(12) for _ in range(500)]
    values = [create_value(generator, depth) for depth in expected_depths]

    documents = [json.dumps(value, ensure_ascii=is_ascii).encode() for value in values]

    assert [get_nesting_depth(document) for document in documents] == expected_depths


def test_payload_is_kept_byte_for_byte() -> None:
    payload_json = '{ "name": "K’iche’", "count": 1.50 }'.encode()

    upload = parse_upload(b'{"payload" : %b , "schemaVersion": 1}' % payload_json)

    assert upload.payload_json == payload_json
