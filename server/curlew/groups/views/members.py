from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.groups.invitations import accept_invitation, decline_invitation
from curlew.groups.reminders import remind_member
from curlew.groups.removals import remove_member
from curlew.groups.serializers.groups import (
    GroupSerializer,
    MemberInputSerializer,
    UpdateMemberSerializer,
)
from curlew.groups.services import add_member, replace_guest_link, update_member
from curlew.groups.views.groups import respond_with_group
from curlew.users.authentication import AuthenticatedRequest


class AcceptInvitationView(APIView):
    @extend_schema(operation_id="acceptGroupInvitation", request=None, responses=GroupSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return respond_with_group(accept_invitation(user=request.user, group_id=id))


class DeclineInvitationView(APIView):
    @extend_schema(operation_id="declineGroupInvitation", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        decline_invitation(user=request.user, group_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class MembersView(APIView):
    @extend_schema(
        operation_id="addGroupMember",
        request=MemberInputSerializer,
        responses={201: GroupSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(MemberInputSerializer, request.data)
        viewer = add_member(user=request.user, group_id=id, **body)
        return respond_with_group(viewer, HTTPStatus.CREATED)


class MemberView(APIView):
    @extend_schema(
        operation_id="updateGroupMember", request=UpdateMemberSerializer, responses=GroupSerializer
    )
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Renames a guest or an invitee, or invites a number to take over their history."""
        body = parse_input(UpdateMemberSerializer, request.data)
        return respond_with_group(update_member(user=request.user, member_id=id, **body))

    @extend_schema(operation_id="removeGroupMember", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """To leave a group, pass its `myMemberId`."""
        remove_member(user=request.user, member_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class GuestLinkView(APIView):
    @extend_schema(operation_id="replaceGuestLink", request=None, responses=GroupSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        viewer = replace_guest_link(user=request.user, member_id=id, is_enabled=True)
        return respond_with_group(viewer)

    @extend_schema(operation_id="revokeGuestLink", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        replace_guest_link(user=request.user, member_id=id, is_enabled=False)
        return Response(status=HTTPStatus.NO_CONTENT)


class RemindMemberView(APIView):
    @extend_schema(operation_id="remindGroupMember", request=None, responses=GroupSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return respond_with_group(remind_member(user=request.user, member_id=id))
