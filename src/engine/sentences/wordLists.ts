import { parseWords } from '../text/wordList';

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(parseWords(words));
}

/** Abbreviations that always introduce the next word: "Dr. Lee", "e.g. Manitoba". */
export const PREFIX_ABBREVIATIONS = createWordSet(`
  mr mrs ms mx dr prof rev fr hon gov sen rep gen col lt sgt capt cmdr pres supt messrs
  mt mme mlle sra srta dra e.g i.e eg ie cf vs v viz et approx incl excl esp z.b bzw p.ej
`);

/** Ordinary words that are abbreviations only before a number: "No. 5", "fig. 2". */
export const NUMBER_ABBREVIATIONS = createWordSet(`
  no nos n° nr p pp pg fig figs vol ch chap sec art para ep ext tel ca c op ref est min
  max mar sat sun wed rs
`);

/** Abbreviations that can also end a sentence: "Briggs & Co. at noon", "pens, etc. We". */
export const AMBIGUOUS_ABBREVIATIONS = createWordSet(`
  etc al co corp inc ltd llc bros jr sr st ave blvd rd dept univ assn govt misc ph.d phd
  jan feb apr jun jul aug sep sept oct nov dec mon tue tues thu thur thurs fri
  oz lb lbs tsp tbsp ft sq hr hrs mins yr yrs avg ed eds
`);

/** Words that are capitalised only at the start of a sentence, and the pronoun "I". */
export const SENTENCE_STARTERS = createWordSet(`
  A After All Also Although An And Are As At Because Before But By Can Could Did Do Does
  Don Each Even Every Finally First For From Have He Her Here His How However I If In
  Instead Is It Its Just Let Make Many Maybe Most My Next No Not Nothing Now On Once One
  Or Our Please She Should Since So Some Sometimes Still Thank Thanks That The Their Then
  There These They This Those To Today Try Use Was We Were What When Where Whether Which
  While Who Why With Would Yes Yet You Your
`);
