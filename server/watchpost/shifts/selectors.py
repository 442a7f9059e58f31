from watchpost.accounts.models import User
from watchpost.shifts.models import Shift


def find_open_shift(user: User) -> Shift | None:
    return Shift.objects.open().filter(user=user).first()
