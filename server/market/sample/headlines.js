import { seededRandom } from '#core/random.js';

// The companies are real and the events are not, so none of these may be able to move a price.
const WORDINGS = {
  stock: [
    '{name} opens a new research center in {city}',
    '{name} signs a solar power deal for its offices',
    '{name} launches an apprenticeship program with 200 places',
    '{name} appoints a new head of design',
    '{name} announces the date of its annual shareholder meeting',
    '{name} partners with a university in {city} on robotics',
    '{name} unveils a redesigned mobile app',
    '{name} expands customer support to five more languages',
    '{name} commits $2 million to public libraries',
    '{name} completes the renovation of its headquarters',
    '{name} rolls out electric vans across its fleet',
    '{name} signs a three-year deal to sponsor the {city} marathon',
    '{name} launches a recycling pilot for packaging',
    '{name} extends paid parental leave for its staff',
    '{name} wins approval to build a visitor center',
    '{name} agrees to fund the planting of a million trees',
    '{name} adds 300 engineering jobs in {city}',
  ],
  crypto: [
    '{name} developers release a wallet update',
    '{name} foundation launches a grant program for students',
    '{name} developers complete a security audit',
    '{name} community announces a conference in {city}',
    '{name} developers launch a new test network',
    '{name} project adds documentation in five more languages',
    '{name} foundation partners with a university on research',
  ],
};
const CITIES = ['Lisbon', 'Denver', 'Dublin', 'Toronto', 'Osaka', 'Austin', 'Oslo', 'Madrid'];
const SECTORS = ['technology', 'bank', 'energy', 'retail', 'health care', 'airline', 'mining'];

function marketHeadline({ priceOn }, day) {
  const sector = SECTORS.at(day % SECTORS.length);
  return priceOn(day) > priceOn(day - 1)
    ? `Wall Street rises as ${sector} shares gain`
    : `Wall Street slips as ${sector} shares fall`;
}

/** A listing's invented headline of the day, if it has one. Each day takes the next wording. */
export function headlineOn(listing, day) {
  const { type, symbol, displayName } = listing.instrument;
  if (symbol === '^GSPC') return marketHeadline(listing, day);
  if (!listing.shares) return undefined;
  const place = day + Math.floor(seededRandom(displayName)() * 1000);
  const pick = (choices) => choices.at(place % choices.length);
  return pick(WORDINGS[type]).replace('{name}', displayName).replace('{city}', pick(CITIES));
}
