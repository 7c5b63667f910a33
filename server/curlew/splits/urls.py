from django.urls import path

from curlew.splits import views

urlpatterns = [
    path("splits", views.SplitsView.as_view()),
    path("splits/limits", views.SplitLimitsView.as_view()),
    path("splits/recent-participants", views.RecentParticipantsView.as_view()),
    path("splits/summary", views.SplitSummaryView.as_view()),
    path("splits/<uuid:id>", views.SplitView.as_view()),
    path("splits/<uuid:id>/cancel", views.CancelSplitView.as_view()),
    path("splits/<uuid:id>/remind", views.RemindParticipantsView.as_view()),
    path("splits/<uuid:id>/shares", views.AddParticipantView.as_view()),
    path("split-shares", views.ShareRequestsView.as_view()),
    path("split-shares/<uuid:id>/cancel", views.CancelShareView.as_view()),
    path("split-shares/<uuid:id>/decline", views.DeclineShareView.as_view()),
    path("split-shares/<uuid:id>/mark-paid", views.MarkSharePaidView.as_view()),
    path("split-shares/<uuid:id>/mark-repaid", views.MarkShareRepaidView.as_view()),
    path("split-shares/<uuid:id>/pay", views.PayShareView.as_view()),
    path("split-shares/<uuid:id>/repay", views.RepayShareView.as_view()),
    path("split-shares/<uuid:id>/replace", views.ReplaceParticipantView.as_view()),
]
