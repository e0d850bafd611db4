packages:
  - apps/*
  - packages/*
ignoredBuiltDependencies:
  - '@bugsnag/cli'
  - esbuild
  - sharp
  - unrs-resolver
