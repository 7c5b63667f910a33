from ipaddress import ip_address

from django.http import HttpRequest, HttpResponse, HttpResponseForbidden

from curlew.core.middleware import RequestHandler


def restrict_dev_urls_to_loopback(get_response: RequestHandler) -> RequestHandler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        is_dev_url = request.path.startswith("/dev/")
        if is_dev_url and not ip_address(request.META["REMOTE_ADDR"]).is_loopback:
            return HttpResponseForbidden("/dev/ is served on loopback only.")
        return get_response(request)

    return handle_request
