from curlew.core.views import PublicView


class DevView(PublicView):
    """A JSON endpoint under /dev/, left out of the OpenAPI file."""

    schema = None
