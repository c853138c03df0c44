packages:
  - apps/*
  - packages/*

# Metro and React Native's autolinking expect a flat node_modules.
nodeLinker: hoisted
# Lets `start` and `test` work in a fresh clone with no install step before them.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
