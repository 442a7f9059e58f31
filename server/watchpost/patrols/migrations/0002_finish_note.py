from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("patrols", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="patrolrun",
            name="finish_note",
            field=models.CharField(blank=True, db_default="", default="", max_length=500),
        ),
    ]
