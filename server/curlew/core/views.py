from rest_framework.views import APIView


class PublicView(APIView):
    """An endpoint that takes no bearer token."""

    authentication_classes = ()
    permission_classes = ()
