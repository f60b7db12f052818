import { Section, Segments } from '../ui';

/** `choices` are `{id, name, description}`. The chosen one's description stands below them. */
export function DescribedChoices({ title, choices, value, onChange }) {
  const options = choices.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Section bare title={title} note={choices.find(({ id }) => id === value).description}>
      <Segments label={title} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
