/**
 * English word classes, as whitespace-separated lowercase words. Every word of a class
 * outside `CONTENT_CLASSES` is a stopword.
 */
export const WORD_CLASSES = {
  determiner: `a an the my our your their his her its every each any some no all one two
    three another this these those`,
  preposition: `about above across after against along among around as at before behind
    below between beyond by despite down during for from in inside into like near of off
    on onto out outside over per since than through throughout to toward towards under
    until up upon via with within without`,
  conjunction: `and or but nor so yet`,
  subordinator: `after although as because before if once since though unless until when
    whenever where whereas whether while`,
  interrogative: `how what when where which who why`,
  subjectPronoun: `i we you he she it they there i'm i've i'll i'd we're we've we'll we'd
    you're you've you'll you'd he's she's it's it'll they're they've they'll there's`,
  /** Finite verb forms that mark a full clause. */
  auxiliary: `am is are was were has have had do does did can could may might must shall
    should will would isn't aren't wasn't weren't hasn't haven't hadn't don't doesn't
    didn't can't cannot couldn't shouldn't won't wouldn't i'm i've i'll i'd we're we've
    we'll we'd you're you've you'll you'd he's she's it's it'll they're they've they'll
    there's that's here's what's let's`,
  firstPerson: `i i'm i've i'll i'd me my we we're we've we'll we'd us our`,
  secondPerson: `you you're you've you'll you'd your yourself`,
  thingPronoun: `it it's it'll its they they're they've they'll they'd them their`,
  personPronoun: `he he's he'd he'll him his she she's she'd she'll her`,
  demonstrative: `this these those such`,
  numberWord: `two three four five six seven eight nine ten eleven twelve twenty thirty
    forty fifty hundred hundreds thousand thousands million millions billion half twice
    percent doubled tripled`,
  /** After a demonstrative, these nouns refer to the time of writing. */
  timeNoun: `year year's week week's month morning afternoon evening weekend summer winter
    spring fall autumn days season quarter`,
  /** After a number, these nouns promise a list. */
  listNoun: `tips ways reasons steps things lessons mistakes rules habits ideas principles
    signs questions tricks strategies takeaways points myths practices secrets techniques
    tools methods options parts stages phases types kinds areas factors goals examples
    themes changes problems benefits categories approaches recommendations suggestions`,
  irregularPast: `ate beat became began bought broke brought built came caught chose drew
    drove fell felt flew forgot found gave got grew heard held hid kept knew led left lost
    made meant met paid ran rode rose said sang sat saw sent slept sold spent spoke stood
    struck stuck taught thought threw told took understood went woke won wore wrote was
    were had did didn't wasn't weren't couldn't`,
  /** Base forms that are rarely nouns at the start of a sentence. */
  verb: `accept acknowledge adapt add adjust admire admit agree aim allow analyse analyze
    apply appreciate arrange ask assign assume attend automate avoid bake be become begin
    believe beware boil borrow breathe bring build buy calculate cancel carry celebrate
    choose chop clarify collaborate collect combine come commit communicate compare
    confirm connect consider consult continue contribute convert create customize cut
    decide decline define delegate delete deliver describe determine develop dig disable
    discover discuss divide do eat eliminate embrace empower enable encourage engage enjoy
    ensure establish evaluate examine expect explain explore express feel fill find finish
    follow forget freeze gather get give go grab grow hang highlight hire hold identify
    ignore imagine improve include inspect install introduce invest investigate invite
    involve join keep knead know lay lean learn leave let listen look lose lower maintain
    make manage maximize meet mention minimize move negotiate observe opt optimise
    optimize organise organize outsource pay pick pinch pour prefer preheat prepare
    prevent prioritise prioritize protect prove provide publish put quit raise reach read
    recognise recognize recommend reduce reflect remember remind remove repeat replace
    resist respond rethink reuse revise rewrite rinse save say see seek select sell send
    set show simplify sit skip solve speak spend sprinkle start stay stir stop strive
    submit swap take teach tell think throw treat try turn understand unplug upload use
    utilize verify visualize wait want wear weigh whisk win worry write`,
  /** Base forms that are often nouns or adjectives. */
  nounOrVerb: `act address affect answer appear approach assess batch benefit block book
    bookmark boost brainstorm break bridge budget call capture cause change charge chat
    check clean close comment compete contact cook copy cost count cover decrease default
    demand depend deploy deserve design document draft draw drink drive drop ease edit
    email end exercise exist experiment fail feed film fix focus fold force frame gain
    guide hand happen harm heat help hide hit hope hurt impact increase influence inspire
    iterate journal kill label lack launch lead like limit link list live log love map
    mark match matter mean measure mentor mix model motivate mute name need network note
    notice occur offer open outline pack pause pitch place plan plant play post practice
    practise press price produce promote pull push question record release rely remain
    reply report require research respect rest result return reveal review reward rise
    roast run scale schedule search season seem serve shape share shed ship sign sketch
    sleep slow sort split stand state step stick store strengthen stretch struggle study
    succeed suck suffer support switch tag talk tend test text thrive toss touch track
    train transform trigger trust update value visit volunteer walk wash waste watch water
    welcome work`,
  /** Function words that belong to no class above. */
  functionWord: `been being both here himself that`,
  /** Common words with no topical meaning. */
  filler: `able actually again ago almost already also always anybody anyone anything
    anyway away back bad basically be best better big bit bunch came certain certainly
    come cool couple definitely different do doing done either else enough especially etc even
    ever everybody everyone everything far few first five four get gets getting give go
    goes going gonna good got great guess guy guys honestly hopefully however instead just
    keep kind kinda know last later least less let like little long look lot lots make
    makes making many maybe mean mine more most much myself need neither never new next
    nobody none not nothing now often oh ok okay ones only other others own perhaps please
    pretty probably put quite rather really right said same say second see several simply
    somebody someone something sometimes sort still stuff sure take then thing things
    think third time times today together tomorrow too totally try use used using usually
    various very wanna want way ways well whatever whole yeah yes yesterday`,
} as const;

export type WordClass = keyof typeof WORD_CLASSES;

/** The classes whose words can be keywords. */
export const CONTENT_CLASSES: WordClass[] = [
  'verb',
  'nounOrVerb',
  'irregularPast',
  'listNoun',
  'timeNoun',
];
