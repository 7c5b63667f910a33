#!/bin/sh
# An Xcode build phase: checks the server address of a release build, and allows only https.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
if ! grep -Eq "^API_URL=[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: A release build needs an https API_URL. See .env.example." >&2
  exit 1
fi

# The entitlements name this host, and the app builds its https links from API_URL.
if ! grep -Eq "^API_URL=[\"']?https://${APP_LINK_HOST:-}/" "${ENVFILE:-.env}"; then
  echo "error: APP_LINK_HOST must be the host of API_URL." >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
