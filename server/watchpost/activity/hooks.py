from collections.abc import Iterable
from datetime import datetime

from watchpost.accounts.models import User
from watchpost.activity.entries import ActivityEntry
from watchpost.core.hooks import Hook

# Each handler returns the user's own entries since the given time: its newest MAX_ENTRY_COUNT.
activity_providers: Hook[[User, datetime], Iterable[ActivityEntry]] = Hook()
