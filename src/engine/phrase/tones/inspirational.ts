import type { TonePhrases } from '../types';

export const INSPIRATIONAL_PHRASES: TonePhrases = {
  sentenceWordCount: 15,
  hookLeadIns: [
    'Take a moment with this:',
    'Let this sink in:',
    'Pause on this:',
    'It starts here:',
  ],
  spokenLeadIns: [],
  hookFollowUps: [
    'See where it takes you.',
    'Take what you need from it.',
    'Let it spark something.',
    'Your next step might start here.',
  ],
  topicHooks: [
    'A fresh look at {topic}.',
    'Take a moment for {topic}.',
    'See {topic} with fresh eyes.',
    'Rethink {topic}.',
  ],
  plainHooks: [
    'Give yourself a minute for this.',
    'Let this be your starting point.',
    'Pause, and take this in.',
    'Stay a moment for this.',
  ],
  contextLeadIns: [
    'It starts here:',
    'Take a moment with this:',
    'Here is where it begins:',
    'Begin with this thought:',
  ],
  bridges: [
    'See where it leads.',
    'Take what you need from what follows.',
    'Here is where it opens up.',
    'Let’s see where this can take you.',
  ],
  transitions: ['Keep going:', 'And there’s more:', 'Take this with you too:'],
  elaborations: ['Stay with that thought:', 'Go a little deeper:', 'Take that further:'],
  alwaysElaborates: false,
  takeawayLeadIns: [
    'Carry this with you:',
    'Hold on to this:',
    'Take this into your week:',
    'Let this stay with you:',
    'Keep this close:',
  ],
  closingLeadIns: [
    'One parting thought:',
    'Let’s end on this:',
    'A thought to leave with:',
    'And so, to close:',
    'One more to take with you:',
  ],
  listTakeaways: [
    'You only need one of these to begin.',
    'Choose one, and let it be your first step.',
    'Start with one, and see how far it takes you.',
    'Begin with the one that speaks to you.',
    'Let one of these be today’s small step.',
  ],
  stepTakeaways: [
    'One step at a time, you can do this.',
    'Take the first step, and go from there.',
    'You have the steps. The rest is yours.',
    'Begin with step one, whenever you’re ready.',
    'Start where you are, one step at a time.',
  ],
  callOpeners: ['Ready to begin?', 'Feeling it?', 'Your move.'],
  callsToAction: [
    'Share this with someone who needs it today.',
    'Take one small step today.',
    'Save this for a day when you need it.',
    'Pass it on to someone just starting out.',
    'Make a start, and see where it leads.',
  ],
  headings: {
    opening: ['Setting out', 'The first step', 'How it starts', 'The beginning'],
    list: 'Ideas to take with you',
    points: ['Where it leads', 'Going further', 'The bigger picture', 'One step more'],
  },
  fallbacks: {
    body: 'Stay with that thought for a moment.',

    takeaway: 'Carry that with you today.',
  },
};
