/** `{topic}` in a template is replaced by the source's topic. */
export interface TonePhrases {
  /** The preferred sentence length, in words. */
  sentenceWordCount: number;
  /** Before a hook that is a statement. */
  hookLeadIns: string[];
  /** One word, before a script's hook. */
  spokenLeadIns: string[];
  /** Before a title that has no sentence under it. */
  titleLeadIns: string[];
  /** Before a hook that is a question. */
  questionLeadIns: string[];
  /** A hook for a source with a certain topic. The last one adds a single word. */
  topicHooks: string[];
  /** A hook of at most seven words for a source that offers none. */
  plainHooks: string[];
  /** Before an opening that is a plain account of events. */
  contextLeadIns: string[];
  /** From the setup to the points. */
  bridges: string[];
  /** Before a later point. */
  transitions: string[];
  /** Between a point's lead and its support. */
  elaborations: string[];
  /** Whether the opening takes a lead-in even under a title or a heading. */
  alwaysLeadsIn: boolean;
  /** Whether `elaborations` are used outside Expand. */
  alwaysElaborates: boolean;
  /** Before a takeaway that is advice or a conclusion. */
  takeawayLeadIns: string[];
  /** Before any other closing sentence. */
  closingLeadIns: string[];
  /** The close of a list of advice whose author wrote none. */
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
