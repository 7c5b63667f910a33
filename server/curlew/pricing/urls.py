from django.urls import path

from curlew.pricing import views

urlpatterns = [path("pricing", views.PricingView.as_view())]
