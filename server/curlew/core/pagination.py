from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db.models import Model, QuerySet
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request

from curlew.core.errors import InvalidFieldError
from curlew.core.serializers import CamelCaseSerializer, parse_input

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
INVALID_CURSOR_MESSAGE = "This list has changed. Refresh it."

ModelT = TypeVar("ModelT", bound=Model)
ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    results: list[ItemT]
    next_cursor: str | None


class PageQuerySerializer(CamelCaseSerializer):
    """Query parameters of a paginated list. A subclass adds the list's filters."""

    cursor = serializers.CharField(required=False, max_length=500)
    limit = serializers.IntegerField(required=False, min_value=1, max_value=MAX_PAGE_SIZE)


class PageSerializer(CamelCaseSerializer):
    """One page of a paginated list."""

    next_cursor = serializers.CharField(allow_null=True)


def paginate_queryset(
    request: Request, queryset: QuerySet[ModelT], ordering: Sequence[str] = ("-created_at", "-id")
) -> Page[ModelT]:
    """Return the page that `request` asks for. `ordering` needs an index."""
    query = parse_input(PageQuerySerializer, request.query_params)
    paginator = CursorPagination()
    paginator.ordering = tuple(ordering)
    paginator.page_size = query.get("limit", DEFAULT_PAGE_SIZE)
    try:
        results = paginator.paginate_queryset(queryset, request) or []
    except (NotFound, ValidationError, ValueError) as error:
        raise InvalidFieldError("cursor", INVALID_CURSOR_MESSAGE) from error

    next_url = paginator.get_next_link()
    next_cursor = parse_qs(urlsplit(next_url).query)["cursor"][0] if next_url else None
    return Page(results=results, next_cursor=next_cursor)


def paginate_list(
    request: Request, items: Sequence[ItemT], get_sort_key: Callable[[ItemT], str]
) -> Page[ItemT]:
    """Return the page that `request` asks for. `items` is in descending order of a unique key."""
    query = parse_input(PageQuerySerializer, request.query_params)
    if "cursor" in query:
        items = [item for item in items if get_sort_key(item) < query["cursor"]]
    results = list(items[: query.get("limit", DEFAULT_PAGE_SIZE)])
    next_cursor = get_sort_key(results[-1]) if len(results) < len(items) else None
    return Page(results=results, next_cursor=next_cursor)
