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
  ],
  callsToAction: [
    'Know someone who’d like this? Send it their way.',
    'What do you think? Tell me in the comments.',
    'Save this one for later.',
    'Sound familiar? Drop a comment.',
    'Send this to a friend who’d get it.',
  ],
  headings: {
    opening: [
      'Where it starts',
      'The backstory',
      'First things first',
      'A bit of background',
    ],
    list: 'The short list',
    points: ['Digging in', 'The bigger picture', 'Another angle', 'One more bit'],
  },
  fallbacks: {
    body: 'Yep, that’s the whole idea.',
    steps: 'That’s all the steps. Now give it a go.',
    takeaway: 'That’s it. That’s the thought.',
  },
};
