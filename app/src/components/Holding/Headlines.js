import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { LIMITS } from '#core/limits.js';
import { recentNews } from '#core/market/quotes.js';
import { linkSchema } from '#core/market/schemas.js';
import { detailQuery } from '../../api/market';
import { useSnackbar } from '../../context/SnackbarContext';
import { useNow } from '../../hooks/useNow';
import { describeMoment } from '../../utils/words';
import { Icon, Row } from '../ui';
import { DetailSection } from './DetailSection';

/** Only a web address opens: any other kind could start an app or run a script. */
function Headline({ story: { headline, verdict, source, publishedAt, url }, now }) {
  const show = useSnackbar();
  const link = linkSchema.safeParse(url).success && {
    role: 'link',
    trailing: <Icon name="open-outline" size={18} color="muted" />,
    onPress: () =>
      Linking.openURL(url).catch(() => show({ message: 'The page could not be opened.' })),
  };
  const detail = `${source} · ${describeMoment(publishedAt, now)}`;
  return <Row label={verdict?.text ?? headline} detail={detail} {...link} />;
}

export function Headlines({ item }) {
  const query = useQuery(detailQuery('news', item));
  const now = useNow();
  const news = recentNews(query.data ?? [], now);
  return (
    <DetailSection
      title="Headlines"
      query={query}
      empty={`None in the last ${LIMITS.newsHours} hours.`}
    >
      {news.length > 0 &&
        news.map((story) => <Headline key={story.headline} story={story} now={now} />)}
    </DetailSection>
  );
}
