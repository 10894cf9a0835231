// Environment variables that Metro and Vite write into the bundle. src/buildSettings.ts reads them.
module.exports = ['CARAVAN_SERVER_URL', 'CARAVAN_MAPS_KEY', 'CARAVAN_SENTRY_DSN'];
