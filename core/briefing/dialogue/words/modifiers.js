/** Adjectives that pass no verdict on a holding and cast no doubt on a fact. */
export const QUALITIES = `able abstract amused attentive awake aware blunt brief brisk candid
  civil clean clear clearer compact concise concrete courteous crisp curious detailed digestible
  diligent direct distinct eager efficient elegant eloquent enlightening exact factual faithful
  fascinated fascinating fond formal frank friendly geeky glad graspable grateful handy happy
  helpful honest human humble impatient important informative inquisitive instructive interested
  interesting intrigued intriguing keen latest legible lucid meaningful memorable methodical
  meticulous modest musical nautical neat nerdy nosy numerical objective observant orderly
  organised organized overall personal pithy plain plainer plainest polite practical precise
  prompt proper punctual quick quicker readable ready relevant respectful separate short shorter
  sidelong simple simpler simplest sincere snappy sober specific speedy spoken straight
  straightforward succinct swift tangible terse theatrical thorough thoughtful unambiguous
  understandable unvarnished useful verbal vivid willing wordy`;

/** Harmless only before a noun: "the final figure", but not "that's final". */
export const ATTRIBUTES = `accurate actual additional alert annual appropriate bare basic bonus
  broad broader careful central certain classic closer closing complete concluding crucial current
  daily dear deep dry entire essential everyday extra final finer fresh front full fuller general
  immediate individual key literal little local logical main minor monthly natural necessary
  neutral obvious official opening own particular parting primary principal raw real remaining
  single supporting technical trusty vital wee weekly whole wide wider yearly`;

/** Adverbs and interjections, which change nothing about what a sentence claims. */
export const FILLERS = `absolutely actually additionally ah aha ahem ahoy aloud alright alrighty
  also anyhow aye basically briefly carefully certainly clearly closely currently definitely
  directly duly especially essentially exactly finally firstly frankly gently genuinely gladly
  hello hey hi hm hmm honestly however huh incidentally indeed interestingly itself just kindly
  lastly meanwhile mm myself naturally neatly now oh ok okay onward onwards ooh ourselves
  particularly personally plainly please politely precisely promptly properly quickly rather
  really separately simply slowly specifically thanks thoroughly though today too truly very yeah
  yep yes yourself`;

/** A strong reaction, which fits only a story or a large move. */
export const EMPHASIS = `blimey busy crikey dramatic eventful golly goodness gosh gracious heavens
  lively notable noteworthy noticeable quite remarkable striking whoa wow`;

/** Safe to ask, since a fact then answers, but a new fact if stated. */
export const ASKING_WORDS = `active ago alone already among anybody anyone anywhere apart
  approximately around average behavior behaviour big bigger biggest chunk common concentrated
  cost difference different direction distance earlier either elsewhere ever exception exchange
  exposed far few footprint fraction frequent gap generally heavily historical historically holds
  isolated large largest lately long longer lot many meaningfully missing mood most much near new
  norm normal normally nowadays odd often ordinarily ordinary originally others owns past pattern
  peers performer portion previous previously priced proportionally purchase quiet rare recent
  recently regular relative relatively roughly routine same sector several shape significant
  similar since slice somewhere standard standards status still strange streak stretch such
  surprising territory throughout time tone treat treated treating typical typically uncommon
  unique until unusual usual usually valued versus volatile weight while widespread within yet`;

export const GRAMMAR = `a about across against all alongside an and another any anything as at
  back before beside between but by each else everything first for from further here how i in into
  it its last me mine more my next not of on only onto or other our ours over rest so some
  something than that the them then there these they this those through to us we what when where
  whether which who whose with without you your yours`;

/** Harmless only where a cohost is the one who will, can or should. */
export const MODALS = 'can could may might must shall should will would';

/** Harmless only after a verb of speech. */
export const PARTICLES =
  'again ahead along away beautifully down nicely off out perfectly together up well';
