import { parsePhrases } from '../../text/wordList';

const toAlternation = (list: string): string => parsePhrases(list).join('|');
const createUnion = (sources: string[]): RegExp => new RegExp(sources.join('|'), 'i');

/** Connectives that can be removed with or without a following comma. */
const BARE_CONNECTIVES = toAlternation(`and yet, and, but,
  so(?! (?:far|much|many|long|that|do|does|did|can|will|is|was|few|little|often|began|begins|ends|\\w+ that)\\b),
  yet(?! another), also, then(?! (?:comes?|came|starts|begins|began|follows)\\b), finally, lastly, additionally, furthermore, moreover,
  of course, in fact, okay, ok, anyway, yeah, alright, basically, fortunately,
  unfortunately, luckily, instead(?! of), because(?= in the end| at the end| ultimately),
  however(?= (?:I|we|you|it|they|the|this|there|if|when|using)\\b), in the end(?!-| of),
  ultimately, tl;?dr(?= \\w)`);
/** Connectives that are also ordinary words, so that a comma is required. */
const COMMA_CONNECTIVES = toAlternation(`however, now, well, still, plus, next, last,
  first off, first of all, first, firstly, second off, second of all, second, secondly,
  third, thirdly, fourth, fourthly, fifth, fifthly, sixth, sixthly, seventh, seventhly,
  eighth, eighthly, ninth, ninthly, tenth, tenthly, seriously, last but not least,
  in addition, that said, that being said, after all, indeed, besides, nevertheless,
  nonetheless, actually, honestly, all right, right, look, oh, again, you know, i mean,
  in short, in summary, in conclusion, to sum up, overall, all in all, at the same time,
  on top of that, more importantly, most importantly, naturally, thankfully, obviously,
  importantly, interestingly, what['’]s more, remember, sadly, personally, for starters,
  as such, in any case, either way, by the way, to be clear`);
const SUMMARY_LABELS = toAlternation(`main point, (?:the )?bottom line, (?:key )?takeaway,
  (?:the )?lesson, tl;?dr, the crux is this, here['’]s the thing, note, pro tip, tip,
  featured snippet, quick answer`);

/** A bounded repetition would be unrolled, and compile five times slower. */
export const CONNECTIVE_PATTERN = new RegExp(
  `^(?:(?:${COMMA_CONNECTIVES}), |(?:${BARE_CONNECTIVES}),? |(?:${SUMMARY_LABELS})(?::| ->| →) )+`,
  'i'
);
/** The label of a summary or a callout, alone or before its colon. */
export const SUMMARY_LABEL_PATTERN = new RegExp(`^(?:${SUMMARY_LABELS})(?::|$)`, 'i');
/** Connectives that qualify or reverse the preceding sentence. */
export const REVERSAL_PATTERN =
  /\b(?:but|yet|however|instead|that said|unfortunately)\b/i;
export const CONCLUSION_CONNECTIVE_PATTERN = createUnion(
  parsePhrases(`main point, bottom line, takeaway, lesson, tl;?dr, crux, remember,
    ultimately, in the end, in short, summary, conclusion, sum up, overall, all in all,
    most importantly`)
);
export const ORDINAL_PATTERN =
  /\b(?:first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|finally|last)/i;

const ORDINALS = 'first|second|third|fourth|fifth|sixth|seventh|next|last|final';
const ITEM_NOUNS = 'thing|tip|step|rule|lesson|habit|point|one|way(?= is to )';
/**
 * "The second thing is", "Tip number two:", "Number three,". "The last thing you want to do
 * is" is a warning.
 */
export const ENUMERATOR_PATTERN = createUnion([
  `^(?!the last thing you )(?:the|my|our) (?:${ORDINALS}) (?:${ITEM_NOUNS})` +
    '(?: (?:to do|you (?:need to|should|can|want to) do))? is(?: to| that)?[,:]? ',
  `^(?:(?:${ITEM_NOUNS}|mistake|reason)(?: number)?|number) ` +
    '#?(?:one|two|three|four|five|six|seven|\\d{1,2})(?:[:,.]| is(?: to| that)?) ',
]);

/** Up to three words before the clause that an impersonal "it" stands for. */
const COMPLEMENT =
  String.raw`(?: (?!\w+ed\b|going\b|about\b)[\w-]+){0,3} ` +
  String.raw`(?:to|that|how|when|whether)\b`;
const MODAL = String.raw`(?:can|may|might|would|will)(?: \w+)?`;
/** "It" with no referent: "it is easy to", "it turns out", "it takes time to". */
export const EXPLETIVE_IT_PATTERN = createUnion([
  // "It's a trap that works" and "It's how we work" have a referent.
  String.raw`\bit(?:['’]s| is| was)(?! (?:an?(?! good idea)|the|to|how|when|that) )` +
    COMPLEMENT,
  String.raw`\bit (?:${MODAL} (?:be|feel|seem|take)|becomes?|became|feels|takes|helps|pays)` +
    COMPLEMENT,
  String.raw`\bit (?:(?:all |really )?(?:comes|boils) down|turns out|turned out|seems)`,
  String.raw`\bit doesn['’]t matter (?:if|whether|how|what|who|where)`,
  String.raw`\bit['’]s been (?:\w+ ){1,3}since|when it comes to|what it takes`,
  String.raw`\b(?:makes?|made|making|finds?|found) it \w+ (?:to|for)\b`,
]);

const INTRODUCTION_HEADINGS = toAlternation(`intro(?:duction)?, background, overview,
  context, summary, abstract, preface, tl;?dr, the problem, motivation,
  some (?:background|context)`);
