from django.urls import path

from curlew.annotations import views

urlpatterns = [
    path("expenses/<uuid:id>/annotation", views.ExpenseAnnotationView.as_view()),
    path("expenses/<uuid:id>/receipt-files", views.ExpenseReceiptFilesView.as_view()),
    path("receipt-files/<uuid:id>", views.ReceiptFileView.as_view()),
    path("transactions/<uuid:id>/annotation", views.TransactionAnnotationView.as_view()),
    path("transactions/<uuid:id>/receipt-files", views.TransactionReceiptFilesView.as_view()),
]
