export * from './adopt-fittings';
export * from './drafts';
export * from './fittings';
export * from './geometry';
export * from './layouts';
export * from './new-weighing';
export * from './outfit';
export * from './places';
export * from './regions';
export * from './templates';
export * from './towing';
export {
  seenAfter,
  unseenChanges,
  weighedFields,
  withAnswer,
  withFittingWeighed,
} from './weighed-fittings';
export { newestFirst, type WeighingFacts } from './weighings';
export * from './zones';
