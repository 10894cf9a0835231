packages:
  - apps/*
  - packages/*
  - e2e
  - bench

savePrefix: ''

# Their binaries arrive as registry packages, so their install scripts have nothing to do.
ignoredBuiltDependencies:
  - '@nestjs/core'
  - '@scarf/scarf'
  - '@sentry/cli'
  - '@swc/core'
  - esbuild
  - sharp
