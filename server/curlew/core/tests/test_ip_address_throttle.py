import pytest
from rest_framework.response import Response

from curlew.core.rate_limits import IpAddressThrottle
from curlew.core.views import PublicView

pytestmark = pytest.mark.django_db


class ThrottledView(PublicView):
    throttle_classes = [IpAddressThrottle]

    def get(self, request):
        return Response()


@pytest.fixture(autouse=True)
def _allow_one_request_behind_one_proxy(settings):
    settings.ANONYMOUS_REQUESTS_PER_HOUR = 1
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}


def get_status_code(rf, forwarded_for):
    request = rf.get("/", headers={"X-Forwarded-For": forwarded_for})
    return ThrottledView.as_view()(request).status_code


def test_clients_behind_one_proxy_are_counted_separately(rf):
    get_status_code(rf, "203.0.113.1")

    assert get_status_code(rf, "203.0.113.2") == 200


def test_address_that_the_client_adds_to_the_header_is_ignored(rf):
    get_status_code(rf, "203.0.113.1")

    assert get_status_code(rf, "198.51.100.9, 203.0.113.1") == 429


@pytest.mark.parametrize(
    ("second_address", "expected_status_code"), [("2001:db8:0:1::2", 429), ("2001:db8:0:2::1", 200)]
)
def test_ipv6_clients_are_counted_by_network(rf, second_address, expected_status_code):
    get_status_code(rf, "2001:db8:0:1::1")

    assert get_status_code(rf, second_address) == expected_status_code


def test_ipv4_clients_of_a_dual_stack_proxy_are_counted_separately(rf):
    get_status_code(rf, "::ffff:203.0.113.1")

    assert get_status_code(rf, "::ffff:203.0.113.2") == 200
