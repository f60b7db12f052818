import { END, IT, START } from './parts.js';

/** Ways to explain, to move on and to close a subject. */
export const PRESENTING = {
  'explain this': `
    (?:break|boil|slow|write|writ|jott?|note|not)(?:s|ing)? ${IT} down;
    (?:summ?|wrapp?|clear|bring|brought|look|pull)(?:s|ed|ing)? ${IT} up;
    (?:spell|lay|read|round|point)(?:s|ing)? ${IT} out; (?:sum|wrap) up; kick ${IT} off;
    run ${IT} (?:by|past) me(?: again)?;
    keep ${IT} (?:short|simple|brief|plain|moving|quick|rolling);
    (?:say|read) ${IT} (?:again|twice); make sure(?: that)?;
    (?:stick|keep) (?:to|with) (?:the (?:facts|numbers|figures|headline)|what we know);
    leave (?:${IT}|stock|the [a-z]+) (?:there|at that);
    take ${IT} (?:slowly|from the top|in order|from here|one at a time|one by one);
    put a (?:figure|number) (?:on|to) ${IT};
    (?:put|puts|putting|set|sets) (?:${IT}|stock|(?:that|the) move)(?= (?:in|
      into) (?:some )?(?:context|perspective|proportion|words|money|dollars)| ?, okay| (?:beside|
      next to|alongside|against|plainly|simply|another way|this way));
    let (?:that|this)(?: one)? (?:sink in|settle|land); take (?:that|this) in${END};
    zoom(?:ing)? (?:out|in); widen the (?:lens|view|frame);
    (?:take a step|step|stepping|pull|pulling) back(?= (?:for|a|and|to)\\b|[,.]);
    (?:dig|dive|get) (?:right |straight )?(?:into ${IT}|deeper); (?:dig|dive)(?: right)? in;
    (?:switch|change|shift)(?:ing)? gears; keep (?:going|moving|score); press on;
    cut to the chase; (?<=we )leave stock(?=[,:]); do the sums; check the record`,
  'look at': `
    (?:dig|dive|get) into(?= the (?:detail|number|figure|stor|news|headline|fact));
    check in (?:on|with); (?<=let us )not (?:skip|forget|rush|gloss)(?: past| over)?;
    (?:come|go|get|circle) back to; stay (?:with|on)(?= .*(?:moment|second|minute))`,
  see: '(?:find|work|figure) out',
  'on to': `
    (?:moving|move) (?:right |swiftly )?(?:on|along)(?: to)?; now for;
    ${START}(?:speaking of|as for|turning to|straight to|staying with|curtain up on);
    ${START}(?:back|it is time|time) (?:to(?= you| the| stock| our| your)|for(?= (?:the|some|
      our|a (?:quick |little |bit of )?(?:look|recap|context|headline|word|story))))`,
  next: `
    (?:next|first|last) up; up (?:next|first); on deck; first of all; to (?:start|begin) with;
    for starters`,
  'is next': `
    (?:steps?|stepping) (?:up to the plate|into the spotlight|onto the stage);
    takes the (?:stage|field)`,
  'that covers': 'that (?:wraps up|rounds out|does it for|takes care of|is enough (?:about|on))',
  'this is the summary': `
    that is (?:it|all|everything)(?= on| from|${END}); that is the (?:day|session)${END};
    that is (?:where|how) (?:things|it|we|you) stands?;
    that is (?:all|what) (?:the (?:headline|story|report|source) (?:says|said|reports|
      is reporting)|we (?:know|have));
    (?:that|this|it) (?:is|comes|came) (?:straight |direct )?(?:from|according to) the source;
    (?:that is|those are) their (?:reporting|words|wording|headline);
    (?<=, )(?:from|according to|says) the (?:source|headline|story|report)${END};
    that is how the (?:source|headline) puts it`,
  'this is the summary on': `
    that is (?:it|all|everything) for(?= stock| crypto| the (?:market|index|news));
    so much for(?= the)`,
  'is the picture': '(?:works out|looks|goes) like this',
  'the picture': `
    the (?:big|bigger|larger|long|longer) (?:picture|view|question|version); the bottom line;
    the play by play; the lay of the land; the state of play; the (?:small|fine) print;
    the long and short of it; the box score`,
};
