import { END, MOMENT, START, STOCK_REMARKS } from './stock-remarks.js';

const IT = '(?:(?:that|this) one|it|that|this|things|them)';
const SPEAK =
  '(?:ask|say|tell|give|read|start|begin|finish|end|explain|mention|note|admit|confess|put|leave|' +
  'turn to|move on|get to|come to|hand|let|make|write|jot|pour|do the|keep it|take (?:a|the|you|this)|' +
  'look at|check|raise|be (?:brief|quick|honest)|spare|walk|translate|interrupt|repeat|add|spell|stick)';

/**
 * Everyday phrases whose words would be refused alone ("up", "good", "not", "one", "will"), under
 * the plain words that they amount to. Earlier entries are tried first.
 */
const PHRASES = {
  ', okay,': STOCK_REMARKS,
  ',': `${START}i (?:think|suppose|guess|imagine|must say|have to say|would say|admit|will admit|confess|gather|noticed that|see that)(?= (?:that|this|it|we|i|you|the|there|our)\\b|[,:])
    ${START}(?:it )?turns out(?: that)?; (?:before|while)(?= we ); ${START}(?:if|in case)(?= you (?:are|were) (?:just )?(?:wondering|curious|driving|listening|joining))`,

  // Asking and offering.
  'let us': `(?:shall|can|could|should) we(?= (?:${SPEAK}|hear|see|have|get|talk|zoom|look|turn|compare))
    ${START}(?:it is )?time to(?= (?:look|check|hear|see|turn to|talk|put (?:that|this)|zoom|meet))`,
  'let me': '(?:can|could|may) i(?= [a-z]); allow me to',
  please: `(?:can|could|would|will) you(?= (?:please )?(?:${SPEAK}|show|remind|run|take (?:me|us)|talk|break|sum|set|fill|catch|bring|help|unpack|define|recap|paint|zoom))`,
  i: `(?:i|we) (?:will|shall|can|must|should|have to|have got to|(?:am|are|was|were) (?:just )?(?:going|about) to)(?= (?:just )?${SPEAK})
    (?:i|we) would(?= (?:really )?(?:like|love|want) (?:to|some|a|the)); (?:i|we) (?:always|do|still|often)(?= (?:like|love|enjoy|want|wonder|ask|appreciate|find))
    i (?:did|had|have) not(?= (?:know|heard|seen|noticed|catch|thought of|realised|realized) (?:that|this|it that))`,
  'you ask': `(?:you|(?:the|our|a|any|every) listener|(?:our |most )?(?:listeners|people)|everyone|everybody|anyone listening) (?:(?:might|may|will|would|must|is|are|probably|really|actually|be) )*(?:wonder(?:ing|s)?|ask(?:ing|s)?|wants? to (?:know|hear)|cares? about|came for|tuned in for)(?: the same(?: thing)?)?`,
  'i wonder':
    'i (?:was hoping|thought|knew|hoped) you (?:would|might)(?: never)? (?:ask|get to that|say that); i (?:am|was) (?:curious|wondering)(?= if| whether)',
  you: '(?:trust you to|i (?:knew|thought) you would)(?= (?:have|know|spot|find) the)',
  do: `(?<=what |which [a-z]+ |where |who |^)(?:would|should|shall|might|can)(?= (?:you ask|(?:i|we) (?:start|begin|take this|read|look|cover|know|hear|say|go on|turn)|you tell))`,
  'tell us':
    '(?:fill|catch|clue) (?:me|us) (?:in|up); bring (?:me|us) up to (?:speed|date); help me out',

  // Telling.
  'explain this': `(?:break|boil|slow|write|writ|jott?|note|not)(?:s|ing)? ${IT} down; (?:summ?|wrapp?|clear|bring|brought|look|pull)(?:s|ed|ing)? ${IT} up
    (?:spell|lay|read|round|point)(?:s|ing)? ${IT} out; (?:sum|wrap) up; kick ${IT} off; run ${IT} (?:by|past) me(?: again)?
    keep ${IT} (?:short|simple|brief|plain|moving|quick|rolling); (?:say|read) ${IT} (?:again|twice); make sure
    (?:stick|keep) (?:to|with) (?:the (?:facts|numbers|figures|headline)|what we know); leave (?:${IT}|stock|the [a-z]+) (?:there|at that)
    take ${IT} (?:slowly|from the top|in order|from here|one at a time|one by one); put a (?:figure|number) (?:on|to) ${IT}
    (?:put|puts|putting|set|sets) (?:${IT}|stock|(?:that|the) move)(?= (?:in|into) (?:some )?(?:context|perspective|proportion|words|money|dollars)| ?, okay| (?:beside|next to|alongside|against|plainly|simply|another way|this way))
    let (?:that|this)(?: one)? (?:sink in|settle|land); take (?:that|this) in${END}; zoom(?:ing)? (?:out|in); widen the (?:lens|view|frame)
    (?:take a step|step|stepping|pull|pulling) back(?= (?:for|a|and|to)\\b|[,.]); (?:dig|dive|get) (?:right |straight )?(?:into ${IT}|deeper)
    (?:dig|dive)(?: right)? in; (?:switch|change|shift)(?:ing)? gears; keep (?:going|moving|score); press on; cut to the chase; (?<=we )leave stock(?=,)`,
  'look at': `(?:dig|dive|get) into(?= the (?:detail|number|figure|stor|news|headline|fact)); check in (?:on|with)
    (?<=let us )not (?:skip|forget|rush|gloss)(?: past| over)?
    (?:come|go|get|circle) back to; stay (?:with|on)(?= .*(?:moment|second|minute))`,
  see: '(?:find|work|figure) out',
  'on to': `(?:moving|move) (?:right |swiftly )?(?:on|along)(?: to)?; now for; ${START}(?:speaking of|as for|turning to|straight to|staying with|curtain up on)
    ${START}(?:back|it is time|time) (?:to(?= you| the| stock| our| your)|for(?= (?:the|some|our|a (?:quick |little |bit of )?(?:look|recap|context|headline|word|story))))`,
  next: '(?:next|first|last) up; up (?:next|first); on deck; first of all; to (?:start|begin) with; for starters',
  'is next':
    '(?:steps?|stepping) (?:up to the plate|into the spotlight|onto the stage); takes the (?:stage|field)',
  'that covers': 'that (?:wraps up|rounds out|does it for|takes care of|is enough (?:about|on))',
  'this is the summary': `that is (?:it|all|everything)(?= on| from|${END}); that is the (?:day|session)${END}; that is (?:where|how) (?:things|it|we|you) stands?
    that is (?:all|what) (?:the (?:headline|story|report|source) (?:says|said|reports|is reporting)|we (?:know|have))
    (?:that|this|it) (?:is|comes|came) (?:straight |direct )?(?:from|according to) the source; (?:that is|those are) their (?:reporting|words|wording|headline)
    (?<=, )(?:from|according to) the source${END}`,
  'this is the summary on': 'that is (?:it|all|everything) for(?= stock); so much for(?= the)',
  'is the picture': '(?:works out|looks|goes) like this',
  'the picture': `the (?:big|bigger|larger|long|longer) (?:picture|view|question|version); the bottom line; the play by play
    the lay of the land; the state of play; the (?:small|fine) print; the long and short of it; the box score`,

  // Questions.
  compare: `hold ${IT} up(?= against| to| next to); (?:stacks?|measures?|lines?|match) up`,
  come: '(?:come|play|shake|turn) out(?=\\?| for); (?:adds?|works?) (?:up|out)(?= to| in| for|\\?); (?:ends?|ended|wind|wound|shape|shaping|show) up',
  'which way':
    'up or down; higher or lower; green or red; red or green; ahead or behind; better or worse; (?:a )?gain or (?:a )?loss; good (?:news )?or bad(?: news)?; help or hurt',
  unusual:
    'out of the ordinary; out of character; par for the course; (?:a )?one (?:off|day thing)',
  'the trend':
    '(?:the )?(?:long|longer) (?:run|term|haul|stretch)(?=\\?); (?<=over )time; (?:its |the )?(?:highs? and lows?|high or low)',
  'difference to':
    '(?:effect|impact) (?:on|for)(?= (?:you|your|our|the (?:listener|portfolio|position|holding))\\b)',
  overall: `since (?:you|they|we|the listener) (?:first )?(?:bought|got)(?: it| in)?(?=\\?); all told; all in all; altogether; in total
    (?<=(?:what|how much) (?:is|are) [a-z ]+)worth(?= now| today| to |,|\\?)`,
  'what do': `what should(?= (?:the listener|listeners|our listeners?) know); when was the last time
    when (?:did|was)(?= (?:that|this|it|the (?:story|headline|news|report))(?: story| headline)? (?:come|land|published|reported))`,
  'need to know': 'should know',
  money: 'dollars and cents; pounds and pence',

  // Reactions.
  'catches my eye': `(?:stands?|stood|jumps?|jumped) out(?: (?:at|to) me)?; (?:wakes?|woke) (?:me|you) up; speaks? for (?:itself|themselves); bears repeating
    (?:makes?|made) (?:me|you) (?:sit up|look twice|look up|pause|blink|put (?:down )?(?:my|your) (?:coffee|tea|pen|cup)(?: down)?)`,
  'that is quite a thing': `i did not (?:expect that|see that coming); i (?:nearly|almost) (?:spilled|dropped) my (?:coffee|tea|pen|pencil|notes); that surprised me
    (?:that|it) is not (?:something|an? [a-z]+) you (?:hear|see|read) every day; you do not (?:see|hear) that every day`,
  'quite a thing': `(?:a lot|plenty) to (?:take in|digest|unpack); no small (?:detail|thing|matter)
    (?:(?:quite|${START}what) an?|quite the|an? (?:busy|eventful|lively|dramatic|notable|striking|remarkable)) (?:move|day|session|week|swing|story|headline|number|figure)(?: for (?:a single|one|a) (?:day|session)| for stock)?`,
  quite: `hard to (?:miss|ignore); my word; goodness me; my goodness; oh my${END}`,
  'useful to':
    '(?:good|nice) to(?= (?:know|have (?:the|some|that|a)|get (?:the|some)|(?:hear|see) (?:it|that|them|the two|both) (?:in|beside|side|next|spelled)))',
  useful: `worth (?:a (?:mention|moment|note|word|pause)|noting|knowing|mentioning|hearing|asking|saying|repeating)
    (?:good|nice|fair|fine|neat|tidy)(?= (?:context|summary|definition|reminder|comparison|yardstick|recap|segue|way (?:to|of) (?:put|look|think|say)))
    (?:easy|easier|hard|harder)(?= to (?:picture|follow|grasp|understand|hear|remember|say|digest)); (?<=makes it )(?:feel )?(?:a lot |much |a bit )?(?:more )?real; a good place to (?:start|begin)
    (?<=is |are )(?:one thing|all very well|all well and good); (?<=percentages are )(?:fine|nice|great); cleared up`,

  // Small words.
  'this item': `(?:this|that|the next|the last|the first|each) one; the one(?= (?:i|we|you|that|with|in)); (?<=that is |^)one(?= for (?:the|my) (?:note|log|diary))`,
  them: '(?:the two|both)(?= side by side)',
  'which item': 'which ones?',
  another:
    'one (?:more|last|other|final|quick)(?= (?:thing|detail|figure|number|question|note|item|story|headline|fact|point|piece|bit|name|stop|look)); a second(?= (?:listen|glance))',
  now: `(?:for|in) ${MOMENT}; so far; (?<!with )a (?:little|bit|touch)${END}; in front of (?:you|me|us); at home; on its own; for (?:now|today)
    always(?= (?:have the|useful|helpful|handy|helps|matters)); (?<=we )only(?= (?:have|report|read|know)); much(?= (?:clearer|simpler))
    right now; right(?= here| there); as a whole; as well; at the moment; out loud; side by side; (?<=clear |simple |plain )enough
    (?<=(?:me|us) (?:[a-z]+ ){0,3})(?:again|once more|one more time)`,
  'a look': `(?<=take )${MOMENT}`,
  'on the list': 'on the (?:board|docket|menu|slate|card|bill|radar(?=\\?))',
  stop: 'port of call',
  about:
    '(?<=(?:looks?|looking|sounds?|been|day|week|moved?|stock|company|numbers?|figures?|headlines?|story|feel) )like',
  whether: '(?<=(?:wonder|wondering|see|ask|know|check|me|us) )if',
};

export const SET_PHRASES = Object.entries(PHRASES).map(([plain, choices]) => [
  new RegExp(`\\b(?:${choices.split(/\s*[;\n]\s*/).join('|')})\\b`, 'g'),
  plain,
]);
