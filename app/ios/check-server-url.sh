#!/bin/sh
# An Xcode build phase. It stops the build, which is kinder than an app that stops at launch.
cd "$(dirname "$0")/.." || exit 1
if [ "$CONFIGURATION" = Debug ]; then scheme='https?'; else scheme='https'; fi
setting="^(export +)?SERVER_URL *= *[\"']?"
if grep -Es "${setting}[^[:space:]\"']" "${ENVFILE:-.env}" | grep -Eqv "$setting$scheme://[^[:space:]\"']"; then
  echo "error: SERVER_URL in app/.env must be empty or the server's address, with https:// for a release build. See app/.env.example."
  exit 1
fi
