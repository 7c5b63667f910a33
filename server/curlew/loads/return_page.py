from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt

from curlew.core.public_pages import render_public_page


# Some banks return with a cross-site POST.
@csrf_exempt
def serve_return_page(request: HttpRequest) -> HttpResponse:
    """The `returnUrl` of a challenge. Anyone can request it, so it reads and changes nothing."""
    return render_public_page(request, "loads/return_page.html")
