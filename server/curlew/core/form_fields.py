from typing import Any

from django import forms
from rest_framework import serializers


class ApiRuleField(forms.CharField):
    """A form field that validates and normalizes its text with the API's `serializer_field`."""

    def __init__(self, serializer_field: serializers.Field, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.serializer_field = serializer_field

    def clean(self, value: Any) -> Any:
        text = super().clean(value)
        if not text:
            return text
        try:
            return self.serializer_field.run_validation(text)
        except serializers.ValidationError as error:
            raise forms.ValidationError(list(error.detail)) from error
