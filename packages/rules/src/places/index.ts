// The towns and lakes of the bundled map. It is large, so the app imports it only when it searches.
export { findPlaces, type NamedPlace } from './find-places';
export { mainTownIn, nearestTown, type Town } from './towns';
