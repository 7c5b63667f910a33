from django.urls import path

from curlew.core.error_reports import ErrorReportView

urlpatterns = [path("error-reports", ErrorReportView.as_view())]
