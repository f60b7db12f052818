/** The kinds of topic that each beat brings to a show. A cohost tells those of their own beat. */
const KINDS = {
  news: ['story'],
  longView: ['longRun', 'dividends', 'positionIncome', 'income'],
  explainer: ['perShare', 'hundred', 'buys'],
  records: ['streak', 'streakEnded', 'extreme', 'biggest', 'recent'],
  valuation: ['earnings', 'size', 'range', 'valueMoved'],
  risk: ['swings', 'worstDay', 'unusual', 'ordinary', 'stake', 'topThree'],
  comebacks: ['fromPeak', 'fromTrough'],
  market: ['versus'],
};

const BEAT_BY_KIND = new Map(
  Object.entries(KINDS).flatMap(([beat, kinds]) => kinds.map((kind) => [kind, beat])),
);

export const beatOf = ({ kind, beat }) => beat ?? BEAT_BY_KIND.get(kind);

export const specialistIn = (topic, cohosts) => cohosts.find(({ beat }) => beat === beatOf(topic));
