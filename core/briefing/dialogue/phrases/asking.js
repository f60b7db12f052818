import { IT, SPEAK, START } from './parts.js';

/** Hedges and requests, whose "will", "would" and "should" foretell and advise nothing. */
export const POLITE_FORMS = {
  ',': `
    ${START}i (?:think|suppose|guess|imagine|must say|have to say|would say|admit|will admit|
      confess|gather|noticed that|see that)(?= (?:that|this|it|we|i|you|the|there|our)\\b|[,:]);
    ${START}(?:it )?turns out(?: that)?; (?:before|while)(?= we );
    ${START}(?:if|in case)(?= you (?:are|were) (?:just )?(?:wondering|curious|driving|
      listening|joining))`,
  'let us': `
    (?:shall|can|could|should) we(?= (?:${SPEAK}|hear|see|have|get|talk|zoom|look|turn|
      compare));
    ${START}(?:it is )?time to(?= (?:look|check|hear|see|turn to|talk|put (?:that|this)|zoom|
      meet))`,
  'do we': `${START}(?:what )?if we(?= (?:step|zoom|look|compare|widen|go back))`,
  'let me': '(?:can|could|may) i(?= [a-z]); allow me to',
  please: `
    (?:can|could|would|will) you(?= (?:please )?(?:${SPEAK}|show|remind|run|take (?:me|us)|
      talk|break|sum|set|fill|catch|bring|help|unpack|define|recap|paint|zoom))`,
  i: `
    (?:i|we) (?:will|shall|can|must|should|have to|have got to|(?:am|are|was|
      were) (?:just )?(?:going|about) to)(?= (?:just )?${SPEAK});
    (?:i|we) would(?= (?:really )?(?:like|love|want) (?:to|some|a|the));
    (?:i|we) (?:always|do|still|often)(?= (?:like|love|enjoy|want|wonder|ask|appreciate|find));
    i (?:did|had|have) not(?= (?:know|heard|seen|noticed|catch|thought of|realised|
      realized) (?:that|this|it that))`,
  'you ask': `
    (?:you|(?:the|our|a|any|every) listener|(?:our |most )?(?:listeners|people)|everyone|
      everybody|anyone listening) (?:(?:might|may|will|would|must|is|are|probably|really|
      actually|be) )*(?:wonder(?:ing|s)?|ask(?:ing|s)?|wants? to (?:know|hear)|cares? about|
      came for|tuned in for)(?: the same(?: thing)?)?`,
  'i wonder': `
    i (?:was hoping|thought|knew|hoped) you (?:would|might)(?: never)? (?:ask|get to that|
      say that);
    i (?:am|was) (?:curious|wondering)(?= if| whether)`,
  you: '(?:trust you to|i (?:knew|thought) you would)(?= (?:have|know|spot|find) the)',
  do: `
    (?<=what |which [a-z]+ |where |who |^)(?:would|should|shall|might|can)(?= (?:you ask|(?:i|
      we) (?:start|begin|take this|read|look|cover|know|hear|say|go on|turn)|you tell|
      you like to (?:start|begin|hear|read)));
    when did(?= (?:we|it|stock) last (?:see|move|have|do));
    (?<=or )(?:will|shall)(?= (?:you|i)\\?)`,
  'tell us': `
    (?:fill|catch|clue) (?:me|us) (?:in|up); bring (?:me|us) up to (?:speed|date); help me out`,
};

/** Ways to ask how something did. */
export const QUESTIONS = {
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
    (?<=(?:what|how much) (?:is|are) [a-z ]+)worth(?= now| today| to |,|\\?)`,
  'what do': `
    what should(?= (?:the listener|listeners|our listeners?) know); when was the last time;
    when (?:did|was)(?= (?:that|this|it|the (?:story|headline|news|report))(?: story| headline)? (?:come|
      land|published|reported))`,
  'need to know': 'should know',
  money: 'dollars and cents; pounds and pence',
};
