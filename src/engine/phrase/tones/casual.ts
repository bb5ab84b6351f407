import type { TonePhrases } from '../types';

export const CASUAL_PHRASES: TonePhrases = {
  sentenceWordCount: 14,
  hookLeadIns: ['Real talk:', 'Okay, so:', 'Here’s the thing:', 'Hear me out:'],
  spokenLeadIns: [],
  hookFollowUps: [
    'Let’s get into it.',
    'Here’s the short version.',
    'Okay, here goes.',
    'Got a minute?',
  ],
  topicHooks: [
    'Let’s talk about {topic}.',
    'Quick chat about {topic}.',
    'Can we talk about {topic}?',
    'So, {topic}.',
  ],
  plainHooks: [
    'Got a minute? Hear me out.',
    'Okay, here’s a quick one.',
    'Stick with me on this one.',
    'Quick one for you.',
  ],
  contextLeadIns: [
    'To set the scene:',
    'Quick bit of context:',
    'Quick backstory:',
    'So, some background:',
  ],
  bridges: [
    'Let’s get into it.',
    'Here’s the rundown.',
    'So, here goes.',
    'Okay, on to the good part.',
  ],
  transitions: ['Oh, and:', 'Next up:', 'Another thing:'],
  elaborations: ['A bit more on that:', 'Here’s the longer version:', 'To spell it out:'],
  alwaysElaborates: false,
  takeawayLeadIns: [
    'If you keep one thing:',
    'The bit to remember:',
    'Long story short:',
    'If nothing else sticks:',
    'So, the big one:',
  ],
  closingLeadIns: [
    'One last thing:',
    'Before you go:',
    'I’ll leave you with this:',
    'Last bit:',
    'And to wrap up:',
  ],
  listTakeaways: [
    'Pick one and give it a go this week.',
    'No need to do them all. Just start with one.',
    'Try whichever one jumped out at you.',
    'Grab the easiest one and start there.',
    'Try one and see how it goes.',
  ],
  stepTakeaways: [
    'That’s all the steps. Now give it a go.',
    'And that’s it. Your turn.',
    'Take it one step at a time.',
    'That’s the lot. Go try it.',
    'Start at the top and work your way down.',
  ],
  callOpeners: ['Like this one?', 'Still with me?', 'Worth a minute?'],
  callsToAction: [
    'Send this to a friend who’d get it.',
    'Tell me what you think in the comments.',
    'Save this one for later.',
    'Drop your own take in the comments.',
    'Share it with someone who’d like it.',
  ],
  headings: {
    opening: ['Where it starts', 'To kick off', 'First things first', 'Up first'],
    list: 'The short list',
    points: ['Digging in', 'The bigger picture', 'Another angle', 'One more bit'],
  },
  fallbacks: {
    body: 'Yep, that’s the whole idea.',

    takeaway: 'And that’s the bit worth remembering.',
  },
};
