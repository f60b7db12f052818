import { END, MOMENT, START } from './parts.js';

/** Reactions that pass no verdict. */
export const REACTIONS = {
  'catches my eye': `
    (?:stands?|stood|jumps?|jumped) out(?: (?:at|to) me)?; (?:wakes?|woke) (?:me|you) up;
    speaks? for (?:itself|themselves); bears repeating;
    (?:makes?|made) (?:me|you) (?:sit up|look twice|look up|pause|blink|put (?:down )?(?:my|
      your) (?:coffee|tea|pen|cup)(?: down)?)`,
  'that is quite a thing': `
    i did not (?:expect that|see that coming);
    i (?:nearly|almost) (?:spilled|dropped) my (?:coffee|tea|pen|pencil|notes); that surprised me;
    (?:that|it) is not (?:something|an? [a-z]+) you (?:hear|see|read) every day;
    you do not (?:see|hear) that every day`,
  'quite a thing': `
    (?:a lot|plenty) to (?:take in|digest|unpack); no small (?:detail|thing|matter);
    (?:(?:quite|${START}what) an?|quite the|an? (?:busy|eventful|lively|dramatic|notable|
      striking|remarkable)) (?:move|day|session|week|swing|story|headline|number|
      figure)(?: for (?:a single|one|a) (?:day|session)| for stock)?`,
  quite: `hard to (?:miss|ignore); my word; goodness me; my goodness; oh my${END}`,
  'useful to': `
    (?:good|nice) to(?= (?:know|have (?:the|some|that|a)|get (?:the|some)|(?:hear|see) (?:it|
      that|them|the two|both) (?:in|beside|side|next|spelled)))`,
  useful: `
    worth (?:a (?:mention|moment|note|word|pause)|noting|knowing|mentioning|hearing|asking|
      saying|repeating);
    (?:good|nice|fair|fine|neat|tidy)(?= (?:context|summary|definition|reminder|comparison|
      yardstick|recap|segue|way (?:to|of) (?:put|look|think|say)));
    (?:easy|easier|hard|harder)(?= to (?:picture|follow|grasp|understand|hear|remember|say|
      digest));
    (?<=makes it )(?:feel )?(?:a lot |much |a bit )?(?:more )?real;
    a good place to (?:start|begin); (?<=is |are )(?:one thing|all very well|all well and good);
    (?<=percentages are )(?:fine|nice|great); cleared up`,
};

/** Words that are a number, a time or a verdict elsewhere, but not here. */
export const SMALL_WORDS = {
  'this item': `
    (?:this|that|the next|the last|the first|each) one; the one(?= (?:i|we|you|that|with|in));
    (?<=that is |^)one(?= for (?:the|my) (?:note|log|diary))`,
  them: '(?:the two|both)(?= side by side)',
  'which item': 'which ones?',
  another: `
    one (?:more|last|other|final|quick)(?= (?:thing|detail|figure|number|question|note|item|
      story|headline|fact|point|piece|bit|name|stop|look));
    a second(?= (?:listen|glance))`,
  now: `
    (?:for|in) ${MOMENT}; so far; (?<!with )a (?:little|bit|touch)${END};
    in front of (?:you|me|us); at home; on its own; for (?:now|today);
    (?<=(?:heard|hear|got|have|read) (?:that|it) )right; (?<=ask |wondering )the same(?: thing)?;
    always(?= (?:have the|bring the|useful|helpful|handy|helps|matters));
    (?<=we )only(?= (?:have|report|read|know)); much(?= (?:clearer|simpler)); right now;
    right(?= here| there); as a whole; as well; at the moment; out loud; side by side;
    (?<=clear |simple |plain )enough;
    (?<=(?:me|us) (?:[a-z]+ ){0,3})(?:again|once more|one more time)`,
  note: '(?<=(?:there|like|with|add|is there) a |^a |^one )(?:small |quick )?footnote',
  page: 'right page',
  'a look': `(?<=take )${MOMENT}`,
  'on the list': 'on the (?:board|docket|menu|slate|card|bill|radar(?=\\?))',
  stop: 'port of call',
  about: `
    (?<=(?:looks?|looking|sounds?|been|day|week|moved?|stock|company|numbers?|figures?|
      headlines?|story|feel) )like`,
  whether: '(?<=(?:wonder|wondering|see|ask|know|check|me|us) )if',
};
