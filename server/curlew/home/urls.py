from django.urls import path

from curlew.home import views

urlpatterns = [path("home", views.HomeView.as_view())]
