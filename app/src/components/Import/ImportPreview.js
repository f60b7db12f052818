import { KEEP_UNPRICED } from '#core/holdings-file/import.js';
import { linesOf } from '#core/holdings-file/questions/faults.js';
import { countOf } from '../../utils/words';
import { Notice, Row, Section, SwitchRow } from '../ui';
import { ChangeRow } from './ChangeRow';

const MOST_REASONS = 30;

export const isChange = ({ before, added }) => !before || added.length > 0;

function Changes({ title, note, changes, onFind }) {
  if (changes.length === 0) return null;
  return (
    <Section title={`${countOf(changes.length, 'item')} ${title}`} note={note}>
      {changes.map((change, index) => (
        <ChangeRow
          key={change.after.id}
          ruled={index > 0}
          change={change}
          onPress={() => onFind(change.item)}
        />
      ))}
    </Section>
  );
}

function LeftOut({ leftOut, onFind }) {
  if (leftOut.length === 0) return null;
  return (
    <Section title={`${countOf(leftOut.length, 'item')} left out`}>
      {leftOut.map((item) => {
        const [fault] = item.faults;
        return (
          <Row
            key={item.questionIds[0]}
            label={item.name ? `${item.label} · ${item.name}` : item.label}
            detail={`${fault.reason} (${linesOf(fault)}). ${fault.fix ?? ''}`.trim()}
            onPress={item.quote ? undefined : () => onFind(item)}
          />
        );
      })}
    </Section>
  );
}

function Skipped({ skipped }) {
  if (skipped.length === 0) return null;
  const count = skipped.reduce((total, { lines }) => total + lines.length, 0);
  const unlisted = skipped.length - MOST_REASONS;
  return (
    <Section
      title={`${countOf(count, 'other row')} not used`}
      note={unlisted > 0 && `And ${countOf(unlisted, 'more reason')}.`}
    >
      {skipped.slice(0, MOST_REASONS).map((fault) => (
        <Row key={fault.reason} label={fault.reason} detail={`On ${linesOf(fault)}`} />
      ))}
    </Section>
  );
}

export function ImportPreview({ plan, onAnswer, onFind }) {
  const { items, changes, leftOut, skipped, refusal, keepsUnpriced } = plan;
  const hasUnpriced = keepsUnpriced
    ? items.some(({ quote }) => !quote)
    : leftOut.some(({ isUnpriced }) => isUnpriced);
  return (
    <>
      {refusal && <Notice tone="error" message={refusal} />}
      {changes.length > 0 && leftOut.length > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(leftOut.length, 'item')} left out: see below.`}
        />
      )}
      <Changes
        title="to add"
        note="Tap one to change it or leave it out."
        changes={changes.filter(({ before }) => !before)}
        onFind={onFind}
      />
      <Changes
        title="to update"
        changes={changes.filter((change) => change.before && isChange(change))}
        onFind={onFind}
      />
      <LeftOut leftOut={leftOut} onFind={onFind} />
      {hasUnpriced && (
        <SwitchRow
          label="Add items that have no price"
          value={keepsUnpriced}
          onChange={(value) => onAnswer({ [KEEP_UNPRICED]: value })}
        />
      )}
      <Changes
        title="already up to date"
        changes={changes.filter((change) => !isChange(change))}
        onFind={onFind}
      />
      <Skipped skipped={skipped} />
    </>
  );
}
