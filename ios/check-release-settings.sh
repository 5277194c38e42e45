#!/bin/sh
# Run by Xcode before it compiles the app.
cd "$(dirname "$0")/.." || exit 1

if [ "$CONFIGURATION" = Release ] && ! grep -Eqs "^API_URL=[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: A release build needs an HTTPS address as API_URL in .env." >&2
  exit 1
fi
