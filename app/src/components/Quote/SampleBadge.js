import { Chip } from '../ui';

/** Given `quotes`, it shows only when one of them is invented. */
export function SampleBadge({ quotes, style }) {
  if (quotes && !quotes.some((quote) => quote?.sample)) return null;
  return (
    <Chip
      label="Sample prices"
      icon="flask-outline"
      ink="warning"
      ground="warningWash"
      style={[{ alignSelf: 'flex-start' }, style]}
    />
  );
}
