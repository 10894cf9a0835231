export type PhotoOrigin = 'camera' | 'library';

export type PickProblem = 'denied' | 'noCamera' | 'unreadable' | 'tooLarge';

export interface PickedPhoto {
  /** A temporary file, already scaled down. */
  uri: string;
  bytes: number;
}

/** One bad file does not cost the others. Cancelling gives no photos and no problem. */
export interface PickResult {
  photos: PickedPhoto[];
  problem?: PickProblem;
}
