from django.urls import path

from curlew.statements import views

urlpatterns = [
    path("statements/months", views.StatementMonthsView.as_view()),
    path("statements/file", views.StatementFileView.as_view()),
    path("statements/download", views.StatementDownloadView.as_view()),
    path("expense-exports/file", views.ExpenseExportFileView.as_view()),
    path("expense-exports/download", views.ExpenseExportDownloadView.as_view()),
]
