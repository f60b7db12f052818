import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/ui';
import { colors, column, radius, space } from '../theme';

const ICONS = { Portfolios: 'pie-chart', Settings: 'settings' };

export function TabBar({ state, navigation, insets }) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const color = active ? 'brand' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, active && styles.active]}>
                <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
              </View>
              <AppText
                variant={active ? 'captionStrong' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.3}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.page },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.xl, paddingVertical: space.xs, borderRadius: radius.pill },
  active: { backgroundColor: colors.selected },
});
