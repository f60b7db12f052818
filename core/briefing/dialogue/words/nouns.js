// Left out on purpose: people and business events, from which a new fact could be built, and things
// that stand for a rise, a fall or a tip (rocket, roof, basement, exit, umbrella, champagne).

/** Parts of the talk. Unlike "a good number", "a good summary" passes no verdict on a holding. */
export const TALK = `analogy anecdote answer aside backdrop background clarification comment
  comparison context definition description detail detour digression explainer fact factoid
  framing handoff handover insight intro introduction note nugget observation overview perspective
  postscript primer question recap reference refresher remark reminder rundown segue subject
  summary tangent thought tidbit topic transition translation trivia yardstick`;

/** The show and what it tells. A remark may call a fact one of these. */
export const TOPICS = `accuracy acronym agenda almanac angle arithmetic attention basic bearings
  bit blackboard breakdown brevity briefing broadcast bulletin calculation caveat chapter
  character chart chat check checklist checkpoint clarity clipboard clipping column commentary
  concept contrast conversation cue curiosity dashboard data date datum debrief decimal delivery
  department desk development diary digest discussion distinction ear edition english entry
  episode equation essential excerpt eye eyebrow figure focus formula frame front gauge gist
  glance glimpse glossary handle heading highlight homework information ingredient instalment
  interest interruption item jargon kind label language layer ledger length lens line lineup lingo
  list log logbook look lowdown marker math maths meaning measure measurement memo memory mention
  metric mind mouthful name narrative newspaper notebook notepad nuance number nutshell opener
  outline outset page papers paragraph part particular passage patience peek percentage phrase
  phrasing picture piece playbill plot point preamble precision presentation program programme
  pronunciation proportion query quotation quote read reading readout rephrasing replay research
  retelling review roster roundup scale scene scoop score scoreboard scorecard screen section
  segment selection sense sentence sequence setup sheet shorthand show side signpost sketch
  snapshot snippet sort speciality specialty specific spelling spotlight spreadsheet standpoint
  stat statistic stop stuff substance syllable synopsis table takeaway tale tally tape term
  terminology text theme thing thread ticker title tour transcript tutorial update version view
  vocabulary walkthrough way whiteboard word wording wrapup`;

/** Only a chapter that has a story may say that it has one. */
export const NEWS_NOUNS = `article coverage dispatch headline news newswire outlet paper press
  publication report reporter reporting source story wire`;

/** Everyday things, for the cohosts' own colour. They may not be said of a fact or a holding. */
export const THINGS = `abacus accent actor afternoon aisle album alphabet announcer apricot apron
  archive arena armchair armrest atlas audience author bacon bag bagel bagpipe ballpark banana
  band banjo barn baseball basketball baton batter beach bean beard bearing berth bicycle binder
  binoculars biscuit blanket book bookcase bookmark bookshelf booth bowl box bread breakfast
  breath bridge briefcase broom brush bus butler butter button cabin cabinet cafe calculator
  calendar camera candle candlestick canvas caption card cardigan carpet cast catalogue cello
  cereal chair chalk channel cheese chess chin choir chorus cinema circle clarinet classroom clock
  cloth coast coaster cocoa coffee collar color colour comb commute compass cookie corridor
  costume couch counter crayon crew crossword crouton crumb crumpet cup cupboard cupcake curtain
  deck desk dial dialogue dictionary dinner dish doodle doughnut drama drum drumstick dugout easel
  elbow encyclopedia ensemble entrance envelope eraser evening face finger flask flute folder
  footlight fork fountain fridge gallery garden glasses glove grammar guest guitar habit hall hand
  handbook handwriting harbor harbour harp hat head headphone helm highlighter hobby home honor
  honour horn huddle ink inkwell inning interlude intermission interval jacket jam jar jersey
  jigsaw journal journey jug juice kazoo kettle keyboard kitchen knee ladle lamp lane lap lectern
  lemonade library lighthouse locker lunch magazine manner manuscript map marker marmalade matinee
  meal melody menu mic microphone milk mirror mitten monocle monologue morning moustache muffin
  mug museum music mustache napkin narrator neighborhood neighbourhood newsroom nose notecard
  novel oar oatmeal oboe opera orchestra oven pace pad paint palette pancake pantry paperclip
  paperwork parcel park passage passenger pastry path pen pencil pepper performer photograph piano
  pickle pier pillow place plate playbook podcast podium poem poetry porch porridge postcard
  poster pot practice pretzel prologue prop prose protagonist puzzle quay queue quill quiz radio
  recipe referee rehearsal rhythm ribbon river road roll room route routine ruler sandwich saucer
  scarf school scone scrapbook script sea seat shelf shirt shoe shore shortbread shoulder sip
  slate sleeve slipper smoothie snack sock sofa soliloquy song soup spectacles speech spoon sport
  spyglass stadium stage stamp stapler station stool stopwatch street studio sugar suitcase supper
  suspense sweater table tea teabag teacup teapot teaspoon telescope textbook theater theatre
  thermos throat thumb toaster tour towel town tray trombone trumpet tuba tune typewriter ukulele
  verse vessel village violin voice voyage waffle waistcoat wardrobe wheel whistle window workshop
  wrist yard yogurt`;

/** What facts are about. The cohosts may ask about these and turn to them, but say nothing of them. */
export const MARKET_NOUNS = `amount asset balance benchmark change close coin company crypto
  currency dividend dollar earnings euro exposure forex fund fundamentals holding income index
  indexes investment level market money move movement multiple pair payout performance pocket
  portfolio position pound price range rate ratio session share size stake stock total trend
  valuation value volume wallet watchlist weighting yield`;

export const PEOPLE = `audience beginner buddy buff captain coach cohost colleague commuter driver
  everybody everyone fans folk friend geek host listener lovers madam maestro mate nerd newcomer
  pal partner people person professor sir skipper somebody someone team`;

export const PERIODS = `day friday history monday month saturday session sunday thursday tuesday
  wednesday week weekend year yesterday`;
