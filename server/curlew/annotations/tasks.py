from celery import shared_task

from curlew.annotations.services import delete_expense_annotation, list_expired_annotations
from curlew.core.batches import isolate_failure


@shared_task
def delete_expired_annotations() -> None:
    for annotation in list_expired_annotations():
        with isolate_failure(annotation.id):
            delete_expense_annotation(annotation=annotation)
