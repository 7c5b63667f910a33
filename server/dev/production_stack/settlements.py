"""The settlement reports of the mock partners."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from django.utils import timezone

PAGE_SIZE = 500


@dataclass
class SettledEvent:
    line_type: str
    # In AUD; positive if the partner pays Curlew.
    amount: Decimal
    date: date


class MockSettlements:
    """Lists each event in one line of the report of the day on which it was first recorded."""

    def __init__(self) -> None:
        self.events_by_partner: dict[str, dict[str, SettledEvent]] = defaultdict(dict)

    def record_event(
        self, partner_name: str, event_id: str, line_type: str, amount: Decimal
    ) -> None:
        event = SettledEvent(line_type, amount, timezone.localdate())
        self.events_by_partner[partner_name].setdefault(event_id, event)

    def build_page(self, partner_name: str, report_date: date, start_index: int) -> dict[str, Any]:
        events = self.events_by_partner[partner_name].items()
        day_events = [item for item in events if item[1].date == report_date]
        end_index = start_index + PAGE_SIZE
        return {
            "netAmount": sum(event.amount for _, event in day_events),
            "isComplete": True,
            "lines": [
                {
                    "id": f"line_{event_id}",
                    "type": event.line_type,
                    "eventIds": [event_id],
                    "amount": event.amount,
                }
                for event_id, event in day_events[start_index:end_index]
            ],
            "nextCursor": str(end_index) if end_index < len(day_events) else None,
        }
