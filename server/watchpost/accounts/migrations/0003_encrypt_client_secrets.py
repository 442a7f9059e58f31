from django.db import migrations, models

from watchpost.accounts.encryption import decrypt_secret, encrypt_secret


def convert_secrets(apps, convert_secret):
    for provider in apps.get_model("accounts", "SsoProvider").objects.all():
        provider.encrypted_client_secret = convert_secret(provider.encrypted_client_secret)
        provider.save(update_fields=["encrypted_client_secret"])


def encrypt_secrets(apps, schema_editor):
    convert_secrets(apps, encrypt_secret)


def decrypt_secrets(apps, schema_editor):
    convert_secrets(apps, decrypt_secret)


class Migration(migrations.Migration):
    dependencies = [("accounts", "0002_initial")]

    operations = [
        # The column keeps its name, because web processes still select it until their restart.
        migrations.AlterField(
            model_name="ssoprovider",
            name="client_secret",
            field=models.TextField(db_column="client_secret"),
        ),
        migrations.RenameField(
            model_name="ssoprovider",
            old_name="client_secret",
            new_name="encrypted_client_secret",
        ),
        migrations.RunPython(encrypt_secrets, decrypt_secrets),
    ]
