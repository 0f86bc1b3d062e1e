import pytest

from tests.support.api_client import ApiClient, get_error


@pytest.mark.parametrize(
    "name", ["variantReused", "recordUnreadable", "recordWriteFailed", "renderError"]
)
def test_event_is_logged(client: ApiClient, caplog: pytest.LogCaptureFixture, name: str) -> None:
    client.post("/events", json={"name": name})

    assert caplog.messages == [f"The app reported {name}."]


@pytest.mark.parametrize("body", [{"name": "unknown"}, {"name": "renderError", "userId": "1"}])
def test_event_outside_the_closed_set_is_rejected(client: ApiClient, body: dict[str, str]) -> None:
    assert get_error(client.post("/events", json=body)) == (422, "invalidRequest")


def test_health_reports_liveness(client: ApiClient) -> None:
    assert client.get("/health").json() == {"status": "ok"}
