import { AppText, EmptyState } from '../ui';

export function ImportIntro() {
  return (
    <EmptyState
      icon="document-text-outline"
      title="Bring in positions or trades"
      message="Use a CSV export from your broker, exchange or tracker, or your own sheet with Symbol, Quantity and Average cost columns."
    >
      <AppText variant="caption" color="muted" align="center">
        You see a preview first, and can undo the import. Quantities and costs are read on this
        device.
      </AppText>
    </EmptyState>
  );
}
