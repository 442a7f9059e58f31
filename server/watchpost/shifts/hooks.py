from watchpost.core.hooks import Hook
from watchpost.shifts.models import Shift

shift_started: Hook[[Shift], None] = Hook()
