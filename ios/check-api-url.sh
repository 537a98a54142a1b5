#!/bin/sh
# Xcode build phase. react-native-config writes the values that it compiled to this header.
config_header="$BUILD_DIR/GeneratedInfoPlistDotEnv.h"

if [ "$CONFIGURATION" != Debug ] && ! grep -q '^#define API_URL  *https://' "$config_header"; then
  echo "error: API_URL must start with https:// in a $CONFIGURATION build" >&2
  exit 1
fi
