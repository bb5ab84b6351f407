import type { Block } from '../../parse/types';
import { capitalize } from '../../text/sentenceCase';

const FIRST_NAME_PATTERN = /^(?!Speaker|Host|Guest|Audience)[A-Z][a-z]+/;
/** Before the comma of a vocative. After a noun, the name may be an apposition: "my host, Ana". */
const PRECEDING_WORD =
  'you|me|it|that|this|there|here|think|know|mean|too|though|[Bb]ut|[Aa]nd|[Ss]o|[Nn]ow|[Ww]ell';
/** After the comma of a vocative. Before "who", "and" or a name, the name belongs to the sentence. */
const FOLLOWING_WORD =
  "(?:I|we|you|your|it|that|this|there|one|what|how|why|when|if|do|did|can|let|tell)(?:['’]\\w+)?";

/** The first names of the labelled speakers. */
export function listSpeakerNames(blocks: Block[]): string[] {
  const speakers = new Set(blocks.map(({ speaker }) => speaker ?? ''));
  return [...speakers].flatMap((speaker) => FIRST_NAME_PATTERN.exec(speaker)?.[0] ?? []);
}

/** Deletes a speaker's name where the sentence only addresses them with it: "Ana, one thing matters". */
export function removeVocatives(sentence: string, speakerNames: string[]): string {
  if (/["“]/.test(sentence)) return sentence;
  return speakerNames
    .filter((name) => sentence.includes(name))
    .reduce(removeVocative, sentence);
}

function removeVocative(sentence: string, name: string): string {
  return capitalize(
    sentence
      .replace(
        new RegExp(`^((?:But|And|So|Now),? )?${name}, (?=${FOLLOWING_WORD} )`),
        '$1'
      )
      .replace(
        new RegExp(`\\b(${PRECEDING_WORD}), ${name}(?=[.?!]$|, ${FOLLOWING_WORD} )`),
        '$1'
      )
  );
}
