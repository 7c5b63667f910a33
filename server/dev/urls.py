from django.urls import path

from config import urls as production_urls
from dev.views.inbox import InboxView

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/inbox", InboxView.as_view()),
]

handler404 = production_urls.handler404
handler500 = production_urls.handler500
