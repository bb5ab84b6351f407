/** Guards for `SubstitutionGroup.previous`. */
export const SENTENCE_START = /^$/;
export const BEFORE_SUBJECT =
  /(?:^|[,;:] |\b(?:but|so|because|if|when|while|once|unless|until|then) )$/i;
export const BEFORE_VERB =
  /(?:^|\b(?:to|can|will|should|must|could|would|might|may|I|we|they|you) )$/i;
export const AFTER_SUBJECT = /\b(?:I|we|they|he|she) $/i;
/** Not in a relative clause, such as "the tools you need to build it". */
export const AFTER_OPENING_PRONOUN =
  /(?:^|[,;:] |\b(?:but|so|then|and) )(?:I|you|we|they) $/i;
export const AFTER_COPULA =
  /(?:\b(?:is|are|was|were|be|been)|(?:it|that)['’]s|['’]re) $/i;
export const AFTER_IMPERSONAL_COPULA = /\b(?:it|this)(?: is|['’]s| can be) $/i;
export const NOT_AFTER_ARTICLE = /^(?!.*\ban? $)/i;
/** Not in "quite a bit" or "a heck of a lot", where the quantifier is part of an idiom. */
export const UNMODIFIED_QUANTIFIER = /^(?!.*\b(?:of|quite|such|not|is) $)/i;
export const AFTER_DETERMINER = /\b(?:an?|the|my|our|your|their) $/i;
/** No negation, which "not very good" and "not really good" would scope differently. */
export const AFFIRMATIVE = /^(?!.*(?:\b(?:not|no|never|cannot)\b|n['’]t))/i;

/** Guards for `SubstitutionGroup.next`. */
export const ANY_WORD = /^ \w/;
export const OBJECT = /^ (?:an?|the|my|our|your|their|these|those) /;
export const SUBJECT = /^ (?:I|you|we|they|he|she|it|there)\b/;
export const GENERAL_SUBJECT = /^ (?:the |many |most (?!of the time|important))[^?]*$/;
export const QUESTION_WORD = /^ (?:how|what|why|where|which|who|whether) /;
export const GERUND = /^ \w{2,}[^h]ing /;
export const QUANTITY = /^ [$€£]?\d/;
export const COMPARATIVE =
  /^ (?:more|less|better|worse|easier|harder|faster|slower|simpler|cheaper|smaller|larger|bigger|higher|lower|longer)\b/;
export const GRADABLE_ADJECTIVE =
  /^ (?:good|bad|hard|easy|simple|important|useful|helpful|difficult|different|similar|common|clear|small|large|big|long|short|fast|slow|quick|expensive|interesting|valuable|powerful|happy|proud|excited|nice|busy|quickly)\b/;
export const PLURAL_NOUN =
  /^ (?:people|things|ways|companies|teams|others|questions|ideas|problems|reasons|options|tools|users|customers|mistakes|developers|folks|friends|changes|decisions|resources|books|students)(?=[,.]| (?:who|that|to|in|on|for|about|and|are|were|have|do|can|will|think|I|you|we)\b)/;
/** A word that continues the clause, since a contraction cannot end one. */
export const PREDICATE =
  /^ (?!(?:and|or|but|too|then|to|for|in|now|today|that|what|I|you|we)\b)\w/;
/** The rest of a statement. "Don’t you agree?" and "isn’t only" do not convert. */
export const NEGATED_PREDICATE =
  /^ (?!(?:only|because|get me|I|you|we|they|he|she|it|there)\b)\w[^?]*$/;
/** A complement that "is not" and "isn’t" negate alike, unlike "The risk is not knowing". */
export const NEGATED_COMPLEMENT =
  /^ (?:an?|the|just|about|always|enough|easy|as|going|really|what|necessarily|sure|very|that)\b[^?]*$/;
