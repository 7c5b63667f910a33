from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.groups.expenses import create_expense, delete_expense, update_expense
from curlew.groups.selectors import get_expense, list_expenses, paginate_expenses
from curlew.groups.serializers.expenses import (
    CreateExpenseSerializer,
    DeleteExpenseSerializer,
    ExpensePageSerializer,
    ExpenseSerializer,
    ListExpensesSerializer,
    UpdateExpenseSerializer,
)
from curlew.users.authentication import AuthenticatedRequest


class ExpensesView(APIView):
    @extend_schema(
        operation_id="listExpenses",
        parameters=[ListExpensesSerializer],
        responses=ExpensePageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(ListExpensesSerializer, request.query_params)
        expenses = list_expenses(user=request.user, group_id=query.get("group_id"))
        page = paginate_expenses(request, expenses)
        return Response(ExpensePageSerializer(page, context={"viewer": request.user}).data)

    @extend_schema(
        operation_id="createExpense",
        request=CreateExpenseSerializer,
        responses={201: ExpenseSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = parse_input(CreateExpenseSerializer, request.data)
        expense = create_expense(user=request.user, **body)
        serializer = ExpenseSerializer(expense, context={"viewer": request.user})
        return Response(serializer.data, status=HTTPStatus.CREATED)


class ExpenseView(APIView):
    @extend_schema(operation_id="getExpense", responses=ExpenseSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        expense = get_expense(user=request.user, expense_id=id)
        return Response(ExpenseSerializer(expense, context={"viewer": request.user}).data)

    @extend_schema(
        operation_id="updateExpense", request=UpdateExpenseSerializer, responses=ExpenseSerializer
    )
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(UpdateExpenseSerializer, request.data)
        expense = update_expense(user=request.user, expense_id=id, **body)
        return Response(ExpenseSerializer(expense, context={"viewer": request.user}).data)

    @extend_schema(
        operation_id="deleteExpense", parameters=[DeleteExpenseSerializer], responses={204: None}
    )
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        query = parse_input(DeleteExpenseSerializer, request.query_params)
        delete_expense(user=request.user, expense_id=id, **query)
        return Response(status=HTTPStatus.NO_CONTENT)
