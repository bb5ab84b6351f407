const CHARACTER_BY_NAME = new Map(
  Object.entries({
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
    nbsp: ' ',
    ensp: ' ',
    emsp: ' ',
    thinsp: ' ',
    shy: '',
    zwj: '',
    zwnj: '',
    ndash: '–',
    mdash: '—',
    hellip: '…',
    lsquo: '‘',
    rsquo: '’',
    ldquo: '“',
    rdquo: '”',
    laquo: '«',
    raquo: '»',
    iexcl: '¡',
    iquest: '¿',
    copy: '©',
    reg: '®',
    trade: '™',
    deg: '°',
    sect: '§',
    euro: '€',
    pound: '£',
    yen: '¥',
    cent: '¢',
    times: '×',
    divide: '÷',
    plusmn: '±',
    minus: '−',
    le: '≤',
    ge: '≥',
    frac12: '½',
    frac14: '¼',
    frac34: '¾',
    sup2: '²',
    middot: '·',
    bull: '•',
    larr: '←',
    rarr: '→',
    szlig: 'ß',
    aelig: 'æ',
    oelig: 'œ',
    oslash: 'ø',
  })
);

/** An accented letter's entity name is the letter followed by one of these suffixes. */
const COMBINING_MARK_BY_SUFFIX = new Map(
  Object.entries({
    grave: '\u0300',
    acute: '\u0301',
    circ: '\u0302',
    tilde: '\u0303',
    uml: '\u0308',
    ring: '\u030a',
    caron: '\u030c',
    cedil: '\u0327',
  })
);

const MAX_CODE_POINT = 0x10ffff;

function decodeEntity(entity: string, name: string): string {
  if (name.startsWith('#')) {
    const codePoint = Number(name.replace('#', '0'));
    if (!(codePoint <= MAX_CODE_POINT)) return entity;
    return String.fromCodePoint(codePoint).replace(/[\s\0-\x1f]/, ' ');
  }
  const mark = COMBINING_MARK_BY_SUFFIX.get(name.slice(1));
  return mark
    ? (name[0] + mark).normalize('NFC')
    : (CHARACTER_BY_NAME.get(name) ?? entity);
}

/** Decodes numeric entities and the named ones that occur in prose. Others are unchanged. */
export function decodeEntities(text: string): string {
  return text.includes('&') ? text.replace(/&(#?\w{1,8});/g, decodeEntity) : text;
}
