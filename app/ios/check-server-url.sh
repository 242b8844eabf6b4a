#!/bin/sh
# An Xcode build phase. It stops the build, which is kinder than an app that stops at launch.
cd "$(dirname "$0")/.." || exit 1
if [ "$CONFIGURATION" = Debug ]; then scheme='https?'; else scheme='https'; fi
if ! grep -Eqs "^(export +)?SERVER_URL *= *[\"']?$scheme://[^[:space:]\"']" "${ENVFILE:-.env}"; then
  echo "error: Set SERVER_URL in app/.env to the server's address, with https:// for a release build. See app/.env.example."
  exit 1
fi
