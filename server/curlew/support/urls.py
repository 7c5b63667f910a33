from django.urls import path

from curlew.support import views

urlpatterns = [
    path("support", views.SupportContactView.as_view()),
    path("support-attachments/<uuid:id>", views.AttachmentView.as_view()),
    path("support-cases", views.SupportCasesView.as_view()),
    path("support-cases/<uuid:id>/messages", views.SupportMessagesView.as_view()),
    path("support-messages/<uuid:id>/read", views.MarkMessageReadView.as_view()),
]
