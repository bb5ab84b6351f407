import type { TonePhrases } from '../types';

export const PROFESSIONAL_PHRASES: TonePhrases = {
  sentenceWordCount: 18,
  hookLeadIns: [
    'Consider this:',
    'A point worth considering:',
    'Worth a moment’s thought:',
    'One observation to begin:',
  ],
  spokenLeadIns: ['Today:'],
  hookFollowUps: [
    'The key points, in brief.',
    'A short overview.',
    'The main points, summarised.',
    'A brief look at what matters.',
  ],
  topicHooks: [
    'A closer look at {topic}.',
    'A short briefing on {topic}.',
    'Some perspective on {topic}.',
    'On {topic}.',
  ],
  plainHooks: [
    'This is worth a moment’s thought.',
    'A short briefing for your day.',
    'One subject, in under a minute.',
    'A brief note, worth your time.',
  ],
  contextLeadIns: [
    'For context:',
    'By way of background:',
    'The starting point:',
    'To set the context:',
  ],
  bridges: [
    'Here are the main points.',
    'The key points follow.',
    'Here is a closer look.',
    'The details follow.',
  ],
  transitions: ['In addition:', 'A further point:', 'Also worth noting:'],
  elaborations: ['In more detail:', 'To expand on that:', 'More specifically:'],
  alwaysElaborates: false,
  takeawayLeadIns: [
    'The takeaway:',
    'The key point:',
    'Worth keeping in mind:',
    'The point to take away:',
    'One to remember:',
  ],
  closingLeadIns: [
    'In closing:',
    'A final point:',
    'To close:',
    'One closing note:',
    'A last observation:',
  ],
  listTakeaways: [
    'Choose one of these to apply this week.',
    'Start with the one that fits your situation best.',
    'Consider which of these you could adopt first.',
    'Select one of these and review the result.',
    'Begin with whichever of these is most relevant.',
  ],
  stepTakeaways: [
    'Follow the steps in order, and adapt them as needed.',
    'Work through the steps in order.',
    'Keep these steps at hand when you begin.',
    'Begin with the first step and proceed from there.',
    'Use these steps as your checklist.',
  ],
  callOpeners: ['Was this useful?', 'One request.', 'Worth keeping?'],
  callsToAction: [
    'Share this with a colleague who could use it.',
    'Add your own perspective in the comments.',
    'Save this for future reference.',
    'Pass this on to your team.',
    'Keep this for your next discussion.',
  ],
  headings: {
    opening: ['Overview', 'Where things start', 'Introduction', 'In this issue'],
    list: 'Point by point',
    points: [
      'A closer look',
      'In more detail',
      'Further considerations',
      'One more point',
    ],
  },
  fallbacks: {
    body: 'It is a simple point, and worth considering.',

    takeaway: 'That is the point to keep in mind.',
  },
};
