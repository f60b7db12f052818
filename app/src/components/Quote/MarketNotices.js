import { Notice } from '../ui';
import { SampleBadge } from './SampleBadge';

/** What a screen of prices must admit: that they are invented, or could not be refreshed. */
export function MarketNotices({ quotes, error, refresh, refreshing }) {
  return (
    <>
      {error && (
        <Notice
          tone="warning"
          message={`Prices could not be refreshed. ${error}`}
          action={{ label: 'Try again', busy: refreshing, onPress: refresh }}
        />
      )}
      <SampleBadge quotes={quotes} />
    </>
  );
}
