from django.urls import path

from curlew.groups.views import expenses, groups, members, payments

urlpatterns = [
    path("expenses", expenses.ExpensesView.as_view()),
    path("expenses/<uuid:id>", expenses.ExpenseView.as_view()),
    path("groups", groups.GroupsView.as_view()),
    path("groups/limits", groups.GroupLimitsView.as_view()),
    path("groups/<uuid:id>", groups.GroupView.as_view()),
    path("groups/<uuid:id>/accept", members.AcceptInvitationView.as_view()),
    path("groups/<uuid:id>/changes", groups.GroupChangesView.as_view()),
    path("groups/<uuid:id>/decline", members.DeclineInvitationView.as_view()),
    path("groups/<uuid:id>/export", groups.GroupExportView.as_view()),
    path("groups/<uuid:id>/members", members.MembersView.as_view()),
    path("groups/<uuid:id>/payments", payments.GroupPaymentsView.as_view()),
    path("groups/<uuid:id>/sends", payments.GroupSendsView.as_view()),
    path("group-members/<uuid:id>", members.MemberView.as_view()),
    path("group-members/<uuid:id>/link", members.GuestLinkView.as_view()),
    path("group-members/<uuid:id>/remind", members.RemindMemberView.as_view()),
    path("group-payments/<uuid:id>/reject", payments.RejectPaymentView.as_view()),
]
