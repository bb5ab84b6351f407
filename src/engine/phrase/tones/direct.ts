import type { TonePhrases } from '../types';

export const DIRECT_PHRASES: TonePhrases = {
  sentenceWordCount: 10,
  hookLeadIns: [],
  spokenLeadIns: [],
  hookFollowUps: [],
  topicHooks: ['Straight to it: {topic}.', 'Focus on {topic}.', 'Today: {topic}.'],
  plainHooks: ['Stop. Hear this.', 'Take one minute.', 'Start here.'],
  contextLeadIns: [],
  bridges: ['Read on.', 'Start here.', 'Keep reading.', 'Here it is.'],
  transitions: ['Next:', 'Also:', 'One more:'],
  elaborations: ['Specifics:', 'Details:', 'Look closer:'],
  alwaysElaborates: false,
  takeawayLeadIns: [
    'Bottom line:',
    'Remember:',
    'Keep this:',
    'The point:',
    'Don’t forget:',
  ],
  closingLeadIns: ['Last point:', 'Last thing:', 'To close:', 'Finally:', 'End note:'],
  callsToAction: [
    'Save this. Use it.',
    'Share this with one person today.',
    'Pick one thing. Act on it.',
    'Send this to someone who needs it.',
    'Agree or disagree? Say so below.',
  ],
  headings: {
    opening: 'Start here',
    list: 'The list',
    points: ['The details', 'Keep going', 'Know this too', 'One more'],
    closing: 'Bottom line',
  },
  fallbacks: { body: 'That’s the point.', takeaway: 'Remember it.' },
};
