import { phraseHeadline } from '../phrase/phraseHeadline';
import { createGeneratedSpan, createSourceSpan } from '../phrase/spans';
import type { Voice } from '../phrase/voice';
import type { Plan } from '../plan/types';
import { NO_LIMIT } from '../text/textLimit';
import type { Section } from '../types';
import { createBody, MAX_SECTION_COUNT } from './newsletterBody';
import {
  createSection,
  limitWords,
  measureWords,
  renderLabelledSection,
  type FormatDefinition,
} from './section';

const SUBJECT_LABEL = 'Subject';
const SIGN_OFF_LABEL = 'Sign-off';
const SUBJECT_LIMIT = { wordCount: 14, characterCount: 60 };
const SETUP_LIMIT = limitWords(130);

/** A heading that reads "Subject" or "Sign-off" is still content. */
function hasRole(section: Section, label: string): boolean {
  return section.label === label && section.labelOrigin === undefined;
}

function createSections(plan: Plan, voice: Voice): Section[] {
  const body = createBody(plan, voice);
  const name = voice.request.signOff.trim();
  const signOff = name
    ? [createGeneratedSpan('Thanks for reading,\n'), createSourceSpan(name)]
    : [createGeneratedSpan('Thanks for reading')];
  return [
    createSection(SUBJECT_LABEL, phraseHeadline(voice, plan, SUBJECT_LIMIT)),
    ...body,
    createSection(SIGN_OFF_LABEL, signOff),
  ];
}

export const NEWSLETTER: FormatDefinition = {
  getBudget: () => ({
    wordCount: 560,
    recordingWordCount: 185,
    hookKind: 'headline',
    hookLimit: SUBJECT_LIMIT,
    requiredHookLimit: SETUP_LIMIT,
    setupLimit: SETUP_LIMIT,
    pointLimit: limitWords(240),
    bodyLimit: NO_LIMIT,
    takeawayLimit: limitWords(70),
    setupWordCount: 70,
    pointWordCount: 135,
    takeawayWordCount: 40,
    hasHeadedSections: true,
    shortLeadBonus: 0.25,
    minPointCount: 1,
    maxPointCount: MAX_SECTION_COUNT - 1,
    maxListedCount: 12,
    splitsSentences: false,
  }),
  createSections,
  renderSection: (section) => {
    if (hasRole(section, SUBJECT_LABEL)) return `${SUBJECT_LABEL}: ${section.text}`;
    return hasRole(section, SIGN_OFF_LABEL)
      ? section.text
      : renderLabelledSection(section);
  },
  measureSection: (section) =>
    hasRole(section, SUBJECT_LABEL)
      ? {
          count: section.text.length,
          limit: SUBJECT_LIMIT.characterCount,
          unit: 'characters',
        }
      : measureWords(section.text),
};
