from django.urls import path

from curlew.notifications import views

urlpatterns = [
    path("notification-preferences", views.PreferencesView.as_view()),
    path("notifications", views.NotificationsView.as_view()),
    path("notifications/poll", views.PollView.as_view()),
    path("notifications/read", views.MarkAllReadView.as_view()),
    path("notifications/unread-count", views.UnreadCountView.as_view()),
    path("notifications/<uuid:id>/read", views.MarkReadView.as_view()),
    path("poll-token", views.PollTokenView.as_view()),
    path("push-token", views.PushTokenView.as_view()),
]
