import { NEWS_NOUNS, TALK, TOPICS } from '../words/nouns.js';
import { END, MOMENT, PRAISE, START } from './parts.js';

const anyNoun = (...lists) => `(?:${lists.join(' ').split(/\s+/).join('|')})s?\\b`;
const PART_OF_THE_SHOW = `(?!percent|(?<=one )point)${anyNoun(TALK, TOPICS, NEWS_NOUNS)}`;

/** Reactions that pass no verdict. */
export const REACTIONS = {
  'catches my eye': `
    (?:stands?|stood|jumps?|jumped) out(?: (?:at|to) me)?; (?:wakes?|woke) (?:me|you) up;
    speaks? for (?:itself|themselves); bears repeating;
    (?:makes?|made) (?:me|you) (?:sit up|look twice|look up|pause|blink|put (?:down )?(?:my|
      your) (?:coffee|tea|pen|cup)(?: down)?)`,
  'that is quite a thing': `
    i did not (?:expect that|see that coming);
    i (?:nearly|almost) (?:spilled|dropped) my (?:coffee|tea|pen|pencil|notes);
    that surprised me;
    (?:that|it) is not (?:something|an? [a-z]+) you (?:hear|see|read) every day;
    you do not (?:see|hear) that every day`,
  'quite a thing': `
    (?:a lot|plenty) to (?:take in|digest|unpack); no small (?:detail|thing|matter);
    (?:(?:quite|${START}what) an?|quite the|an? (?:busy|eventful|lively|dramatic|notable|
      striking|remarkable)) (?:move|day|session|week|swing|story|headline|number|
      figure)(?: for (?:a single|one|a) (?:day|session)| for stock)?`,
  quite: `hard to (?:miss|ignore); my word; goodness me; my goodness; oh my${END}`,
  'useful to': `
    (?:good|nice) to(?= (?:know|be aware|hear in|keep in mind|remember|have(?:${END}| (?:the|
      some|that|a))|get (?:the|some)|(?:hear|see) both|(?:hear|see) (?:it|that|them|the two|
      both) (?:in|beside|side|next|spelled)))`,
  useful: `
    (?:it is (?:also )?)?worth (?:a (?:mention|moment|note|word|pause)|noting|knowing|
      keeping in mind|mentioning|hearing|asking|saying|repeating);
    (?:${PRAISE}|better|same|related|similar|different|new|small|
      tiny)(?= (?:little )?(?:${anyNoun(TALK)}|sense of|team|way (?:to|of) (?:put|look|think|say|
      frame)));
    (?:easy|easier|hard|harder)(?= to (?:picture|follow|grasp|understand|hear|remember|say|
      digest)); (?<=makes it )(?:feel )?(?:a lot |much |a bit )?(?:(?:more )?real|easier);
    a (?:good|fine|nice|natural) (?:place|spot|point|note|one(?= to end| to finish)) to (?:start|
      begin|stop|end|pause|finish)(?: on)?;
    (?<=is |are )(?:one thing|all very well|all well and good);
    (?<=percentages are )(?:fine|nice|great); cleared up; (?:all )?caught up(?! in); up to speed;
    obliged; (?<=i am )new (?:here|to this)`,
};

/** Words that are a number, a time or a verdict elsewhere, but not here. */
export const SMALL_WORDS = {
  'this item': `
    (?:this|that|next|last|first|each|quick|short|final|daily|weekly|monthly|yearly) one;
    the one(?= (?:i|we|you|that|with|in));
    (?<=that is |^)one(?= for (?:the|my) (?:note|log|diary))`,
  'an item': `
    (?<=${START}|(?:here is|there is|is there|has|have|got|found|saved|tell us|give me|
      give us) )one(?: more)?(?= for | from | in the source| about |(?<!^one)${END})`,
  'a word': `(?<=(?:spend|need|have|got|give this item) )${MOMENT}`,
  'the year': '(?:the )?year to date',
  tell: `
    (?<=(?:${START}|to |me |you |will |can |please |for ))shar(?:e|ing)(?= (?:it|them|that|this|
      the|a|one|some|with)\\b|${END})`,
  'the next': '(?<=^and |what is )(?:the )?(?:second|third)(?= one| thing|\\?)',
  them: '(?:the two|both)(?= side by side| compare| together)|(?<=see |hear |have )both(?=\\.)',
  'which item': 'which ones?',
  another: `
    one(?: (?:more|last|other|final|quick|small|little|short|extra|further|
      brief))*(?= ${PART_OF_THE_SHOW});
    (?:a couple|a few|two|three)(?: of| more| quick)?(?= (?:thing|(?<=more |quick )figure|number|
      word|${anyNoun(TALK)})); a second(?= (?:listen|glance))`,
  now: `
    (?:for|in) ${MOMENT}; so far; (?<!with )a (?:little|bit|touch)${END};
    in front of (?:you|me|us); at home; on its own; for (?:now|today);
    (?<=(?:heard|hear|got|have|read) (?:that|it) )right; (?<=ask |wondering )the same(?: thing)?;
    always(?= (?:have the|bring the|useful|helpful|handy|helps|matters|thorough|curious|ready|
      happy to)); (?<=(?:i|we|you) (?:have |do )?)(?:always|still|often|almost|nearly|already);
    as of (?:(?:right )?now|today);
    (?<=(?:mentioned|said|asked|promised) [a-z ]*)(?:earlier|before); (?<=follow(?:ing)? )along;
    (?<=(?:at|through|over|about|to|check|checked) the )(?:past|last) few;
    (?<=(?:at|through|about|to) the )past(?= [a-z]); (?<=another [a-z]+ )at a time;
    one (?:at a time|by one);
    (?<=^|that is |how )(?:most|so|super)(?= (?:informative|helpful|useful|interesting|
      instructive)); double(?= check); (?<=we )only(?= (?:have|report|read|know));
    much(?= (?:clearer|simpler)); right now; right(?= here| there); as a whole; as well;
    at the moment; out loud; (?<=look )closer;
    a (?:little|bit)(?= further| closer| more (?:context|detail|background));
    well(?= prepared| organi[sz]ed); in full; in order; side by side;
    (?<=clear |simple |plain )enough;
    (?<=(?:me|us) (?:[a-z]+ ){0,3})(?:again|once more|one more time)`,
  for: 'as(?= (?:a|an|our) (?:yardstick|reference|comparison|reminder|aside|recap))',
  all: '(?<=(?:tell|ask|give) (?:me|us) |covered |covers )(?:everything|anything)',
  note: '(?<=(?:there|like|with|add|me|is there) a |^a |^one )(?:small |quick )?footnote',
  page: 'right page',
  'a look': `(?<=take )${MOMENT}`,
  'on the list': 'on the (?:board|docket|menu|slate|card|bill|radar(?=\\?))',
  stop: 'port of call',
  about: `
    (?<=(?:looks?|looking|sounds?|been|day|week|moved?|stock|company|numbers?|figures?|
      headlines?|story|feel) )like`,
  whether: '(?<=(?:wonder|wondering|see|ask|know|check|me|us) )if',
};
