import type { Tone } from '../../types';

interface SpokenPhrases {
  /** The setup of a source that has no sentence for it. */
  bridge: string;
  /** A payoff that recalls a title such as "How to grow basil", for a source with no other. */
  titleRecap: string;
  /** The same with the source's topic. */
  topicRecap: string;
  /** The payoff of a procedure with more steps than the script holds. */
  partialSteps: string;
}

/** The phrases that only a script uses. `{subject}` is replaced by the title or the topic. */
export const SPOKEN_PHRASES: Record<Tone, SpokenPhrases> = {
  professional: {
    bridge: 'Here is the short version.',
    titleRecap: 'That, in brief, is {subject}.',
    topicRecap: 'That is {subject}, in brief.',
    partialSteps: 'That is the outline of the full method.',
  },
  casual: {
    bridge: 'Here’s the quick rundown.',
    titleRecap: 'And that’s {subject}.',
    topicRecap: 'And that’s {subject} in a nutshell.',
    partialSteps: 'That’s the short version, so check the full steps first.',
  },
  educational: {
    bridge: 'Let’s take it one idea at a time.',
    titleRecap: 'So now you know {subject}.',
    topicRecap: 'So that’s a quick tour of {subject}.',
    partialSteps: 'That is the overview. Now work through the full steps.',
  },
  authoritative: {
    bridge: 'This is what you need to know.',
    titleRecap: 'That is {subject}.',
    topicRecap: 'Those are the essentials of {subject}.',
    partialSteps: 'That is the outline. Follow the full steps in order.',
  },
  inspirational: {
    bridge: 'Let’s see where this can take you.',
    titleRecap: 'And that is {subject}.',
    topicRecap: 'Here’s to a fresh look at {subject}.',
    partialSteps: 'That’s a first look. The full steps are yours to try.',
  },
  direct: {
    bridge: 'Here’s what matters.',
    titleRecap: 'That’s {subject}.',
    topicRecap: 'That’s {subject}.',
    partialSteps: 'That’s the outline. Get the full steps.',
  },
};
