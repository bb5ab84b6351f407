import { parseLexicon, type Lexicon, type LexiconText } from './lexicon';
import { parseWeightTables, type WeightTable } from './weightTable';

type MarkTableName =
  | 'classesAcross'
  | 'classesFarBefore'
  | 'classesBefore'
  | 'classesAfter'
  | 'classesFarAfter'
  | 'secondWordBefore'
  | 'wordBefore'
  | 'wordAfter'
  | 'secondWordAfter'
  | 'wordsBefore'
  | 'wordsAcross'
  | 'wordsAfter'
  | 'lastRole'
  | 'nextRole'
  | 'subordinator';
type QuestionTableName =
  'wordAfter' | 'wordsAfter' | 'wordsFarAfter' | 'classesAfter' | 'classesFarAfter';

/** The fitted model as text. `training/README.md` describes each field's format. */
export interface ModelText extends LexiconText {
  markWeights: Record<MarkTableName, string>;
  questionWeights: Record<QuestionTableName, string>;
}

export interface Model {
  lexicon: Lexicon;
  markTables: Record<MarkTableName, WeightTable>;
  questionTables: Record<QuestionTableName, WeightTable>;
}

export function parseModel(text: ModelText): Model {
  const lexicon = parseLexicon(text);
  return {
    lexicon,
    markTables: parseWeightTables(text.markWeights, 2, lexicon),
    questionTables: parseWeightTables(text.questionWeights, 1, lexicon),
  };
}
