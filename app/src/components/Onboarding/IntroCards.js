import { useContext, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DockContext } from '../../context/DockContext';
import { colors, column, radius, space } from '../../theme';
import { DriveArt } from '../Art/DriveArt';
import { FollowArt } from '../Art/FollowArt';
import { CohostsArt } from '../Art/CohostsArt';
import { LeftOnServer } from '../Sync/LeftOnServer';
import { AppText, Button } from '../ui';

const CARDS = [
  {
    Art: FollowArt,
    title: 'Follow what you own',
    text: 'Stocks, crypto, forex and indexes in one place. Add your positions to see your gain and loss.',
  },
  {
    Art: CohostsArt,
    title: 'Hear it as a podcast',
    text: 'Two AI cohosts talk through your prices, news and performance, over music that you choose.',
  },
  {
    Art: DriveArt,
    title: 'Listen on the go',
    text: 'One tap, then eyes on the road. There is no account to make and nothing to sign in to.',
  },
];

export function IntroCards({ onDone }) {
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { dock, overlay } = useContext(DockContext);
  const [index, setIndex] = useState(0);
  const pager = useRef(null);
  const last = index === CARDS.length - 1;

  const next = () => pager.current.scrollTo({ x: (index + 1) * width });

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.skip}>
        <Button label="Skip" variant="text" onPress={onDone} />
      </View>
      <View style={styles.fill}>
        <ScrollView contentContainerStyle={styles.grow}>
          <LeftOnServer style={styles.notice} />
          <ScrollView
            ref={pager}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) =>
              setIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
          >
            {CARDS.map(({ Art, title, text }, place) => (
              <View key={title} aria-hidden={place !== index} style={[styles.card, { width }]}>
                <Art width={width > 600 ? 460 : 340} />
                <AppText role="heading" variant="title" align="center">
                  {title}
                </AppText>
                <AppText variant="large" color="muted" align="center" style={styles.text}>
                  {text}
                </AppText>
              </View>
            ))}
          </ScrollView>
        </ScrollView>
        {overlay}
      </View>
      <View style={styles.foot}>
        <View role="img" aria-label={`Card ${index + 1} of ${CARDS.length}`} style={styles.dots}>
          {CARDS.map(({ title }, place) => (
            <View key={title} style={[styles.dot, place === index && styles.current]} />
          ))}
        </View>
        <Button block label={last ? 'Choose cohosts' : 'Next'} onPress={last ? onDone : next} />
      </View>
      {dock}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  notice: { ...column, width: '92%', marginBottom: space.md },
  grow: { flexGrow: 1 },
  skip: { ...column, alignItems: 'flex-end', padding: space.sm },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
  },
  text: { maxWidth: 380 },
  foot: { ...column, gap: space.xl, padding: space.lg },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.brandSoft },
  current: { width: 24, backgroundColor: colors.brand },
});
