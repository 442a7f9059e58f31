from uuid import UUID

from watchpost.accounts.models import SignInMethod, User
from watchpost.core.hooks import Hook

signed_in: Hook[[User, SignInMethod], None] = Hook()

password_changed: Hook[[User], None] = Hook()

# Runs after the sessions with these ids have been deleted.
sessions_revoked: Hook[[User, list[UUID]], None] = Hook()

# Runs before the user moves to the site with this id. A handler refuses by raising.
current_site_changing: Hook[[User, UUID], None] = Hook()

# Runs after the user's profile, role, current site, shift or password flag has been saved.
account_changed: Hook[[User], None] = Hook()
