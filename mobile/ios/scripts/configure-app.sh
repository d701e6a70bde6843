#!/bin/sh
# An Xcode build phase: applies to the built app what differs from one build to another.
set -e

# Crash reports are optional, so the project cannot list Firebase's file as a resource.
FIREBASE_FILE=GoogleService-Info.plist
RESOURCES="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
rm -f "$RESOURCES/$FIREBASE_FILE"
if [ -f "$SRCROOT/WaterOps/$FIREBASE_FILE" ]; then
  cp "$SRCROOT/WaterOps/$FIREBASE_FILE" "$RESOURCES/"
fi

# Only debug builds may use plain HTTP, to reach Metro and a server on the same network.
if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  # This sets NODE_BINARY, as it does for React Native's own build phase.
  . "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
  "$NODE_BINARY" "$SRCROOT/../../scripts/phone/releaseAddress.js"
fi
