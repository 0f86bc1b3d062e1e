import pytest
from httpx2 import Response

from daystone_server.localization import LANGUAGES, load_texts
from daystone_server.settings import Settings
from tests.support.api_client import EMAIL, ApiClient, get_wrong_code
from tests.support.mailbox import Mailbox

TEXTS = load_texts("en")


def submit_form(client: ApiClient, **fields: str) -> Response:
    return client.post("/account/delete", data=fields)


@pytest.mark.parametrize("language", LANGUAGES)
def test_form_is_in_the_requested_language(client: ApiClient, language: str) -> None:
    response = client.get("/account/delete", headers={"Accept-Language": language})

    assert load_texts(language)["deletionForm"]["title"] in response.text


def test_mail_says_that_the_code_deletes_the_account(client: ApiClient, mailbox: Mailbox) -> None:
    submit_form(client, email=EMAIL)

    assert "delete your Daystone account" in mailbox.messages[0]["Subject"]


def test_multipart_form_is_accepted(client: ApiClient) -> None:
    response = client.post("/account/delete", files={"email": (None, EMAIL)})

    assert TEXTS["deletionForm"]["codeTitle"] in response.text


def test_correct_code_deletes_the_account(client: ApiClient, mailbox: Mailbox, token: str) -> None:
    submit_form(client, email=EMAIL)

    response = submit_form(client, email=EMAIL, code=mailbox.get_last_code())

    assert TEXTS["deletionForm"]["deletedTitle"] in response.text
    assert client.get_backup(token).status_code == 401


def test_wrong_code_keeps_the_account(client: ApiClient, token: str) -> None:
    response = submit_form(client, email=EMAIL, code=get_wrong_code(client.receive_code()))

    assert TEXTS["errors"]["wrongCode"] in response.text
    assert client.put_backup(token).status_code == 200


def test_code_that_was_never_requested_keeps_the_account(client: ApiClient, token: str) -> None:
    response = submit_form(client, email=EMAIL, code="123456")

    assert TEXTS["errors"]["codeExpired"] in response.text
    assert client.put_backup(token).status_code == 200


def test_first_step_is_the_same_for_known_and_unknown_addresses(client: ApiClient) -> None:
    unknown_page = submit_form(client, email=EMAIL).text
    client.sign_in()

    assert submit_form(client, email=EMAIL).text == unknown_page


def test_verified_address_without_an_account_is_told_so(client: ApiClient) -> None:
    response = submit_form(client, email=EMAIL, code=client.receive_code())

    assert TEXTS["deletionForm"]["noAccountTitle"] in response.text


def test_invalid_address_is_escaped(client: ApiClient) -> None:
    response = submit_form(client, email='"><script>')

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text


def test_rate_limit_is_shown(client: ApiClient, settings: Settings) -> None:
    settings.client_requests_per_hour = 1
    submit_form(client, email=EMAIL)

    assert TEXTS["errors"]["rateLimited"] in submit_form(client, email=EMAIL).text


def test_smtp_failure_is_shown(client: ApiClient, mailbox: Mailbox) -> None:
    mailbox.is_refusing = True

    assert "send the e-mail" in submit_form(client, email=EMAIL).text
