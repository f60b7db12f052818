import { seededRandom } from '#core/random.js';

// The companies are real and the events are not, so none of these may be able to move a price.
const WORDINGS = {
  stock: [
    '{name} to open a research lab in Lisbon',
    '{name} signs a solar power deal for its offices',
    '{name} launches an apprenticeship program with 200 places',
    '{name} appoints a chief design officer',
    '{name} sets date for annual shareholder meeting',
    '{name} partners with a Denver university on robotics',
    '{name} unveils a redesigned mobile app',
    '{name} expands customer support to five more languages',
    '{name} commits $2 million to public libraries',
    '{name} completes the renovation of its headquarters',
    '{name} rolls out electric vans across its fleet',
    '{name} agrees to sponsor the Dublin marathon',
    '{name} launches a recycling pilot for packaging',
    '{name} extends paid parental leave for its staff',
    '{name} wins approval to build a visitor center',
    '{name} to plant 50,000 trees in Scotland',
    '{name} adds 300 engineering jobs in Toronto',
  ],
  crypto: [
    '{name} developers launch updated wallet software',
    '{name} foundation awards $1 million in student grants',
    '{name} completes an independent security audit',
    '{name} community approves Oslo as host of its conference',
    '{name} project translates its manuals into five languages',
    '{name} test network resumes after planned maintenance',
    '{name} fund manager appoints chief accountant',
    '{name} payments expand to museum shops in Osaka',
  ],
};
const SECTORS = ['technology', 'bank', 'energy', 'retail', 'health care', 'airline', 'mining'];

function marketHeadline({ priceOn }, day) {
  const sector = SECTORS.at(day % SECTORS.length);
  const change = priceOn(day) / priceOn(day - 1) - 1;
  if (Math.abs(change) < 0.002) return `Wall Street holds steady as ${sector} shares drift`;
  return change > 0
    ? `Wall Street rises as ${sector} shares gain`
    : `Wall Street slips as ${sector} shares fall`;
}

/** A listing's invented headline of the day, if it has one. Each day takes the next wording. */
export function headlineOn(listing, day) {
  const { type, symbol, displayName } = listing.instrument;
  if (symbol === '^GSPC') return marketHeadline(listing, day);
  if (!listing.shares) return undefined;
  const place = day + Math.floor(seededRandom(displayName)() * 1000);
  return WORDINGS[type].at(place % WORDINGS[type].length).replace('{name}', displayName);
}
