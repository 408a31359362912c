#!/bin/sh
# A build phase: a release talks to its server over HTTPS and in no other way.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

if [ -z "$SAIDSO_SERVER_HOST" ] ||
  ! grep -Eqs "^SAIDSO_SERVER_URL=[\"']?https://$SAIDSO_SERVER_HOST" "$SRCROOT/../.env"; then
  echo "error: A release needs SAIDSO_SERVER_URL=https://... in .env, then pod install. See docs/phones.md." >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
