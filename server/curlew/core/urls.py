from django.urls import path

from curlew.core.error_reports import ErrorReportView
from curlew.core.views import SupportContactView

urlpatterns = [
    path("error-reports", ErrorReportView.as_view()),
    path("support", SupportContactView.as_view()),
]
