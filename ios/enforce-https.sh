#!/bin/sh
# Xcode build phase: a release build may use HTTPS only.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eq "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must start with https:// in a release build." >&2
  exit 1
fi

# Debug builds need this exception to reach Metro and a local server.
/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
