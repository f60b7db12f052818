import { END, MOMENT, oneOf, START } from './parts.js';

/** Harmless only as a whole clause: "well" is a pause there, and "did well" a verdict. */
const AS_A_CLAUSE = oneOf(`
  well; right; fine; look; listen; got it; i see; you know; all right; very well; quite so; sure;
  my; happy to; i can; take your time; (?:lovely|great|perfect|brilliant)(?=, thank); steady on;
  of all things; i will be; as it were; so to speak; right you are; true enough; agreed;
  understood; patience; enough said; say no more; you do not say;
  (?:please |do )?(?:go on|go ahead|carry on|keep going|fire away|take it away|lead on|do tell);
  out with it; hit me; lay it on me; spill it; get this; i will bite; i am all ears; slow down;
  (?:it is )?(?:all yours|your turn|my turn); the (?:floor|stage|mic|microphone) is yours;
  after you; (?:would you |please )?do the honou?rs; drum ?roll; jargon alert; here goes;
  allow me; pardon me; (?:here (?:we|you)|there we|off (?:we|you)|on we) (?:go|are);
  (?:here|there) it (?:is|comes); that is (?:fair|right); you are right; shall we;
  (?:would|will) you; if i may; not (?:ours|mine|us|me);
  if you (?:would|will|please|like|can|do not mind|have (?:it|them|one)|missed it);
  when(?:ever)? you are(?: ready)?; curtain up; batter up; play ball; no kidding; how about that;
  (?:straight|right) to (?:it|the point|business); to the point; down to business; good grief;
  one moment`);

const ANYWHERE = `
  (?:that is |what )?(?:an? )?(?:very )?(?:good|great|fair|excellent|fine|nice|reasonable|
    smart) (?:question|point|catch|spot); (?:that is )?(?:always )?(?:good|nice) to know${END};
  fair enough; point taken; so noted; sure thing;
  (?:well|nicely|beautifully) (?:spotted|said|put|noted|read|explained|summed up); ${START}well;
  ^anyway; (?:my|with) pleasure; happy to (?:help|oblige); much obliged;
  thank you (?:very|so) much; thanks? (?:you )?for (?:riding|coming) along(?: with us)?;
  of course; by all means; by the way; mind you; believe it or not; for what it is worth;
  for the record; no less; let the record show(?: it| that${END})?; long story short;
  in (?:short|brief|a nutshell|other words);
  in (?:plain|simple|everyday|practical|real|dollar|cash|percentage|money|layman its) (?:terms|
    words|english|language|speak|money);
  (?:it is |that is )?(?:also )?worth (?:pointing out|adding that|remembering that)(?: that)?;
  thanks? (?:you )?for (?:sticking|staying|bearing|being) with (?:us|me);
  as (?:(?:always|ever)(?!:)|promised|requested|reported|written|printed|it stands|it happens|
    things stand|you (?:say|said)); since you (?:asked|ask|mention it); in case you missed it;
  (?:funny|good that|(?:i am )?(?:so )?glad) you (?:should |)(?:asked|ask|
    mention(?:ed)?)(?: it| that)?${END}; (?:hold on|hang on|wait|give me) ${MOMENT};
  ${START}(?:hold on|hang on|wait|not so fast|sorry)(?=,(?! (?:listener|folks)));
  (?:bear|stay) with (?:me|us); hold that thought; you beat me to it; before i forget;
  that (?:being )?said; keep your (?:eyes on the road|hands on the wheel);
  no need to (?:look at|check|touch) (?:the|your) (?:screen|phone);
  (?:do|(?:i|we) will|let us) not (?:keep|leave) (?:me|us|you|them|anyone|
    the listener) (?:waiting|hanging|guessing|in suspense);
  (?:no|without(?: the| any)?|minus the|skip the) (?:jargon|frills|fuss|spin|drum ?roll|
    further ado); jargon alert; last but not least; first things first;
  one (?:thing|step|fact|number) at a time; closer to home;
  while we are (?:here|at it|on (?:it|the subject)); by (?:way of )?(?:comparison|context);
  (?:look|go)ing (?:further )?back(?: over it| further| a (?:bit|little)(?: further)?)?;
  taking the (?:long|longer|wider) view; make of (?:that|it) what you will;
  (?:that is )?nice and (?:clear|simple|slowly|slow); loud and clear; short and sweet;
  word for word; in black and white; (?:no|nothing) more,? (?:and )?(?:no|nothing) less;
  spoken like a true (?:analyst|pro|professional|host|anchor);
  for (?:those|anyone)(?: of you)? (?:keeping (?:score|track|count)|following along|
    just joining us|driving|listening)(?: at home)?; on the news (?:front|side);
  in (?:the|other) news(?=[,:]); (?<=, )(?:is|does|was) not it${END}`;

/** Whole remarks that keep a conversation going and claim nothing. */
export const STOCK_REMARKS = {
  ', okay,': `${START}${AS_A_CLAUSE}(?: then| now)?${END}; ${ANYWHERE}`,
};
