#!/bin/sh
# Xcode build phase: puts a release build's Bugsnag key in the app bundle, where AppDelegate reads it.
set -e

if [ "$CONFIGURATION" = "Release" ]; then
  cd "$SRCROOT/.."
  "$NODE_BINARY" -p "require('./scripts/releaseSettings').readReleaseSetting('BUGSNAG_API_KEY')" \
    > "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/BugsnagApiKey.txt"
fi
