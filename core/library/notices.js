import { dequal } from 'dequal';
import { firstValue, readFieldKey } from './fields.js';
import { standardOf } from './preferences.js';
import { groupHoldings, listEveryHolding, listPortfolios } from './views.js';

const LABELS = {
  name: 'name',
  sortIndex: 'place in the list',
  themeTrackId: 'theme',
  costMethod: 'cost method',
  type: 'type',
  displayName: 'name',
  quoteCurrency: 'currency',
  sayAs: 'pronunciation',
  cohostIds: 'cohosts',
  length: 'briefing length',
  talk: 'amount of talk',
  currency: 'display currency',
  speakGains: '“Speak my gains” setting',
  music: 'theme music',
};

const changedTwice = (what) => `Two devices changed ${what}.`;

/** `{kept, other}` if a register holds a version, made apart from its own, that says otherwise. */
function disagreement({ value, rivals = [] }, meaning = (it) => it) {
  const rival = rivals.find((it) => !dequal(meaning(it.value), meaning(value)));
  return rival && { kept: value, other: rival.value };
}

/** What each portfolio and holding on show is called and where it is, by the id of its record. */
function subjectsOf(library) {
  const subjects = new Map();
  for (const { id: portfolioId, name } of listPortfolios(library)) {
    subjects.set(portfolioId, { table: 'portfolios', name, place: { portfolioId } });
    for (const twins of groupHoldings(library, portfolioId).values()) {
      const place = { portfolioId, holdingId: twins[0].id };
      for (const { id, symbol } of twins)
        subjects.set(id, { table: 'holdings', name: symbol, place });
    }
  }
  return subjects;
}

const figuresOf = (entry) => {
  const { holdingId, order, inLaterBalance, until, ...figures } = entry ?? {};
  return figures;
};

/** For each table of registers: the notice that one of them calls for, if any. */
const REGISTER_NOTICES = {
  fields(key, register, subjects, library) {
    const { id, field } = readFieldKey(key);
    const subject = subjects.get(id);
    if (!subject || !LABELS[field]) return null;
    const base = firstValue(subject.table, library[subject.table][id], field);
    const fromVersionOne = base === register.base ? [] : [{ value: base }];
    const sides = disagreement({
      ...register,
      rivals: [...(register.rivals ?? []), ...fromVersionOne],
    });
    const message = changedTwice(`the ${LABELS[field]} of ${subject.name}`);
    return sides && { kind: 'field', field, base, message, ...subject.place, ...sides };
  },

  entries(_id, register, subjects) {
    const sides = disagreement(register, figuresOf);
    const subject = sides && subjects.get(sides.kept.holdingId);
    // One device imported the entry while another imported it and undid that: nobody's edit is lost.
    if (!subject || !(sides.other || register.edited || register.migratedAt)) return null;
    const message = changedTwice(`an entry of ${subject.name}`);
    return { kind: 'entry', message, ...subject.place, ...sides };
  },

  preferences(field, register) {
    const sides = disagreement(register, (value) => value ?? standardOf(field));
    const label = LABELS[field.split('.')[0]];
    return (
      sides &&
      label && { kind: 'preference', field, message: changedTwice(`the ${label}`), ...sides }
    );
  },

  cohosts(_id, register) {
    const sides = disagreement(register);
    return (
      sides && { kind: 'cohost', message: changedTwice(`your cohost ${sides.kept.name}`), ...sides }
    );
  },
};

function holdingNotices({ id: holdingId, portfolioId, symbol, conflict, deleted }) {
  const notice = (kind, message) => ({
    id: `${kind}/${holdingId}`,
    kind,
    message,
    portfolioId,
    holdingId,
  });
  return [
    conflict && { ...notice('position', changedTwice(`your ${symbol} position`)), ...conflict },
    deleted &&
      notice('returned', `${symbol} was removed, and is back because another device added to it.`),
  ];
}

/**
 * Where edits made apart truly conflict. A notice is `{id, kind, message}`, with `portfolioId` and
 * `holdingId` where it has them. The message holds no amount. Unless its kind is 'returned', it
 * also has the value that is `kept` for now, and the `other`.
 */
export function listNotices(library) {
  const subjects = subjectsOf(library);
  const ofRegisters = Object.entries(REGISTER_NOTICES).flatMap(([table, noticeOf]) =>
    Object.keys(library[table]).map((key) => {
      const notice = noticeOf(key, library[table][key], subjects, library);
      return notice && { id: `${table}/${key}`, table, key, ...notice };
    }),
  );
  return [...listEveryHolding(library).flatMap(holdingNotices), ...ofRegisters].filter(Boolean);
}
