/** English word classes, as whitespace-separated lowercase words. */
export const WORD_CLASSES = {
  determiner: `a an the my our your their his her its every each any some no all one two
    three another this these those`,
  preposition: `about above across after against along among around as at before behind
    below between beyond by despite down during for from in inside into like near of off on
    onto out outside over per since than through throughout to toward towards under until
    up upon via with within without`,
  conjunction: `and or but nor so yet`,
  subordinator: `after although as because before if once since though unless until when
    whenever where whereas whether while`,
  interrogative: `how what when where which who why`,
  subjectPronoun: `i we you he she it they there i'm i've i'll i'd we're we've we'll we'd
    you're you've you'll you'd he's she's it's it'll they're they've they'll there's`,
  /** Finite verb forms that mark a full clause. */
  auxiliary: `am is are was were has have had do does did can could may might must shall
    should will would isn't aren't wasn't weren't hasn't haven't hadn't don't doesn't didn't
    can't cannot couldn't shouldn't won't wouldn't i'm i've i'll i'd we're we've we'll we'd
    you're you've you'll you'd he's she's it's it'll they're they've they'll there's that's
    here's what's let's`,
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
  verb: `accept acknowledge adapt add adjust admit agree aim allow apply ask assign assume
    attend automate avoid bake be become begin believe boil borrow breathe bring build buy
    calculate carry celebrate choose chop clarify collaborate collect combine come commit
    communicate compare confirm connect consider continue contribute convert create cut
    decide define delegate delete deliver describe determine develop discover discuss do
    eat eliminate embrace empower enable encourage engage enjoy ensure establish evaluate
    examine expect explain explore feel fill find finish follow forget gather get give go
    grab grow hire hold identify ignore imagine improve include install introduce invest
    invite involve join keep know lay lean learn leave let listen look lose maintain make
    manage meet minimize mention move observe organise organize pay pick pour prefer
    prepare prevent prioritise prioritize protect prove provide publish put raise reach
    read recognise recognize reduce reflect remember remind remove repeat replace resist
    respond rethink reuse revise rewrite save say see seek select sell send set show
    simplify sit skip solve speak spend start stay stir stop take teach tell think throw
    treat try turn understand use verify wait want wear weigh write
    admire appreciate arrange beware cancel consult decline disable dig divide express freeze highlight hang inspect investigate knead lower negotiate opt outsource pinch preheat quit recommend rinse sprinkle strive submit swap unplug upload whisk win worry
    analyse analyze customize maximize optimise optimize utilize visualize`,
  /** Base forms that are often nouns or adjectives. */
  nounOrVerb: `act address answer block book break budget call capture change charge check
    clean close cook copy cost count cover design document draft draw drink drop edit end
    exercise experiment fail feed fix focus fold frame hand heat help hide hit hope iterate
    label launch lead like limit link list live love map mark match mean measure mix model
    name need note notice offer open pack pause place plan plant play post practice
    practise press price pull push question record release report research respect rest
    return review reward run schedule search serve shape share ship sign sleep slow sort
    split stand state step stick store study support switch talk test touch track train
    trust update value visit walk wash watch water welcome work
    assess benefit cause depend exist happen matter occur require result seem suck tend
    affect appear boost bridge compete decrease demand deserve drive ease force gain guide harm hurt impact increase influence inspire kill lack motivate produce promote rely remain reveal rise scale shed strengthen struggle succeed suffer thrive transform trigger waste
    approach batch bookmark brainstorm chat comment contact default deploy email film journal log mentor mute network outline pitch reply roast season sketch stretch tag text toss volunteer`,
  /** Words with no topical meaning that the stopword package omits. */
  filler: `able actually again ago almost already also always anyone anything anyway away
    back bad basically best better big bit bunch certain certainly cool couple definitely
    different doing done either else enough especially etc even ever everybody everyone
    everything far few first five four gets getting goes going gonna good got great guess
    guy guys however instead just kind kinda last later least less little long lot lots
    makes making many maybe mine more most much myself neither never new next not nothing
    now often oh ok okay ones only other others own perhaps please pretty probably quite
    rather really right said same second several simply somebody someone something
    sometimes sort still stuff sure then thing things third time times today together too
    totally used using usually various very wanna way ways well whatever whole yeah yes
    be come do get give go keep know let look make put say see take think try use want
    need like mean
    nobody none anybody yesterday tomorrow
    hopefully honestly`,
} as const;

export type WordClass = keyof typeof WORD_CLASSES;
