/**
 * One thing that the cohosts can say.
 * - `kind` names its lines in the phrasebook, `traits` are what is true of it, and `slots` hold its
 *   names and figures as phrases. Falsy traits and slots are left out.
 * - `subject` is the instrument that it is about, if it is about one; `mentions` are any others.
 * - `interest`, from 0 to about 100, marks it as optional; one without is always said.
 * - `group`: of a subject's topics in one group, only one is said, since they make the same point.
 * - `restDays` is how long it stays off air after it was heard; each `variant` rests apart.
 * - `term` is a word in it to explain once.
 * - `bad` marks bad news, and `personal` the listener's money.
 * - `told` is what hearing it adds to the memory, beside its own rest.
 */
export const topic = (kind, { traits = [], slots = {}, ...details } = {}) => ({
  kind,
  traits: new Set(traits.filter(Boolean)),
  slots,
  ...details,
});

/** A topic about one subject, with the subject's names as slots and its kind as a trait. */
export const topicOn = (subject, kind, { traits = [], slots, ...details }) =>
  topic(kind, {
    subject,
    traits: [subject.kind, subject.live ? 'live' : 'closed', ...traits],
    slots: {
      name: subject.name,
      short: subject.short,
      it: subject.it,
      subject: subject.short,
      ...slots,
    },
    ...details,
  });
