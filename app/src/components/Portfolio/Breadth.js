import { AppText } from '../ui';

/** The day of a portfolio that has no positions. */
export function Breadth({ total: { rose, fell }, variant = 'label' }) {
  return (
    <AppText variant={variant} color="muted">
      <AppText variant={variant} color={rose ? 'gain' : 'muted'}>{`${rose} rose`}</AppText>
      {' · '}
      <AppText variant={variant} color={fell ? 'loss' : 'muted'}>{`${fell} fell`}</AppText>
    </AppText>
  );
}
