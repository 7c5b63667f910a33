from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("back_office", "0002_encrypt_authenticator_keys"),
        ("ledger", "0005_search_text_fragments"),
    ]

    operations = [
        migrations.CreateModel(
            name="OverdrawnWallet",
            fields=[],
            options={
                "verbose_name": "account in debt",
                "verbose_name_plural": "accounts in debt",
                "proxy": True,
                "indexes": [],
                "constraints": [],
            },
            bases=("ledger.wallet",),
        ),
    ]
