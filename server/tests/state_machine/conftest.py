import pytest

pytest.register_assert_rewrite(
    "tests.state_machine.card_rules",
    "tests.state_machine.dispute_rules",
    "tests.state_machine.event_properties",
    "tests.state_machine.group_rules",
    "tests.state_machine.load_rules",
    "tests.state_machine.machine",
    "tests.state_machine.operator_rules",
    "tests.state_machine.purchase_properties",
    "tests.state_machine.rate_rules",
    "tests.state_machine.top_up_rules",
    "tests.state_machine.transfer_rules",
    "tests.state_machine.withdrawal_rules",
)
