import { END, IT, START } from './parts.js';

/** Ways to explain, to move on and to close a subject. */
export const PRESENTING = {
  'explain this': `
    take (?:this|that|the (?:next|first|last)) one;
    (?<=(?:sure|okay|yes|right),+ i will )take it;
    get (?:${IT}|the [a-z]+) out(?: of the way|(?= first)); get the ball rolling;
    to close (?:${IT} )?out(?=:);
    (?<=let (?:us|me) |(?:can|may) i )(?:jump|get|cut)(?: right| straight)? (?:in(?<!get in)|
      to it|into it);
    (?<=let us |shall we |i will )(?:carry on|get going|go ahead|push on|roll|get on with it|
      get down to (?:it|business)); keep track of(?: all)?;
    pick (?:it )?up (?:where we left off|(?:from )?t?here);
    start (?:at|from) the (?:top|beginning); add(?:ed|ing)? (?:it|them)(?: all)? up;
    run ${IT} (?:by|past) me(?: again)?;
    keep (?:${IT}|the show) (?:short|simple|brief|plain|moving|quick|rolling)(?: along)?;
    (?:say|read) ${IT} (?:again|once more|twice); make sure(?: that)?;
    (?:stick|keep) (?:to|with) (?:the (?:facts|numbers|figures|headline)|what we (?:know|have)|
      what is reported); leave (?:${IT}|stock|the [a-z]+) (?:there|at that);
    take (?:${IT}|these) (?:slowly|step by step|from the top|in order|from (?:here|there)|
      one at a time|one by one); put a (?:figure|number) (?:on|to) ${IT};
    (?:put|puts|putting|set|sets) (?:${IT}|stock|(?:that|the) (?:move|day))(?= (?:in|
      into) (?:some )?(?:context|perspective|proportion|words|money|dollars)| ?, okay| (?:beside|
      next to|alongside|against|plainly|simply|another way|this way));
    let (?:that|this)(?: one)? (?:sink in|settle|land); take (?:that|this) in${END};
    zoom(?:ing)? (?:out|in); widen the (?:lens|view|frame);
    (?:take a step|step|stepping|pull|pulling) back(?= (?:for|a|and|to)\\b|[,.:]);
    (?:dig|dive|get) (?:right |straight )?(?:into ${IT}|deeper); (?:dig|dive)(?: right)? in;
    (?:switch|change|shift)(?:ing)? gears; keep (?:going|moving|rolling|score); press on;
    cut to the chase; (?<=we )leave stock(?=[,:]); (?<=there we (?:will )?)leave stock;
    (?:do|did|done|doing) the sums;
    go (?:in order|one by one|(?:one level |a (?:level|bit|little) )?deeper);
    (?:pull|zoom) (?:back )?the (?:camera|lens)(?: back| out)?; check(?:ed)? the records?`,
  'look at': `
    (?:get|jump) into(?= the (?:detail|number|figure|stor|news|headline|fact));
    (?<=(?:i|we|us|me|to|will) )(?:dig|dug|dive|delve|drill|drill down) into(?= [a-z]);
    check in (?:on|with);
    (?<=(?:let us|let me|(?:i|we) (?:must|should|can|will)) )not (?:skip|forget|rush|gloss|
      overlook|leave out|bury|dwell on|linger on|bore (?:you|anyone) with)(?: past| over)?;
    (?:come|go|get|circle) back to; stay (?:with|on)(?= .*(?:moment|second|minute))`,
  listen: 'pay(?:ing)? attention(?<=(?:i am|we are) .*)',
  yardstick: '(?<=(?:useful|handy|helpful) )benchmark',
  see: '(?:find|work|figure) out; (?<=i )worked (?:it|that) out',
  'on to': `
    (?:moving|move) (?:right |swiftly )?(?:on|along)(?: to)?; now for;
    ${START}(?:speaking of|as (?:for|to|regards)|straight to|taking(?= the (?:day|week|month|
      year))|before(?= the (?:news|headline|story),)|curtain up on|in terms of|regarding|
      when it comes to);
    ${START}(?:look|turn|mov|switch|shift|com|stick|stay|start|gett|
      go)ing(?: back| over| now)? (?:at|to|with)(?! it);
    ${START}(?:back|it is time|time) (?:to(?= you| the| stock| our| your)|for(?= (?:the|some|
      stock|currencies|crypto|your|our|a (?:quick |little |bit of )?(?:look|recap|context|
      headline|word|story))))`,
  next: `
    (?:next|first|last) up; up (?:next|first); on deck; first (?:of all|off);
    to (?:start|begin) with; for starters`,
  'is next': `
    (?:steps?|stepping) (?:up to the plate|into the spotlight|onto the stage);
    takes the (?:stage|field)`,
  'that covers':
    'that (?:wraps up|rounds out|does it for|takes care of|is (?:enough|a wrap) (?:about|on|for))',
  'this is the summary': `
    that (?:just )?about (?:does|covers|sums) it(?: up)?; that (?:sums|wraps) it up;
    that is (?:about )?(?:it|all|everything|the lot|a wrap)(?: (?:i|
      we) have(?: got)?)?(?= on| from| here| for you|${END}); that is the (?:day|session)${END};
    that is (?:where|how) (?:things|it|we|you) stands?;
    that is (?:all|what) (?:the (?:headline|story|report|source) (?:says|said|reports|
      is reporting)|we (?:know|have));
    (?:that|this|it) (?:is|comes|came) (?:straight |direct )?(?:from|according to) the source;
    (?:that is|those are) their (?:reporting|words|wording|headline);
    (?<=, )(?:from|according to|says) the (?:source|headline|story|report)${END};
    that is how the (?:source|headline) puts it`,
  'this is the summary on': `
    that is (?:it|all|
      everything) for(?= (?:the )?stock| crypto| this one| that one| now| the (?:market|index|
      news|overview|summary|numbers|headlines)| currencies); so much for(?= the)`,
  'the summary': `
    (?<=(?:read|you|only|just|is|hear|with|to) (?:exactly )?)what (?:(?:it|they|the (?:source|
      story|headline|report)) (?:says?|said|ha(?:s|ve)|wrote|reports?|reported)|is (?:been |
      being )?(?:reported|written|in the headline))`,
  'the figure': `
    (?<=(?:have|having|got|get|find|found|need) )the (?:price|rate|total|level|close|
      count)(?! (?:i|we|you) ); (?<=your |listener its )result;
    the (?:count|headline (?:figure|number)|exchange rate|running (?:order|total))`,
  'is the picture': '(?:works out|looks|goes) like this',
  'the picture': `
    the (?:big|bigger|larger|long|longer) (?:picture|view|question|version); the bottom line;
    the play by play; the lay of the land; the state of play; the (?:small|fine) print;
    the long and short of it; the box score;
    (?:a |the )?(?:quick )?(?:market|price|portfolio|crypto) (?:check|update|recap);
    (?:some|a (?:little|bit of)) history;
    the (?:top line|lede|nitty gritty|nuts and bolts|elevator version|skinny|main event);
    (?<=here is )the (?:deal|situation|kicker); the latest(?= from| on|${END}); (?<=your )slice;
    brass tacks;
    (?<=^(?:crypto|stock|headline|story|trivia|number|numbers|recap|quiz|context|news) )time`,
};
