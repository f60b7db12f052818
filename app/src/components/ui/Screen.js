import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DockContext } from '../../context/DockContext';
import { colors, column, space } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The header band, the page, a `footer` that stays in view, and under it the navigator's dock.
 * All four take their own room, so nothing covers the page. `actions` is a node.
 */
export function Screen(props) {
  const { title, onBack, actions, scroll = true, refreshControl, footer, children } = props;
  const { dock, overlay, aboveTabs } = useContext(DockContext);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: aboveTabs ? 0 : insets.bottom }]}>
      <View style={[styles.band, { paddingTop: insets.top }]}>
        <View style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />}
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.fill}
          >
            {title}
          </AppText>
          {actions}
        </View>
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.scrolled}
            >
              <View style={styles.page}>{children}</View>
            </ScrollView>
          ) : (
            <View style={[styles.page, styles.fill]}>{children}</View>
          )}
          {overlay}
        </View>
        {footer ? (
          <View style={styles.rule}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {dock}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  band: { backgroundColor: colors.well },
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  headerWithBack: { paddingLeft: space.xs },
  scrolled: { flexGrow: 1 },
  page: { ...column, flexGrow: 1, gap: space.lg, padding: space.lg },
  rule: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
