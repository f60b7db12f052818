import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../ui/index.js';
import { OneLine } from './OneLine';

/** An icon over its `caption`, which is the `label` unless that is too long to show. */
export function ToolButton({ icon, label, caption = label, ...touchable }) {
  return (
    <Touchable label={label} style={styles.button} {...touchable}>
      <Icon name={icon} color="onBrandMuted" />
      <OneLine maxFontSizeMultiplier={1.1}>{caption}</OneLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 116, alignItems: 'center', justifyContent: 'center' },
});
