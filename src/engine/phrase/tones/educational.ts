import type { TonePhrases } from '../types';

export const EDUCATIONAL_PHRASES: TonePhrases = {
  sentenceWordCount: 20,
  hookLeadIns: [
    'Let’s start here:',
    'Here’s something to think through:',
    'Today’s starting point:',
    'Let’s unpack this:',
  ],
  spokenLeadIns: [],
  hookFollowUps: [
    'Let’s break it down.',
    'Here’s a short walk-through.',
    'Here’s how it fits together.',
    'Let’s work through it.',
  ],
  topicHooks: [
    'Let’s break down {topic}.',
    'A quick lesson on {topic}.',
    'Let’s understand {topic}.',
    'Explained: {topic}.',
  ],
  plainHooks: [
    'Let’s work through one idea together.',
    'Here’s a one-minute lesson.',
    'Let’s break this one down.',
    'Let’s think this through.',
  ],
  contextLeadIns: [
    'Let’s begin with the background:',
    'To understand it, start here:',
    'First, the groundwork:',
    'Here’s what to know first:',
  ],
  bridges: [
    'Let’s take it one idea at a time.',
    'Let’s break it down.',
    'Now let’s work through it.',
    'Let’s look at each part in turn.',
  ],
  transitions: ['The next idea:', 'Now for the next part:', 'Here’s another piece:'],
  elaborations: ['To unpack that:', 'Let’s look closer:', 'To explain:'],
  alwaysElaborates: true,
  takeawayLeadIns: [
    'The lesson:',
    'What to remember:',
    'The idea to take with you:',
    'For your notes:',
    'The key lesson:',
  ],
  closingLeadIns: [
    'One last thing to notice:',
    'To finish:',
    'A final idea to think over:',
    'Let’s end here:',
    'The last piece:',
  ],
  listTakeaways: [
    'Try one of these first, then add the next.',
    'Pick one idea, try it, and notice what changes.',
    'Review the list, and choose one to work on.',
    'Learn these one at a time, by trying each.',
    'Choose one, and note what you learn from it.',
  ],
  stepTakeaways: [
    'Work through the steps once, then try it unaided.',
    'Read the steps through once before you start.',
    'Try each step before you move to the next.',
    'Go through the steps slowly the first time.',
    'Review the steps, then try them yourself.',
  ],
  callOpeners: ['Learned something?', 'Want to remember?', 'Following so far?'],
  callsToAction: [
    'Save this so you can review it later.',
    'Try explaining it in your own words.',
    'Ask your questions in the comments.',
    'Write down the one idea you want to keep.',
    'Share this with someone who’s learning too.',
  ],
  headings: {
    opening: [
      'Getting our bearings',
      'The groundwork',
      'What to know first',
      'The starting point',
    ],
    list: 'What to learn',
    points: ['Breaking it down', 'Going deeper', 'The next piece', 'One more idea'],
  },
  fallbacks: {
    body: 'Take a moment to think that through.',

    takeaway: 'That’s the idea to remember.',
  },
};
