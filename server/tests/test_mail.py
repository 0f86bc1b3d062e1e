import pytest

from daystone_server.localization import LANGUAGES, load_texts, select_language
from daystone_server.settings import Settings
from tests.support.api_client import EMAIL, ApiClient, get_error
from tests.support.mailbox import Mailbox


@pytest.mark.parametrize("language", LANGUAGES)
@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_has_the_code_in_the_requested_language(
    client: ApiClient, mailbox: Mailbox, language: str, subtype: str
) -> None:
    client.request_code(language=language)

    body = mailbox.messages[0].get_body((subtype,))

    assert body is not None
    assert load_texts(language)["signInMail"]["instruction"] in body.get_content()
    assert mailbox.get_last_code() in body.get_content()


@pytest.mark.parametrize("language", LANGUAGES)
def test_language_has_every_english_key(language: str) -> None:
    keys = {section: texts.keys() for section, texts in load_texts(language).items()}

    assert keys == {section: texts.keys() for section, texts in load_texts("en").items()}


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("de-AT", "de"),
        ("ja, fr;q=0.5, BG;q=0.8", "bg"),
        ("es, de", "es"),
        ("de;q=0", "en"),
        ("de;q=nan, ../fr, *", "en"),
        ("", "en"),
    ],
)
def test_accept_language_selects_the_best_supported(header: str, expected_language: str) -> None:
    assert select_language(header) == expected_language


def test_smtp_refusal_is_a_503(client: ApiClient, mailbox: Mailbox) -> None:
    mailbox.is_refusing = True

    assert get_error(client.request_code()) == (503, "mailUnavailable")


def test_slow_smtp_server_is_a_503(client: ApiClient, mailbox: Mailbox, settings: Settings) -> None:
    settings.smtp_timeout_seconds = 0.1
    mailbox.delay_seconds = 30

    assert get_error(client.request_code()) == (503, "mailUnavailable")


def test_mail_is_not_sent_when_starttls_is_missing(client: ApiClient, settings: Settings) -> None:
    settings.smtp_security = "starttls"

    assert get_error(client.request_code()) == (503, "mailUnavailable")


def test_smtp_failure_keeps_the_previous_code(client: ApiClient, mailbox: Mailbox) -> None:
    code = client.receive_code()
    mailbox.is_refusing = True
    client.request_code()

    assert client.verify_code(code).status_code == 200


def test_smtp_failures_do_not_count_against_the_address(
    client: ApiClient, mailbox: Mailbox
) -> None:
    mailbox.is_refusing = True
    for _ in range(5):
        client.request_code()
    mailbox.is_refusing = False

    assert client.request_code().status_code == 204


def test_smtp_failure_is_logged_without_the_address(
    client: ApiClient, mailbox: Mailbox, caplog: pytest.LogCaptureFixture
) -> None:
    mailbox.is_refusing = True

    client.request_code()

    assert "SMTPDataError" in caplog.text
    assert EMAIL not in caplog.text
