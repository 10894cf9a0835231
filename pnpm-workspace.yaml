packages:
  - apps/*
  - packages/*
  - e2e
  - bench

# Their binaries arrive as registry packages, so their install scripts have nothing to do.
ignoredBuiltDependencies:
  - '@nestjs/core'
  - '@scarf/scarf'
  - '@sentry/cli'
  - '@swc/core'
  - esbuild
  - sharp
patchedDependencies:
  '@shopify/flash-list@2.3.3': patches/@shopify__flash-list@2.3.3.patch
  react-native-compass-heading@2.0.2: patches/react-native-compass-heading@2.0.2.patch
  react-native-image-picker@8.3.0: patches/react-native-image-picker@8.3.0.patch
  react-native-sensors@7.3.6: patches/react-native-sensors@7.3.6.patch

savePrefix: ''
