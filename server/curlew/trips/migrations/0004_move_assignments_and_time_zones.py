from django.db import migrations

COPY_ASSIGNMENTS = """
    INSERT INTO trips_costassignment (id, created_at, user_id, cost_id, trip_id)
    SELECT old.id, old.created_at, purchase.user_id, purchase.transaction_id, old.trip_id
    FROM trips_tripassignment old
    JOIN purchases_purchase purchase ON purchase.id = old.purchase_id
"""
RESTORE_ASSIGNMENTS = """
    INSERT INTO trips_tripassignment (id, created_at, purchase_id, trip_id)
    SELECT new.id, new.created_at, purchase.id, new.trip_id
    FROM trips_costassignment new
    JOIN purchases_purchase purchase
        ON purchase.transaction_id = new.cost_id AND purchase.user_id = new.user_id
"""
# The app sent the default like a choice, so this omits each old default that travellers also
# choose, such as New York and Jakarta.
REPLACE_DEFAULT_TIME_ZONES = """
    UPDATE trips_trip SET time_zone = defaults.new_zone
    FROM (VALUES
        ('BR', 'America/Noronha', 'America/Sao_Paulo'),
        ('CA', 'America/St_Johns', 'America/Vancouver'),
        ('RU', 'Europe/Kaliningrad', 'Europe/Moscow'),
        ('UA', 'Europe/Simferopol', 'Europe/Kyiv'),
        ('XK', 'UTC', 'Europe/Belgrade')
    ) AS defaults (country, old_zone, new_zone)
    WHERE countries[1] = defaults.country AND time_zone = defaults.old_zone
"""


class Migration(migrations.Migration):
    dependencies = [("trips", "0003_costs")]

    operations = [
        migrations.RunSQL(COPY_ASSIGNMENTS, RESTORE_ASSIGNMENTS),
        migrations.RunSQL(REPLACE_DEFAULT_TIME_ZONES, migrations.RunSQL.noop),
    ]
