from base64 import b64decode
from io import StringIO

from django.core.management import call_command

from watchpost.administration.tests.pdf_reading import decode_qr_values


def run_command(arguments: list[str]) -> str:
    """Run a management command, and return what it printed."""
    output = StringIO()
    call_command(*arguments, stdout=output)
    return output.getvalue()


def decode_sheet(data_uri: str) -> list[str]:
    return decode_qr_values(b64decode(data_uri.partition(",")[2]))
