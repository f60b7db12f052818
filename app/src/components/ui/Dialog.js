import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { useGuardedPress } from './useGuardedPress';

/**
 * `actions` are Button props, the main one last. A dialog that holds typed text passes
 * `keepOpen`, so that a stray tap on the dimmed page does not lose it. An `error` stays in view
 * above the actions.
 */
export function Dialog({ error, ...props }) {
  const { visible, title, message, actions = [], onClose, onDismiss, keepOpen, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = useGuardedPress(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {!keepOpen && (
          <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
        )}
        <View
          onAccessibilityEscape={onClose}
          style={[styles.card, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="muted">{message}</AppText> : null}
            {children}
          </ScrollView>
          {error ? <Notice tone="error" message={error} style={styles.error} /> : null}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} style={styles.action} {...action} />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colors.page,
  },
  body: { gap: space.md, padding: space.xl, paddingBottom: space.xs },
  error: { marginTop: space.sm, marginHorizontal: space.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.xl,
    paddingTop: space.md,
  },
  action: { flexGrow: 1 },
});
