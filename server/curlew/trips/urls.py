from django.urls import path

from curlew.trips import views

urlpatterns = [
    path("trips", views.TripsView.as_view()),
    path("trips/current", views.CurrentTripView.as_view()),
    path("trips/options", views.TripOptionsView.as_view()),
    path("trips/<uuid:id>", views.TripView.as_view()),
    path("trips/<uuid:id>/bookings", views.TripBookingsView.as_view()),
    path("trips/<uuid:id>/bookings/dismiss", views.DismissBookingView.as_view()),
    path("trips/<uuid:id>/cash-counts", views.CashCountsView.as_view()),
    path("trips/<uuid:id>/checklist", views.TripChecklistView.as_view()),
    path("trips/<uuid:id>/costs", views.TripCostsView.as_view()),
    path("trips/<uuid:id>/phone-time-zone", views.PhoneTimeZoneView.as_view()),
    path("trips/<uuid:id>/groups", views.TripGroupsView.as_view()),
    path("trips/<uuid:id>/transactions", views.TripTransactionsView.as_view()),
    path("trips/<uuid:id>/wrap-up", views.TripWrapUpView.as_view()),
    path("costs/<uuid:id>/trip", views.CostTripView.as_view()),
    path("transactions/<uuid:id>/trip", views.TransactionTripView.as_view()),
    path("groups/<uuid:id>/trip", views.GroupTripView.as_view()),
]
