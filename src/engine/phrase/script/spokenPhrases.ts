import type { Tone } from '../../types';

interface SpokenPhrases {
  /** The setup of a source that has no sentence for it. */
  bridge: string;
  /** The payoff of a procedure with more steps than the script holds. */
  partialSteps: string;
}

/** The phrases that only a script uses. */
export const SPOKEN_PHRASES: Record<Tone, SpokenPhrases> = {
  professional: {
    bridge: 'Here is the short version.',
    partialSteps: 'That is the outline of the full method.',
  },
  casual: {
    bridge: 'Here’s the quick rundown.',
    partialSteps: 'That’s the short version, so check the full steps first.',
  },
  educational: {
    bridge: 'Let’s take it one idea at a time.',
    partialSteps: 'That is the overview. Now work through the full steps.',
  },
  authoritative: {
    bridge: 'This is what you need to know.',
    partialSteps: 'That is the outline. Follow the full steps in order.',
  },
  inspirational: {
    bridge: 'Let’s see where this can take you.',
    partialSteps: 'That’s a first look. The full steps are yours to try.',
  },
  direct: {
    bridge: 'Here’s what matters.',
    partialSteps: 'That’s the outline. Get the full steps.',
  },
};
