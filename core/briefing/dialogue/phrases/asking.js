import { END, IT, START } from './parts.js';

/** Hedges and requests, whose "will", "would" and "should" foretell and advise nothing. */
export const POLITE_FORMS = {
  ',': `
    ${START}i (?:think|believe|reckon|suppose|guess|imagine|must say|have to say|would say|admit|
      will admit|confess|gather|noticed that|see that)(?= (?:that|this|it|we|i|you|the|there|
      our)\\b|,); ${START}(?:(?:as )?it )?turns out(?: that)?;
    (?:before|while|now that|since)(?= (?:i|we|you) (?!bought|got|first));
    (?<=(?:add|mention|note|noting|mentioning|knowing|say|know|remember|out|mind) )that(?=:);
    ${START}(?:good thing|good that|i am glad|glad|(?:do you )?mind if|if|you bet|sure|how about|
      what if|why do not)(?= (?:i|we|you) |(?<=bet) there is${END});
    ${START}(?:no|nope)(?=, (?:i think (?:we|that)|we covered|let us|that is (?:it|all|
      everything)|that covers|go|please|after you|you (?:go|finish|start|covered|first|read|
      take))); ${START}go ahead and; that is why(?= (?:i|you) );
    ${START}(?:maybe|perhaps)(?= (?:one|just|this helps|a (?:word|note|quick|little))\\b);
    ${START}(?:you (?:look|sound)|(?:it )?(?:looks|sounds)) like(?= (?:you|we) have);
    ${START}(?:just )?in case(?= (?:you|anyone) )`,
  'let us': `
    (?:shall|can|could) we(?= (?:hear|see|have|get));
    ${START}(?:it is )?time to(?= (?:look|check (?!out${END})|hear|see|turn to|talk|put (?:that|
      this)|zoom|meet|wrap|recap|read|discuss|cover|compare|get (?:to|into) the|dig|move (?:on|
      along)(?! from)))`,
  'will you': '(?:would|do) you mind(?= [a-z]+ing)',
  should: 'ought to; had better(?= (?:read|explain|mention|say|check|ask))',
  'let me': '(?:allow|permit) me to',
  'about to': '(?<=(?:i am|i was|we are|we were) (?:just )?)going to',
  i: `
    i (?:did|had|have) not(?= (?:know|heard|seen|noticed|catch|thought of|realised?|
      realized?)(?: that| this| it that))`,
  'i wonder,': `
    i (?:was hoping|thought|knew|hoped|figured|had a feeling) you (?:would|might|
      were going to)(?: never)?(?: (?:ask|get to|say|have|bring|mention)|
      (?<=might))(?: that| it)?(?: up)?${END}`,
  'you ask': `
    (?:you|(?:the|our|a|any|every) listener|(?:our |most )?(?:listeners|people)|everyone|
      everybody|anyone(?: listening)?) (?:(?:might|may|will|would|must|is|are|probably|really|
      actually|be) )*(?:wonder(?:ing|s)?|ask(?:ing|s)?|wants? to (?:know|hear)|cares? about|
      came for|tuned in for)(?: the same(?: thing)?)?`,
  'i wonder': 'i (?:am|was) (?:curious|wondering)(?= if| whether)',
  you: '(?:trust you to|i (?:knew|thought) you would)(?= (?:have|know|spot|find) the)',
  do: '(?<=or )(?:will|shall|should)(?= (?:you|i)\\?)',
  'tell us': `
    (?:fill|catch|clue) (?:me|us) (?:in|up); bring (?:me|us) up to (?:speed|date); help me out;
    (?:hit|help) (?:me|us) with;
    ${START}do not (?:forget|skip|leave out)(?= the| to mention| our| about the|:)`,
};

/** Ways to ask how something did. */
export const QUESTIONS = {
  'the range': '(?<=(?:from|to|about) )(?:its|the) (?:high|low)(?=\\?)',
  from: '(?<=(?:what|how much) .*(?:get|take) )out of',
  represent: '(?<=how much .*|what .*)(?:makes?|takes?) up|accounts? for(?=\\?)',
  doing: '(?<=what (?:is|has|was) .*)up to(?= today|,|\\?)',
  widespread: 'across the board; broad based',
  compare: `hold ${IT} up(?= against| to| next to); (?:stacks?|measures?|lines?|match) up`,
  come: `
    (?:come|play|shake|turn) out(?=\\?| for); (?:adds?|works?) (?:up|out)(?= to| in| for|\\?);
    (?:ends?|ended|wind|wound|shape|shaping|show) up`,
  'which way': `
    up or down; higher or lower; green or red; red or green; ahead or behind; better or worse;
    (?:a )?gain or (?:a )?loss; good (?:news )?or bad(?: news)?; help or hurt`,
  unusual: `
    out of the ordinary; out of character; par for the course; (?:a )?one (?:off|day thing)`,
  'the trend': `
    (?:the )?(?:long|longer) (?:run|term|haul|stretch)(?=\\?); (?<=over )time;
    (?:its |the )?(?:highs? and lows?|high or low)`,
  'difference to': `
    (?:effect|impact) (?:on|for)(?= (?:you|your|our|the (?:listener|portfolio|position|
      holding))\\b)`,
  overall: `
    since (?:you|they|we|the listener) (?:first )?(?:bought|got)(?: it| in)?(?=\\?); all told;
    all in all; altogether; in total;
    (?<=(?:what|how much) (?:is|are) [a-z ]+)worth(?= now| today| to | in | for |,|\\?)`,
  'what do': `
    what should(?= (?:the listener|listeners|our listeners?) know); when was the last time;
    when (?:did|was)(?= (?:that|this|it|the (?:story|headline|news|
      report))(?: story| headline)? (?:come|land|published|reported))`,
  'need to know': 'should know',
  'the figure':
    '(?<=what (?:is|was) )the (?:damage|bill|verdict|situation|deal|scoop|lowdown|upshot|latest)',
  next: '(?<=(?:what|who|which) .*)after (?:that|this|stock)(?: one)?(?<!(?:happen|came|did).*)',
  forget:
    '(?<=(?:i|we) (?:have )?)(?:miss(?:ed|ing)?|le(?:ft|ave) (?:anything )?out)(?=(?: anything)?\\?)',
  money: 'dollars and cents; pounds and pence',
};
