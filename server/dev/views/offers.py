from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control

from dev.seeds.images import PALETTES, draw_offer_png


@cache_control(max_age=24 * 60 * 60)
def serve_offer_image(request: HttpRequest, palette: str, icon: str) -> HttpResponse:
    if palette not in PALETTES:
        raise Http404
    return HttpResponse(draw_offer_png(palette=palette, icon=icon), content_type="image/png")
