from watchpost.accounts.models import User
from watchpost.shifts.models import Shift


def find_open_shift(user: User) -> Shift | None:
    return user.shifts.filter(ended_at=None).first()
