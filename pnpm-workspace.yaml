packages:
  - apps/*
  - packages/*

# Metro and React Native's autolinking expect a flat node_modules.
nodeLinker: hoisted
# Lets `start` and `test` work in a fresh clone with no install step before them.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
# For the root's tools and tests. They are not in its package.json, where npm would refuse `workspace:`.
packageExtensions:
  multisport:
    dependencies:
      '@multisport/api': workspace:*
      '@multisport/shared': workspace:*
