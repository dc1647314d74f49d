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
