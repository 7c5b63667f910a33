from rest_framework import serializers

from curlew.support.models import MAX_ATTACHMENT_COUNT


class AttachmentsField(serializers.ListField):
    """The optional files of a multipart request, to pass to `build_attachments`."""

    default_error_messages = {"max_length": "Attach up to {max_length} files."}

    def __init__(self) -> None:
        super().__init__(
            child=serializers.FileField(error_messages={"empty": "That file is empty."}),
            max_length=MAX_ATTACHMENT_COUNT,
            required=False,
            help_text="PDF, JPEG, PNG or HEIC.",
        )
