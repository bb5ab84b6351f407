import { createWordSet } from '../../sentences/wordLists';

const SUBJECT_LIST = `
  i we he she they i'm i've i'll i'd we're we've we'll we'd you're you've you'll you'd
  he's he'll he'd she's she'll she'd they're they've they'll they'd it's it'll that's
  that'll there's here's let's
`;
const AUXILIARY_LIST = `
  is are was were am has have had do does did can could will would should may might must
  isn't aren't wasn't weren't hasn't haven't don't doesn't didn't can't cannot couldn't
  won't wouldn't shouldn't
`;
const SUBORDINATOR_LIST =
  'if when once whenever although unless while because since as after before until';

/** Words that can only be, or start with, the subject of a clause. */
export const SUBJECTS = createWordSet(SUBJECT_LIST);
export const AUXILIARIES = createWordSet(AUXILIARY_LIST);
export const SUBORDINATORS = createWordSet(SUBORDINATOR_LIST);
export const QUESTION_WORDS = createWordSet('what why how where who which when');
export const DETERMINERS = createWordSet(
  'the a an my our your their his this these those every most some each another any'
);

/** Two words before a subject, these make its clause dependent: "how long it takes". */
export const FRONTED_OBJECT_WORDS = createWordSet('how what whatever whichever many');

/** Prepositions that open a phrase before the subject: "in some cases we". */
export const FRONTING_PREPOSITIONS = createWordSet('in for at with to on from by during');

/** Words that follow a comma between clauses. */
export const CLAUSE_WORDS = createWordSet(
  `${SUBJECT_LIST} you it this there and but so which because or then`
);

/** Words that need a continuation, so no sentence ends with them. */
export const NON_FINAL_WORDS = createWordSet(`
  ${SUBJECT_LIST} ${SUBORDINATOR_LIST} a an the my our your their its every and or but so
  of to for with from at by into than whether which who whose what where why how is are was
  were am be been being has have had will would could should might must very just gonna wanna using such called maybe basically also even between towards without within
`);

/** Words that often take a clause as their complement: "I think we", "the way you". */
export const CLAUSE_TAKING_WORDS = createWordSet(`
  think thought thinking know knew knows say said says saying mean means meant guess hope
  believe feel felt like sure realize realized realise realised see notice noticed find
  found remember imagine suppose assume wish decided ensure figured learned tell told that
  thing things something anything everything nothing way ways time reason moment stuff all
  glad sorry now then actually obviously hopefully sometimes usually today first second
  finally again otherwise instead however though whatever wherever case fact example course
  much lot kind sort about perhaps probably not happy hoping eventually especially often
  oftentimes whereas cause times ones typically generally ideally currently essentially
  clearly apparently originally recently luckily suddenly later plus only yet anyway
`);

/** Verbs and adverbs that show a preceding "you", "it" or "this" to be a subject. */
export const PREDICATE_WORDS = createWordSet(`
  ${AUXILIARY_LIST} just really also actually probably always never only still basically
  usually need needs want wants gets got makes made takes took gives gave means looks looked
  seems seemed feels felt turns turned works worked helps helped depends becomes became comes
  came goes went allows lets shows says starts started happens happened keeps sounds uses
`);

/** Verbs that follow the subject "you" or open an instruction. */
export const BASE_VERBS = createWordSet(`
  see get take put add start go make use try keep pick choose click open find look think
  remember notice imagine ask write give check
`);

/** Verbs whose object is followed by another verb: "let you see", "makes it work". */
export const CAUSATIVE_VERBS = createWordSet(`
  let lets letting help helps helping make makes making made show give gives do does did can
  in on thank
`);

/** Words that join or introduce spoken clauses, with the evidence that they open a sentence. */
export const CONNECTIVE_SCORES: ReadonlyMap<string, number> = new Map(
  Object.entries({
    okay: 10,
    ok: 10,
    alright: 10,
    anyway: 10,
    yeah: 8,
    so: 9,
    now: 7,
    but: 7,
    however: 8,
    well: 5,
    and: 5,
    then: 5,
    also: 5,
    next: 5,
    first: 5,
    finally: 7,
    secondly: 9,
    lastly: 9,
    instead: 5,
    otherwise: 5,
    sometimes: 6,
    today: 4,
    basically: 5,
    actually: 4,
    obviously: 6,
    honestly: 6,
    unfortunately: 8,
    hopefully: 6,
    maybe: 5,
  })
);

/** Phrases that open a sentence whatever follows them. */
export const OPENING_PHRASES = [
  'all right',
  'okay so',
  'ok so',
  'let me',
  'thank you',
  'thanks for',
  'welcome back',
  'hey everyone',
  'hey guys',
  'hi everyone',
  'by the way',
  'in other words',
  'on the other hand',
  'in this video',
  'first of all',
  'the first thing',
  'the second thing',
  'the third thing',
  'the next thing',
  'the last thing',
  'the other thing',
  'the key here',
  'the next step',
  'the best way',
  'the best part',
  'the most important',
  'the big thing',
  'first off',
  'first you',
  'after that',
  'at the end of the day',
  'another thing',
  'the thing is',
  'the problem is',
  'the point is',
  'the reason is',
  'the truth is',
  'the idea is',
  'the key is',
  'the question is',
  'the good news',
  'the bad news',
  'the bottom line',
  'one of the things',
  'keep in mind',
  "don't forget",
  "don't worry",
  'tip number',
  'step number',
  'number one',
  'number two',
  'number three',
  'number four',
  'number five',
];
