from django.db import migrations

CREATE_TRIGGERS = """
CREATE FUNCTION ledger_check_entry_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (
        SELECT sum(amount) FROM ledger_posting
        WHERE entry_id = NEW.entry_id AND currency = NEW.currency
    ) <> 0 THEN
        RAISE EXCEPTION 'entry % does not sum to zero in %', NEW.entry_id, NEW.currency;
    END IF;
    RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER posting_entry_is_balanced AFTER INSERT ON ledger_posting
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION ledger_check_entry_balance();

CREATE FUNCTION ledger_refuse_posting_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'ledger_posting is append-only; post a correcting entry';
END $$;

CREATE TRIGGER posting_is_append_only BEFORE UPDATE OR DELETE ON ledger_posting
    FOR EACH STATEMENT EXECUTE FUNCTION ledger_refuse_posting_change();
"""

DROP_TRIGGERS = "DROP FUNCTION ledger_check_entry_balance, ledger_refuse_posting_change CASCADE;"


class Migration(migrations.Migration):
    dependencies = [("ledger", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGERS, DROP_TRIGGERS)]
