packages:
  - apps/*
  - packages/*

allowBuilds:
  better-sqlite3: true
  esbuild: true
  sharp: false
  unrs-resolver: false

overrides:
  '@react-native/metro-config': 0.86.3

# Keeps a list's recycled rows in the order in which they are drawn, for the Tab key and screen readers in a browser.
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
