from django.urls import path

from curlew.offers import views

urlpatterns = [
    path("offers", views.OffersView.as_view()),
    path("offers/cities", views.OfferCitiesView.as_view()),
    path("offers/counts", views.OfferCountsView.as_view()),
    path("offers/mine", views.MyOffersView.as_view()),
    path("offers/flight-banner", views.FlightBannerView.as_view()),
    path("offers/<uuid:id>", views.OfferView.as_view()),
    path("offers/<uuid:id>/save", views.SavedOfferView.as_view()),
    path("offers/<uuid:id>/use", views.OfferUseView.as_view()),
]
