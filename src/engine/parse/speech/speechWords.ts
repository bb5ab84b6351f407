import { createWordSet } from '../../sentences/wordLists';

const SUBJECT_LIST = `
  i we he she they i'm i've i'll i'd we're we've we'll we'd you're you've you'll you'd
  he's he'll he'd she's she'll she'd they're they've they'll they'd it's it'll that's
  that'll there's here's let's
`;

/** Words that are, or start with, the subject of a clause. */
export const SUBJECTS = createWordSet(`${SUBJECT_LIST} you`);
export const AUXILIARIES = createWordSet(`
  is are was were am has have had do does did can could will would should may might must
  isn't aren't wasn't weren't hasn't haven't don't doesn't didn't can't cannot couldn't
  won't wouldn't shouldn't
`);
/** Words that open a dependent clause. */
export const SUBORDINATORS = createWordSet(
  'if when once although unless while because since whether what why how where who which'
);
export const CONJUNCTIONS = createWordSet('and but so that as');

/** Words that follow a comma between clauses. */
export const CLAUSE_WORDS = createWordSet(
  `${SUBJECT_LIST} you it this there and but so which because or then`
);

/** Words that need a continuation, so no sentence ends with them. */
export const NON_FINAL_WORDS = createWordSet(`
  ${SUBJECT_LIST} if when once whenever although unless while because since as after before
  until a an the my our your their its every and or but so of to for with from at by into
  than whether which who whose what where why how is are was were am be been being has have
  had will would could should might must very just gonna wanna using such called maybe
  basically also even between towards without within
`);