export const INTRODUCTION_HEADING_PATTERN = new RegExp(
  `^(?:${INTRODUCTION_HEADINGS})\\W*$`,
  'i'
);
const CONCLUSION_HEADINGS = toAlternation(`(?:in )?(?:conclusions?|summary|closing),
  in short,
  (?:some |a few |a |the )?(?:final|closing|parting|last) (?:thoughts?|words?|notes?|remarks),
  lessons? learn(?:ed|t)$, what (?:i|we) learn(?:ed|t)$, wrap(?:ping)?[ -](?:it )?up,
  (?:\\w+ )?(?:\\w+ )?(?:takeaways?|verdict), (?:now|so) what\\W*$,
  what (?:this|it all) means, (?:the )?bottom line, what['’]?s next, what is next,
  next steps, (?:looking|moving|going) (?:ahead|forward), to sum up, the end\\W*$,
  fin\\W*$, summing (?:it )?up, recap, conclusi[oó]n, conclusão`);
export const CONCLUSION_HEADING_PATTERN = new RegExp(
  `^(?:${CONCLUSION_HEADINGS})\\b`,
  'i'
);
const POSTSCRIPT_HEADINGS = toAlternation(`updates?, edit, side ?note, aside, timeline,
  gallery, troubleshooting, changelog, addendum, postscript, p\\.?s\\.?, appendix \\w+`);
/** Near the end, a heading like this starts an addition to a finished text. */
export const POSTSCRIPT_HEADING_PATTERN = new RegExp(
  `^(?:${POSTSCRIPT_HEADINGS})(?:$|:| \\(| \\d)`,
  'i'
);
const QUALIFIER =
  '(?:additional |more |other |further |related |misc )?(?:useful |helpful )?';
const BACK_MATTER_HEADINGS = toAlternation(`${QUALIFIER}(?:resources|reading|links),
  ${QUALIFIER}(?:posts|articles), references?, footnotes, sources, acknowledge?ments?,
  credits, thanks, thank you, contributors, about (?:the authors?|me|us), attendees,
  participants, (?:table of )?contents, see also, learn more, get involved, get in touch,
  contact(?: us)?, join us, comments, disclaimer, appendix, agenda, faqs?,
  frequently asked questions, bibliography, works (?:cited|referenced),
  (?:share )?your thoughts, what do you think, want to help`);
export const BACK_MATTER_HEADING_PATTERN = new RegExp(
  `^(?:${BACK_MATTER_HEADINGS})\\W*$`,
  'i'
);

/** Code, paths, URLs and handles, which read poorly out of context. */
export const TECHNICAL_TOKEN_PATTERN = /:\/\/|[_={}<>|\\@`]|\(\)|\[| --\w/;
export const STEP_PATTERN =
  /\b(?:steps?|how to|stages?|phases?|recipe|directions|instructions|method|routine|day \d|week \d)\b/i;
/** In the text under a list's leads, a sign that the items are steps. */
export const PROGRESS_PATTERN =
  /^(?:Now that (?:you|we)|By now|Once (?:you|we)['’]ve|Next,)|\b(?:next|last|final) step\b|\byou['’]re done\b/;
export const PROCEDURE_PATTERN = /\b(?:steps?|recipe|directions|instructions)\b/i;
const STRUCTURAL_NAMES = toAlternation(`story, backstory, overview, background, context,
  intro(?:duction)?, summary, conclusion, examples?, notes?, details, discussion, update,
  aside, misc(?:ellaneous|ellany)?, random, general, other, bonus, thoughts,
  (?:part|chapter|section) \\w+, \\d+, [IVX]+`);
const FILE_PATH = String.raw`\S*/\S+\.\w{1,4}`;
/** A heading that names a part of the document and says nothing about its content. */
export const STRUCTURAL_HEADING_PATTERN = new RegExp(
  '^(?:(?:an?|the|my|our|some) )?(?:(?:short|quick|little|brief|personal) )?' +
    `(?:${STRUCTURAL_NAMES}|${FILE_PATH})\\W*$`,
  'i'
);
/** A file or a diary entry is named for its author, not for a reader. */
export const WORKING_TITLE_PATTERN =
  /(?:^(?:\S+ ){0,3}(?:ideas|notes)|\b(?:draft|untitled|stuff|weekly|(?:weekly|meeting) notes|updates?))\b\W*\d*$|\bstuff for\b|#\d+\W*$|\d{4}-\d\d/i;
export const SPONSOR_PATTERN =
  /(?:brought to you by|sponsored by|[Oo]ur sponsor,?) ([A-Z][\w.]*\w)/;
/** Introduces a list whose order is free, even when it is numbered. */
export const TIP_PATTERN =
  /\b(?:tips|ways|reasons|lessons|ideas|rules|mistakes|things)\b/i;
/** A page number before a reading note. */
export const PAGE_REFERENCE_PATTERN =
  /^(?:(?:[Pp]g?|[Pp]age)\.? ?\d+(?:[-–]\d+)?: (?=\S)|pg?\.?\d+ (?=[A-Z][a-z]))/;
/** Connectives and demonstratives of Spanish, Portuguese, French and German. */
const FOREIGN_OPENINGS = toAlternation(`sin embargo, pero, por lo tanto, por eso,
  por ejemplo, además, esto, eso, estas?, estos, mas, porém, no entanto, por isso,
  por exemplo, além disso, isso, isto, mais, cependant, donc, cela, par exemple, aber,
  jedoch, deshalb, dies, außerdem`);
const CHINESE_OPENINGS = '但是?|所以|因此|由此|那么|而且?|也|这|例如|比如';
export const FOREIGN_DEPENDENT_OPENING_PATTERN = new RegExp(
  `^(?:(?:${FOREIGN_OPENINGS})[ ,]|${CHINESE_OPENINGS})`,
  'i'
);

export const POSSESSIVE_PATTERN = /['’]s$/;
export const OPENING_QUOTE_PATTERN = /^["“]/;
