/** The columns of the weight tables. */
export const RATING_NAMES = [
  'flaw',
  'importance',
  'context',
  'distantContext',
  'sequel',
  'hook',
  'opening',
  'closing',
  'lead',
] as const;

/** Each rating is the probability, from 0 to 1, that an editor would say this of the unit. */
export interface Ratings {
  /** It must not appear: housekeeping, a reference to a missing image, or garbled speech. */
  flaw: number;
  /** It belongs in a short version of the source. */
  importance: number;
  /** It is unclear to a reader who has seen only the title. */
  context: number;
  /** It is unclear even after the unit before it. */
  distantContext: number;
  /** It sets up the next unit, so a passage cannot end with it. */
  sequel: number;
  /** It works as the first line, with no title above it. */
  hook: number;
  /** It is the best sentence to follow the title. */
  opening: number;
  /** It works as the takeaway. */
  closing: number;
  /** It leads one of the author's main points. */
  lead: number;
}

/** By signal: its weight for each of `RATING_NAMES`, in hundredths of the log-odds. */
export type WeightTable = Record<string, number[]>;
