from io import BytesIO

import pytest

from dev.card_events import CARD_EVENTS_PATH

GIBIBYTE = 2**30


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
@pytest.mark.parametrize(
    "path",
    ["/api/v1/auth/signup", "/api/v1/student-id", CARD_EVENTS_PATH, "/freeze", "/admin/login/"],
)
def test_oversized_body_is_rejected_before_its_first_byte_is_read(api, path, content_type):
    body_stream = BytesIO(b"{}")

    response = api.request(
        REQUEST_METHOD="POST",
        PATH_INFO=path,
        CONTENT_TYPE=content_type,
        CONTENT_LENGTH=str(GIBIBYTE),
        **{"wsgi.input": body_stream},
    )

    assert (response.status_code, body_stream.tell()) == (413, 0)
