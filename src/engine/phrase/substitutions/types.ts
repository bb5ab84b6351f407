/** Replacements that are right wherever the group's guards match. */
export interface SubstitutionGroup {
  /** Must match the text before the phrase. */
  previous?: RegExp;
  /** Must match the text after the phrase. */
  next?: RegExp;
  /** Lowercase phrases and their replacements. ’ in a phrase matches either apostrophe. */
  replacements: Record<string, string>;
}
