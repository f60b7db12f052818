export const ACCOUNT_CURRENCY = 'account-currency';

const EACH_OWN = 'own';
const COMMON = ['USD', 'EUR', 'GBP'];

/** Bare totals need a question only where the file's instruments trade in several currencies. */
export function accountQuestionFor(holdings) {
  const currencies = new Set(holdings.map(({ quote }) => quote?.currency).filter(Boolean));
  const unchecked = holdings.flatMap((it) => it.activities).find((it) => it.hasUncheckedTotal);
  if (!unchecked || currencies.size < 2) return null;
  return {
    id: ACCOUNT_CURRENCY,
    line: unchecked.line,
    title: 'Which currency are the totals in?',
    reason: 'The totals name no currency, and the instruments trade in several',
    fix: 'Name it in the heading, as in "Amount (USD)", or add a Currency column.',
    choices: [
      ...[...new Set([...currencies, ...COMMON])].map((value) => ({ value, label: value })),
      { value: EACH_OWN, label: 'Each instrument’s own' },
    ],
  };
}

const isBareTotal = (money) => money?.isCash && !money.currency;

/** Gives the `answer` to that question to the totals, and to the prices worked out from them. */
export function inAccount(activities, answer = EACH_OWN) {
  if (answer === EACH_OWN) return activities;
  const named = (money) =>
    isBareTotal(money) ? { ...money, currency: answer, stated: true } : money;
  return activities.map((it) => ({
    ...it,
    prices: it.prices.map(named),
    payment: named(it.payment),
  }));
}

export function withAccountCurrency(activities, { accountQuestion, ask }) {
  const matters = activities.some(({ prices, payment }) => [...prices, payment].some(isBareTotal));
  return accountQuestion && matters ? inAccount(activities, ask(accountQuestion)) : activities;
}
