from typing import Any, cast

from django import forms
from rest_framework import serializers

from curlew.core.framework_messages import EMPTY_MESSAGE, replace_framework_message


class ApiRuleField(forms.CharField):
    """A form field that validates and normalizes its text with the API's `serializer_field`."""

    default_error_messages = {"required": EMPTY_MESSAGE}

    def __init__(self, serializer_field: serializers.Field, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.serializer_field = serializer_field
        # `serializer_field` handles null characters, for which Django's validator has its own text.
        self.validators = []

    def clean(self, value: Any) -> Any:
        text = super().clean(value)
        if not text:
            return text
        try:
            return self.serializer_field.run_validation(text)
        except serializers.ValidationError as error:
            messages = cast(list[str], error.detail)
            raise forms.ValidationError(list(map(replace_framework_message, messages))) from error
