/** What makes a figure partial or old. It is said every time, so it is said in few words. */
export default {
  'asOf one': 'The price for {names} is as of {moment}.',
  'asOf few': 'Prices for {names} are as of {moment} {orLater}.',
  'asOf many': '{count} of the prices are as of {moment} {orLater}.',
  'asOf all': 'Prices are as of {moment} {orLater}.',

  'lastPrice old|stale': '{name} was at {price} as of {moment}.',
  'lastPrice unknown !stale': [
    "{name} is at {price}, but we don't have its change.",
    'We have only a price for {name}: {price}.',
  ],
  unpriced: 'We have no price for {names}.',
  more: "That's {count} from your list, and {more} more are in the app.",

  'leftOut no-rate': 'Your totals leave out {names}, where we have no exchange rate.',
  'leftOut no-price': 'Your totals leave out {names}, where we have no price.',
  'leftOut no-cost': 'Your totals leave out {names}, until you enter what you paid.',
  'leftOut no-quantity': 'Your totals leave out {names}, until you enter a quantity.',
  'leftOut pending-split':
    'Your totals leave out {names}, until you confirm a share split in the app.',
  'leftOut impossible': "Your totals leave out {names}, where your entries don't agree.",
  'leftOut unexplained': "Your totals leave out {names}, which we couldn't value.",
  'noTotal no-rate': "We can't give you a total without an exchange rate for {names}.",
  'noTotal no-price': "We can't give you a total without a price for {names}.",
  'noTotal no-cost': "We can't give you a total until you enter what you paid for {names}.",
  'noTotal no-quantity': "We can't give you a total until you enter a quantity for {names}.",
  'noTotal pending-split': "We can't give you a total until you confirm a share split for {names}.",
  'noTotal impossible': "We can't give you a total while your entries for {names} don't agree.",
  'noTotal unexplained': "We have no total for you, since we couldn't value {names}.",
  dayLeftOut: "The day's figure leaves out {names}, where we have no recent change.",
  noDay: "We can't total your day, since we have no recent change for {names}.",
  'oldRate one': 'Our exchange rate for the {currency} is from {date}.',
  'oldRate many': '{count} of our exchange rates are old, the oldest from {date}.',

  disclaimer: 'Thanks for listening: this was information, not investment advice.',
};
