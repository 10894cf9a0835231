export * from './assess';
export { isAboard, massOf, sumMass, tailAllowanceKg } from './cargo';
export type { Cargo, LoadCaravan, LoadTotals, Move, ZonePosition } from './cargo';
export * from './balance/balance';
export * from './rearrange';
export * from './recommend';
export * from './suggest-moves';
export * from './compare';
export * from './estimates';
