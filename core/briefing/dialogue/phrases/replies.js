import { END, MOMENT, oneOf, START } from './parts.js';

const THANKS = `
  many thanks; why, thank you; thank(?:s| you) (?:a lot|a bunch|again|(?:so|very) much|as ever);
  much appreciated; cheers(?=, friend); any ?time; (?:no|not a) (?:problem|trouble)(?: at all)?;
  no worries(?=, friend); not at all; do not mention it; (?:it is |always )?(?:a|my) pleasure;
  the pleasure is (?:all )?mine;
  (?:you are |that is |how )?(?:too |very |so |most )?kind(?: of you)?; you are most welcome;
  at your service; you know me (?:too |so )?well;
  (?:glad|happy) (?:to|i could) (?:help|explain|share);
  (?:i )?could not have (?:said|put) it better(?: myself)?; likewise; guilty as charged;
  (?:i do|i try|one does) (?:my|one is) best; (?:that|it) is (?:my|the|our) job;
  all part of the (?:job|service);
  (?:forgive|pardon|excuse) (?:me|the (?:interruption|jargon|pun)); sorry to (?:interrupt|cut in)`;

const AGREEING = `
  sounds (?:good|great|fair|like a plan)(?: to me)?; (?:that )?works for me; fine by me;
  suits me; (?:will|can) do; you (?:bet|got it); gotcha; (?:roger|copy)(?: that)?; i am on it;
  on it; (?:i )?(?:would|will) (?:be (?:happy|glad|delighted)|love)(?: to)?;
  (?:glad|delighted) to; coming (?:right )?up(?= ?[.!]); right away; do not mind if i do;
  i would not dream of it; fair;
  (?:great|perfect|excellent|lovely|wonderful|splendid|marvell?ous|awesome|good|
    cool)(?=, (?:let us|that is (?:noted|everything|all|it|clear)|noted|(?:i have )?got (?:it|
    that)|that is what|that helps|here|and|so|now|then|thank|go|on to|what|over|next));
  (?:that )?makes sense(?=, thank); (?<=okay, )makes sense; message received; consider it done;
  righto; deal; got that; (?:you |i )?learn something(?: new)? every (?:day|show|episode);
  (?:that is )?news to me; me too; i did not know(?=\\.); (?<=yes, )do;
  you (?:think|have thought) of everything; (?<=, )i am afraid; that would be me;
  great minds(?: think alike)?; that is correct; correct; spot on; simple as that;
  you do not miss (?:a thing|much|a trick); i (?:nearly |almost )?missed that; you are on;
  good (?:call|eye|idea|plan|thinking)(?=[.!]|, friend); nicely done(?=, friend);
  you took the words(?: right)? out of my mouth; tell me something i do not know;
  i (?:believe|think) so; quite right; not a bit; right on cue; right on it;
  so (?:am|was|do|did) i; same here; just checking; good enough for me`;

const TAKING_TURNS = `
  (?:ask|fire|read) away; go for it(?=, friend); (?<=(?:sure|okay|yes), )go for it;
  go right (?:ahead|on); be my guest; shoot; try me; deep breath; take all the time you need;
  (?:let us get )?back (?:on track|to business|to it)(?=,| then); no sugar ?coating(?: it)?;
  keep (?:them|'em) coming; (?:please |do |pray )(?:share|tell|do|continue); say on;
  (?:i am )?ready (?:if|when|whenever) you are; you are up(?: next)?;
  you have the (?:floor|stage); it is over to you; (?:it is )?(?:your|my) (?:go|cue);
  (?:you|me) first; after you; (?:but )?before (?:that(?!:)|we (?:do|go));
  (?:and )?after that(?=\\?); one (?:sec|second|minute); ${MOMENT}; found it;
  here they (?:are|come); there you have it; spill(?: the beans)?;
  (?:almost|nearly)(?: there| done| finished)?(?=\\.);
  (?:(?:i|we) have )?not (?:quite |just )?yet; almost forgot;
  (?:just |only )one(?: more)?(?=[.:]); (?:one more|last one);
  (?:we are |i am )?all (?:set|done|caught up);
  nothing (?:more|else|further) (?:from me|to add|on my (?:list|sheet|end)); nothing to add;
  not(?:hing)? from me; the suspense is killing me;
  do not (?:hold back|stop there|be shy|tease(?: me)?); (?:done and dusted|moving on);
  onto the next(?: one)?`;

const ADDING = `
  (?:on top of|along with|beyond|apart from) (?:that|this); what is more; in addition;
  besides(?: that)?; plus; (?:second|third)(?:ly)?(?=:); for good measure;
  as we (?:speak|record(?: this)?); at the same time(?=:); (?:at|by) the clos(?:e|ing bell)(?=:);
  all in(?=:); for (?:the sake of )?completeness; (?:keep|bear) in mind;
  (?:just )?so (?:you know|we are clear); in any case;
  while (?:i have you|i am at it|i think of it|i remember); in your case; speaking of which;
  with that(?: said| in mind| covered| done)?(?=, (?:on|let|we|over|back|it is time));
  at any rate; to be (?:fair|sure); in fact; as a matter of fact; sure enough(?=\\.);
  all in all(?=:); either way(?=,)`;

/** What people say to each other. Each is harmless only as a whole clause. */
export const REPLIES = {
  ', okay,': `${START}${oneOf([THANKS, AGREEING, TAKING_TURNS, ADDING].join(';'))}(?: then| now)?${END}`,
};
