"""Submits, reviews and expires student IDs for end-to-end tests."""

from http import HTTPStatus
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.core.serializers import CamelCaseSerializer, parse_input
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.students.models import StudentId, StudentIdState
from curlew.students.serializers import StudentIdSerializer, validate_valid_until
from curlew.students.services import (
    approve_student_id,
    expire_user_eligibility,
    reject_student_id,
)
from curlew.users.models import User
from dev.seeds.student import submit_sample_student_id
from dev.views.base import DevView


class CreateStudentIdSerializer(CamelCaseSerializer):
    institution = serializers.CharField(required=False, max_length=120)
    id_number = serializers.CharField(required=False, max_length=40)
    valid_until = serializers.DateField(required=False, validators=[validate_valid_until])
    is_approved = serializers.BooleanField(default=True)


class UpdateStudentIdSerializer(CamelCaseSerializer):
    valid_until = serializers.DateField()


class RejectStudentIdSerializer(CamelCaseSerializer):
    reason = serializers.CharField(default="We couldn't read your enrolment document.")


class StudentIdView(DevView):
    def post(self, request: Request, user_id: UUID) -> Response:
        body = parse_input(CreateStudentIdSerializer, request.data)
        is_approved = body.pop("is_approved")
        student_id = submit_sample_student_id(user=get_object_or_404(User, id=user_id), **body)
        if is_approved:
            approve_student_id(student_id=student_id)
        return Response(StudentIdSerializer(student_id).data, status=HTTPStatus.CREATED)

    @atomic
    def patch(self, request: Request, user_id: UUID) -> Response:
        """Set the approved ID's `validUntil`, then run `expire_user_eligibility`."""
        valid_until = parse_input(UpdateStudentIdSerializer, request.data)["valid_until"]
        student_id = get_object_or_404(StudentId, user=user_id, state=StudentIdState.APPROVED)
        User.objects.filter(id=user_id).update(student_until=valid_until)
        student_id.valid_until = valid_until
        student_id.save(update_fields=["valid_until"])
        expire_user_eligibility(user_id=user_id)
        publish_account_change(user_id=user_id, resources=[Resource.CARD_PROGRAM])
        return Response(StudentIdSerializer(student_id).data)


class ApproveStudentIdView(DevView):
    def post(self, request: Request, user_id: UUID) -> Response:
        student_id = get_object_or_404(StudentId, user=user_id, state=StudentIdState.PENDING)
        approve_student_id(student_id=student_id)
        return Response(StudentIdSerializer(student_id).data)


class RejectStudentIdView(DevView):
    def post(self, request: Request, user_id: UUID) -> Response:
        body = parse_input(RejectStudentIdSerializer, request.data)
        student_id = get_object_or_404(StudentId, user=user_id, state=StudentIdState.PENDING)
        reject_student_id(student_id=student_id, **body)
        return Response(StudentIdSerializer(student_id).data)
