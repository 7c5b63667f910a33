#!/bin/sh
# An Xcode build phase: a release build talks to its server over https only.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
if ! grep -Eq "^API_URL=[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: A release build needs an https API_URL. See .env.example." >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
