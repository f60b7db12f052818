import { AppText, Button, Section } from '../ui';

/** A section fed by a query: its children, or why there are none. */
export function DetailSection({ title, query, empty, children }) {
  const failed = query.isError && query.error.status !== 404 && query.data === undefined;
  const reason = query.isPending ? 'Loading…' : failed ? query.error.message : empty;
  return (
    <Section title={title}>
      {children || <AppText color="muted">{reason}</AppText>}
      {failed && <Button variant="secondary" label="Try again" onPress={() => query.refetch()} />}
    </Section>
  );
}
