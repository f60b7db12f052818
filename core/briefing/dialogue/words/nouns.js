// Left out on purpose: people and business events, from which a new fact could be built, and things
// that stand for a rise, a fall or a tip (rocket, roof, basement, exit, umbrella, champagne).

/** The show and what it tells. A remark may call a fact one of these. */
export const TOPICS = `accuracy acronym agenda almanac anecdote angle answer arithmetic aside
  attention backdrop background basic bearings bit blackboard breakdown brevity briefing broadcast
  bulletin calculation caveat chapter character chart chat checklist checkpoint clarification
  clarity clipboard clipping column comment commentary comparison concept context contrast
  conversation curiosity dashboard data datum decimal definition delivery description desk detail
  development diary digest discussion distinction ear edition english entry episode equation
  essential excerpt explainer eye eyebrow fact figure focus formula frame framing gauge gist
  glance glimpse glossary handle heading homework information ingredient instalment interest
  introduction item jargon kind label language layer ledger length lens line lineup lingo list log
  logbook look marker math maths meaning measure measurement memo memory mention metric mind
  mouthful name narrative newspaper note notebook notepad nuance nugget number nutshell
  observation outline overview page papers paragraph part particular passage peek percentage
  perspective phrase phrasing picture piece playbill plot point postscript preamble precision
  presentation primer program programme pronunciation proportion query question quotation quote
  reading readout recap reference refresher remark reminder rephrasing replay retelling roster
  roundup rundown scale scene score scoreboard scorecard screen section segment segue selection
  sense sentence sequence sheet shorthand show side sketch snapshot snippet sort specific spelling
  spotlight spreadsheet standpoint stat statistic stop stuff subject substance summary syllable
  synopsis table takeaway tale tally tape term terminology text theme thing thread ticker tidbit
  title topic tour transcript translation tutorial update version view vocabulary walkthrough way
  whiteboard word wording yardstick`;

/** Only a chapter that has a story may say that it has one. */
export const NEWS_NOUNS = `article coverage dispatch headline news outlet publication report reporting
  source story wire`;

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
  poster pot pretzel prologue prop prose protagonist puzzle quay queue quill quiz radio recipe
  referee rehearsal rhythm ribbon river road roll room route routine ruler sandwich saucer scarf
  school scone scrapbook script sea seat shelf shirt shoe shore shortbread shoulder sip slate
  sleeve slipper smoothie snack sock sofa soliloquy song soup spectacles speech spoon sport
  spyglass stadium stage stamp stapler station stool stopwatch street studio sugar suitcase supper
  suspense sweater table tea teabag teacup teapot teaspoon telescope textbook theater theatre
  thermos throat thumb toaster tour towel town tray trombone trumpet tuba tune typewriter ukulele
  verse vessel village violin voice voyage waffle waistcoat wardrobe wheel whistle window workshop
  wrist yard yogurt`;

/** What facts are about. The cohosts may ask about these and turn to them, but say nothing of them. */
export const MARKET_NOUNS = `asset balance benchmark change close coin company crypto currency
  dollar euro fund holding index indexes investment level market money move movement pair
  performance pocket portfolio position pound price rate session share stake stock total value
  wallet watchlist`;

export const PEOPLE = `audience captain coach cohost colleague commuter driver everybody everyone
  folk friend host listener madam maestro pal partner person professor sir skipper somebody
  someone`;

export const PERIODS = `day history month session week weekend year yesterday`;
