/** Stands in a headline for the company, coin or market that it is read for. */
export const MARK = '§';

const oneOf = (words) => `(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;

/** Any form of these verbs: "slip" gives slips, slipped and slipping. */
const formsOf = (verbs) => `${oneOf(verbs)}(?:e|y|s|es|ies|[pd]?ed|ied|[ypd]?ing)?`;

const REACHES = "(?:hits?|reach(?:es)?|sets?|notch(?:es)?|posts?|logs?|at|to) (?:[\\w'-]+ ){0,3}?";

const WAYS = {
  up: [
    formsOf(`ris gain jump surg soar climb rall pop rebound advanc spik rocket skyrocket leap bounc
      recover add rip zoom explod`),
    oneOf('rose up higher lifted boosted supported best_day'),
    `${REACHES}(?:highs?|records?(?! low)|peak)`,
    'extends? (?:gains|rally)',
  ],
  down: [
    formsOf(`fall drop slid slip sink tumbl plung plummet slump div dip declin retreat crash tank
      los shed skid sag eas crater stumbl falter`),
    oneOf(
      'fell sank lost down lower dragged pressured under_pressure sells?_off pulls?_back worst_day',
    ),
    `${REACHES}lows?`,
    'extends? (?:losses|slide|declines?)',
  ],
  flat: [oneOf('flat steady mixed muted wavers? little_changed unchanged')],
};

const WAY = new RegExp(
  Object.entries(WAYS)
    .map(([way, words]) => `\\b(?<${way}>${words.join('|')})\\b`)
    .join('|'),
  'gi',
);
const SHARES = oneOf('stocks? shares (?:share_|stock_)?price');
const LINKS = `(?:${formsOf('edg mov end clos finish settl trad turn tick inch hold stay open drift head power zip')} |${oneOf('is are has have had just sharply slightly marginally mostly its')} ){0,3}`;
const OTHERS = `(?:,? (?:and |& )?(?<=[,&] |and )[\\w${MARK}&.'-]+(?: [\\w&.'-]+)??){0,4}?`;
const LEGAL = '(?:,? (?:Inc|Corp|Corporation|Incorporated|plc)\\.?)?';
const ROUGHLY = oneOf(
  'by nearly almost about around over more_than as_much_as another higher lower',
);

/** What follows a move, and not "drops lawsuit", "gains approval" or "falls short". */
const NO_OBJECT = new RegExp(
  `^(?! [\\d,.]+ (?!percent|points)) ?(?:$|[,.;:…—\\d-]|(?:${ROUGHLY}|${oneOf(`as after on amid despite
  to towards? following with while ahead in above below past again further sharply slightly from and
  but at for even led late intraday overnight pre-?market \\w+day`)})\\b)`,
  'i',
);

const endingIn = (...forms) => new RegExp(`(?:${forms.join('|')}) ${LINKS}$`, 'i');

/** What leads up to a move: "Acme shares", a clause's own "shares", "Acme's 9%", or just "Acme". */
const BY_SHARES = endingIn(
  `${MARK}${LEGAL}(?:'s?)?${OTHERS} ${SHARES}`,
  `(?:^|[.,;:—–-] ?|\\b(?:as|but|and|sends?|sending) )(?:the |its )?${SHARES}(?: of ${MARK})?`,
  `${MARK}(?: ${SHARES})?'s? (?<size>[\\d.]+)%`,
);
const BY_NAME = endingIn(`${MARK}${LEGAL}${OTHERS}(?: le(?:ads?|d)(?: \\w+){0,2} stocks)?`);

const SIZE = new RegExp(
  `^(?:,? (?:${ROUGHLY}|up|down|to|close|end))* ([\\d,.]+) ?(%|percent|points)`,
  'i',
);
const REASON =
  /\b(?:as|after|on(?! \w+day| the (?:day|week|month|year)\b)|amid|following|(?<!\d% )by(?! \d)|thanks to)\b/i;
const PERIOD =
  /\b(?:(?:this|last|past|the|in a|in \d+|in (?:two|three|six)) (?:week|month|year|day)s?|year[ -]to[ -]date|ytd|in 20\d\d|weekly|since|from (?:its|the|a))\b/i;
/** These are no sentence without their figure. */
const NEEDS_SIZE = /^(?:add|los|shed)/i;
const PAST = /ed$|^(?:rose|fell|sank|slid|lost)$/i;

/**
 * What a marked headline says that its subject's price did: `[{way, pct, points, hasReason, isPast,
 * isOverPeriod, figure}]`, where `way` is 'up', 'down' or 'flat'. `figure` is its verb and the words
 * for its size, if the headline reads as well without those.
 */
export function movesIn(marked) {
  if (!marked.includes(MARK)) return [];
  return [...marked.matchAll(WAY)].flatMap((match) => {
    const [lead, rest] = [
      marked.slice(0, match.index),
      marked.slice(match.index + match[0].length),
    ];
    const byShares = lead.match(BY_SHARES);
    if (!byShares && !(BY_NAME.test(lead) && NO_OBJECT.test(rest))) return [];
    const way = Object.keys(WAYS).find((name) => match.groups[name]);
    const [figure, size = byShares?.groups.size, unit] = rest.match(SIZE) ?? [];
    // A price that follows the figure is as old as the figure.
    const standsAlone = figure && /^ (?!(?:to|at|from)\b)[a-z]/i.test(rest.slice(figure.length));
    return {
      way,
      figure: standsAlone && !NEEDS_SIZE.test(match[0]) ? [match[0], figure] : undefined,
      [/points/i.test(unit) ? 'points' : 'pct']: size?.replaceAll(',', ''),
      hasReason: REASON.test(rest),
      isPast: PAST.test(match.groups[way]),
      isOverPeriod: PERIOD.test(rest.split(REASON)[0]),
    };
  });
}

/** A headline may call a change flat up to the first, and give it a direction from the second. */
const FLAT_PCT = 0.3;
const LEAST_MOVE_PCT = 0.05;

/** Whether a move agrees with the day's change in percent, to the digits that the headline gives. */
export function agreesWith({ way, pct, points, isOverPeriod }, changePct) {
  if (changePct == null || points || isOverPeriod) return false;
  if (way === 'flat') return Math.abs(changePct) < FLAT_PCT;
  const tolerance = pct?.includes('.') ? 0.06 : 0.5;
  const sameSize = !pct || Math.abs(Math.abs(changePct) - pct) <= tolerance;
  return sameSize && changePct * (way === 'up' ? 1 : -1) >= LEAST_MOVE_PCT;
}

/** Marks a figure that was left out of a quotation. */
export const GAP = ' …';

/**
 * A headline written during the session gives the move as it then stood. Where that is within twice
 * the day's change, its figure is left out, so that its reason can still be read.
 */
export function withoutPassedFigures(text, moves, changePct) {
  const hasPassed = (move) =>
    move.figure &&
    agreesWith({ way: move.way }, changePct) &&
    !agreesWith(move, changePct) &&
    Math.abs(Math.log2(move.pct / Math.abs(changePct))) <= 1;
  return moves
    .filter(hasPassed)
    .reduce((rest, { figure }) => rest.replace(figure.join(''), figure[0] + GAP), text);
}
