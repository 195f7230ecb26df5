#!/bin/bash
# Xcode's bundling phase. scripts/bundle.ts and Gradle run the same command.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
cd "$PROJECT_ROOT"

# The order in which react-native-config chooses its file.
SETTINGS_FILE="$(cat /tmp/envfile 2>/dev/null || echo "${ENVFILE:-.env}")"
"$NODE_BINARY" --import tsx scripts/checkAppSettings.ts "$CONFIGURATION" "$SETTINGS_FILE"

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1
fi
export CLI_PATH="$PWD/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed
export ENTRY_FILE="$PWD/index.js"
# With a source map, Hermes leaves its debug tables out of the bytecode.
mkdir -p "$DERIVED_FILE_DIR"
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
