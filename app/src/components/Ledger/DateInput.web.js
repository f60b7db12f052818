import { colors, fonts, radius, space, textSize } from '../../theme';

const STYLE = {
  boxSizing: 'border-box',
  minHeight: 48,
  maxWidth: '100%',
  padding: `0 ${space.md}px`,
  border: `1.5px solid ${colors.hairline}`,
  borderRadius: radius.input,
  outlineColor: colors.brand,
  background: colors.well,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: textSize(16),
};

/** The browser's own date field, which gives '' while its date is incomplete. */
export function DateInput({ label, value, latest, onChange }) {
  return (
    <input
      required
      type="date"
      aria-label={label}
      value={value}
      max={latest}
      onChange={({ target }) => onChange(target.value)}
      style={STYLE}
    />
  );
}
