from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("trips", "0004_move_assignments_and_time_zones")]

    operations = [migrations.DeleteModel(name="TripAssignment")]
