import type { TonePhrases } from '../types';

export const AUTHORITATIVE_PHRASES: TonePhrases = {
  sentenceWordCount: 16,
  hookLeadIns: [
    'Let’s be clear:',
    'Plainly put:',
    'This deserves attention:',
    'Take note:',
  ],
  spokenLeadIns: [],
  hookFollowUps: [
    'Here is what matters.',
    'These are the essentials.',
    'This is what you need to know.',
    'Here is what counts.',
  ],
  topicHooks: [
    'What to know about {topic}.',
    'The essentials of {topic}.',
    'Let’s be clear about {topic}.',
    'Understand {topic}.',
  ],
  plainHooks: [
    'This deserves your full attention.',
    'Here is what you need to know.',
    'Pay close attention to this.',
    'Let’s be clear about this.',
  ],
  contextLeadIns: [
    'Understand this first:',
    'Be clear on this:',
    'It begins with this:',
    'Note this first:',
  ],
  bridges: [
    'Here is what matters.',
    'These are the essentials.',
    'This is what you need to know.',
    'Here is what counts.',
  ],
  transitions: ['Note this too:', 'Do not overlook this:', 'Just as important:'],
  elaborations: ['To be precise:', 'Look closer:', 'The specifics:'],
  alwaysElaborates: false,
  takeawayLeadIns: [
    'The bottom line:',
    'Remember this:',
    'Above all:',
    'The essential point:',
    'Be clear on this:',
  ],
  closingLeadIns: [
    'The final word:',
    'Note this last point:',
    'The closing point:',
    'One point remains:',
    'Last of all:',
  ],
  listTakeaways: [
    'Choose one of these and commit to it.',
    'Decide which of these comes first, then act.',
    'Put one of these into practice now.',
    'Adopt one of these and hold to it.',
    'Start with the one you have been avoiding.',
  ],
  stepTakeaways: [
    'Those are the steps. Follow them in order.',
    'Follow the steps, and skip none.',
    'That is the method. Use it.',
    'Take the steps in order.',
    'You have the steps. Begin with the first.',
  ],
  callOpeners: ['Now act.', 'One more thing.', 'Your turn.'],
  callsToAction: [
    'Keep this, and share it with your team.',
    'Save this, and return to it when it counts.',
    'Put this in front of someone who needs it.',
    'Make your case in the comments.',
    'Put this to use today.',
  ],
  headings: {
    opening: ['Where things stand', 'The situation', 'The premise', 'What is at issue'],
    list: 'The essentials',
    points: [
      'What matters',
      'The specifics',
      'What not to overlook',
      'The remaining point',
    ],
  },
  fallbacks: {
    body: 'Give that the attention it deserves.',

    takeaway: 'That is the point. Remember it.',
  },
};
