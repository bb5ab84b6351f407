/** `{topic}` in a template is replaced by the source's topic. */
export interface TonePhrases {
  /** The preferred sentence length, in words. */
  sentenceWordCount: number;
  /** Before a hook that is a statement. */
  hookLeadIns: string[];
  /** One word, before a script's hook. */
  spokenLeadIns: string[];
  /** Under a title that has no sentence under it. */
  subtitles: string[];
  /** Before a hook that is a question. */
  questionLeadIns: string[];
  /** A hook for a source with a certain topic. The last one adds a single word. */
  topicHooks: string[];
  /** A hook of at most seven words for a source that offers none. */
  plainHooks: string[];
  /** Before an opening that is a plain account of events. */
  contextLeadIns: string[];
  /** From the hook or the setup to the points. */
  bridges: string[];
  /** Before a later point. */
  transitions: string[];
  /** Between a point's lead and its support. */
  elaborations: string[];
  /** The same before a command. */
  adviceElaborations: string[];
  /** The same before the author's account of following the advice. */
  accountElaborations: string[];
  /** Whether a newsletter's opening takes a lead-in under its heading. */
  alwaysLeadsIn: boolean;
  /** Whether the first variant adds no subtitle, bridge or closing line. */
  isReserved: boolean;
  /** Whether `elaborations` are used outside Expand. */
  alwaysElaborates: boolean;
  /** Before a takeaway that is advice or a conclusion. */
  takeawayLeadIns: string[];
  /** Before any other closing sentence. */
  closingLeadIns: string[];
  /** After a takeaway that has no lead-in, at the end of a thread or a carousel. */
  closingLines: string[];
  /** A blog outline's takeaway when the source has no sentence for it. Never a question. */
  outlineTakeaways: string[];
  /** The close of a list of advice whose author wrote none. Its items may be tips or steps. */
  listTakeaways: string[];
  /** The same for a list that is not advice. */
  listQuestions: string[];
  /** The same for a list of steps. */
  stepTakeaways: string[];
  /** At most three words, before a call to action in later variants. */
  callOpeners: string[];
  /** At most nine words each. */
  callsToAction: string[];
  /** Newsletter headings for a section whose text offers none. */
  headings: { opening: string[]; list: string; points: string[] };
  /** The close of any other source that has no sentence left for it. */
  plainTakeaways: string[];
  /** The middle of a source that has no sentence left for it. */
  plainBody: string;
}
