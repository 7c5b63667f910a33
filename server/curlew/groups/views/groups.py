from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import paginate_queryset
from curlew.core.serializers import parse_input
from curlew.core.views import FileView, build_download_response
from curlew.groups import models
from curlew.groups.access import get_membership
from curlew.groups.expenses import MAX_EXPENSE_AUD
from curlew.groups.export import export_group
from curlew.groups.selectors import (
    GroupDetail,
    GroupSummary,
    get_overview,
    list_changes,
    list_group_expenses,
    paginate_expenses,
)
from curlew.groups.serializers.changes import GroupChangePageSerializer, ListGroupChangesSerializer
from curlew.groups.serializers.expenses import MAX_WEIGHT
from curlew.groups.serializers.groups import (
    CreateGroupSerializer,
    GroupDetailSerializer,
    GroupLimitsSerializer,
    GroupOverviewSerializer,
    GroupSerializer,
    RenameGroupSerializer,
)
from curlew.groups.services import create_group, rename_group
from curlew.groups.shared_purchases import list_shareable_purchases
from curlew.users.authentication import AuthenticatedRequest


def respond_with_group(viewer: models.GroupMember, status: int = HTTPStatus.OK) -> Response:
    return Response(GroupSerializer(GroupSummary(viewer)).data, status=status)


class GroupsView(APIView):
    @extend_schema(operation_id="getGroupOverview", responses=GroupOverviewSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(GroupOverviewSerializer(get_overview(user=request.user)).data)

    @extend_schema(
        operation_id="createGroup", request=CreateGroupSerializer, responses={201: GroupSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateGroupSerializer, request.data)
        return respond_with_group(create_group(user=request.user, **body), HTTPStatus.CREATED)


class GroupLimitsView(APIView):
    @extend_schema(operation_id="getGroupLimits", responses=GroupLimitsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        limits = {
            "min_member_count": models.MIN_MEMBER_COUNT,
            "max_member_count": models.MAX_MEMBER_COUNT,
            "max_expense_count": models.MAX_EXPENSE_COUNT,
            "max_expense_aud": MAX_EXPENSE_AUD,
            "max_name_length": models.MAX_NAME_LENGTH,
            "max_title_length": models.MAX_TITLE_LENGTH,
            "max_weight": MAX_WEIGHT,
        }
        return Response(GroupLimitsSerializer(limits).data)


class GroupView(APIView):
    @extend_schema(operation_id="getGroup", responses=GroupDetailSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        viewer = get_membership(user=request.user, group_id=id)
        detail = GroupDetail(
            viewer=viewer,
            expenses=paginate_expenses(request, list_group_expenses(viewer.group)),
            shareable_purchases=list_shareable_purchases(user=request.user),
        )
        return Response(GroupDetailSerializer(detail, context={"viewer": request.user}).data)

    @extend_schema(
        operation_id="renameGroup", request=RenameGroupSerializer, responses=GroupSerializer
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(RenameGroupSerializer, request.data)
        return respond_with_group(rename_group(user=request.user, group_id=id, **body))


class GroupChangesView(APIView):
    @extend_schema(
        operation_id="listGroupChanges",
        parameters=[ListGroupChangesSerializer],
        responses=GroupChangePageSerializer,
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        viewer = get_membership(user=request.user, group_id=id)
        query = parse_input(ListGroupChangesSerializer, request.query_params)
        page = paginate_queryset(request, list_changes(viewer.group, query.get("expense_id")))
        return Response(GroupChangePageSerializer(page, context={"membership": viewer}).data)


class GroupExportView(FileView):
    @extend_schema(operation_id="exportGroup", responses={(200, "text/csv"): OpenApiTypes.BINARY})
    def get(self, request: AuthenticatedRequest, id: UUID) -> HttpResponse:
        file_name, content = export_group(user=request.user, group_id=id)
        return build_download_response(content, file_name=file_name, media_type="text/csv")
