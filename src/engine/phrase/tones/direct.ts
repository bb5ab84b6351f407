import type { TonePhrases } from '../types';

export const DIRECT_PHRASES: TonePhrases = {
  sentenceWordCount: 10,
  hookLeadIns: [],
  spokenLeadIns: [],
  hookFollowUps: [],
  topicHooks: ['Straight to it: {topic}.', 'Focus on {topic}.', 'Today: {topic}.'],
  plainHooks: ['Stop. Hear this.', 'Take one minute.', 'Start here.', 'Listen up.'],
  contextLeadIns: [],
  bridges: ['Read on.', 'Get to it.', 'Keep reading.', 'Here it is.'],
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
  listTakeaways: [
    'Pick one. Start today.',
    'Choose one. Do it.',
    'Start with one.',
    'Try one this week.',
    'Pick the easiest. Begin.',
  ],
  stepTakeaways: [
    'Follow the steps. Start now.',
    'Start with step one.',
    'Those are the steps. Go.',
    'Do them in order.',
    'Now do it.',
  ],
  callOpeners: ['Your turn.', 'Now act.', 'Don’t wait.'],
  callsToAction: [
    'Save this. Then use it.',
    'Share this with one person today.',
    'Pick one thing. Act on it.',
    'Send this to someone who needs it.',
    'Agree or disagree? Say so below.',
  ],
  headings: {
    opening: ['Start here', 'The setup', 'The situation', 'First'],
    list: 'The list',
    points: ['The details', 'Keep going', 'Know this too', 'One more'],
  },
  fallbacks: {
    body: 'That’s the point.',

    takeaway: 'That’s what matters. Remember it.',
  },
};
