from django.urls import path

from curlew.notifications.consumers import LiveConsumer

websocket_urlpatterns = [path("api/v1/live", LiveConsumer.as_asgi())]
