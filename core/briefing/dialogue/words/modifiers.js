/** Adjectives that pass no verdict on a holding and cast no doubt on a fact. */
export const QUALITIES = `able abstract amused attentive awake aware blunt brief brisk candid
  civil clean clear clearer compact concise concrete courteous crisp curious detailed digestible
  direct distinct eager elegant enlightening exact factual faithful fascinated fascinating fond
  formal frank friendly glad graspable grateful handy happy helpful honest human humble impatient
  important informative inquisitive instructive interested interesting intrigued intriguing keen
  latest legible lucid meaningful memorable methodical meticulous musical nautical neat nosy
  numerical objective orderly overall personal pithy plain plainer plainest polite practical
  precise prompt proper punctual quick quicker readable ready relevant respectful separate short
  shorter simple simpler simplest sincere sober spoken straight straightforward succinct tangible
  terse theatrical thorough thoughtful unambiguous understandable unvarnished useful verbal vivid
  willing wordy`;

/** Harmless only before a noun: "the final figure", but not "that's final". */
export const ATTRIBUTES = `accurate actual additional alert annual appropriate bare basic broad
  broader careful central certain classic closer closing complete crucial current daily dear deep
  dry entire essential everyday extra final fresh front full fuller general immediate individual
  key literal little local logical main minor monthly natural necessary neutral obvious official
  opening own particular primary principal raw real remaining single technical trusty vital wee
  weekly whole wide wider yearly`;

/** Adverbs and interjections, which change nothing about what a sentence claims. */
export const FILLERS = `absolutely actually ah aha ahem ahoy aloud alright also anyhow aye
  basically briefly carefully certainly clearly closely definitely directly duly especially
  essentially exactly finally frankly gently genuinely gladly hello hey hi hm hmm honestly however
  huh incidentally indeed itself just kindly lastly meanwhile mm myself naturally neatly now oh ok
  okay onward onwards ooh ourselves particularly personally plainly please politely precisely
  promptly properly quickly rather really separately simply slowly specifically thanks thoroughly
  though today too truly very yeah yep yes yourself`;

/** A strong reaction, which fits only a story or a large move. */
export const EMPHASIS = `blimey busy crikey dramatic eventful golly goodness gosh gracious heavens
  lively notable noteworthy noticeable quite remarkable striking whoa wow`;

/** Safe to ask, since a fact then answers, but a new fact if stated. */
export const ASKING_WORDS = `ago all alone already among any anybody anyone anything anywhere
  apart approximately as average before behavior behaviour big bigger biggest chunk common cost
  difference direction distance earlier either elsewhere ever everything exception far fraction
  frequent gap holds isolated large largest lately long longer lot many missing mood most much new
  norm normal normally odd often ordinary originally others owns past pattern peers portion
  previous previously proportionally purchase quiet range rare recent recently regular relative
  relatively roughly routine same sector shape significant similar since size slice somewhere
  standard standards status strange streak stretch such surprising territory throughout tone trade
  traded treat treated treating trend typical typically uncommon unique until unusual usual
  usually versus weight whether widespread within yet yield`;

export const GRAMMAR = `a about across against alongside an and another at back beside between but
  by each else first for from here how i in into it its last me more my next of on only onto or
  other our ours over rest so some something than that the them then there these this those
  through to us we what where which who whose with you your yours`;
