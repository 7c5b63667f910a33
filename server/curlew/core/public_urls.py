from django.conf import settings
from django.urls import reverse


def build_public_url(url_name: str, *args: object) -> str:
    return f"{settings.PUBLIC_URL.rstrip('/')}{reverse(url_name, args=args)}"
