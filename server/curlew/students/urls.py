from django.urls import path

from curlew.students import views

urlpatterns = [
    path("card-program", views.CardProgramView.as_view()),
    path("card-program/youth", views.YouthCardView.as_view()),
    path("student-id", views.StudentIdView.as_view()),
    path("student-id/correction", views.StudentIdCorrectionView.as_view()),
    path("student-id/time-zone", views.StudentTimeZoneView.as_view()),
    path("student-id/<uuid:id>/photo", views.StudentIdPhotoView.as_view(), name="student_id_photo"),
    path("student-id/<uuid:id>/document", views.StudentIdDocumentView.as_view()),
]
