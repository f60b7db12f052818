import { useQuery } from '@tanstack/react-query';
import { LIMITS } from '#core/limits.js';
import { recentNews } from '#core/market/quotes.js';
import { detailQuery } from '../../api/market';
import { useNow } from '../../hooks/useNow';
import { describeMoment } from '../../utils/words';
import { Row } from '../ui';
import { DetailSection } from './DetailSection';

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
        news.map(({ headline, source, publishedAt }) => (
          <Row
            key={headline}
            label={headline}
            detail={`${source} · ${describeMoment(publishedAt, now)}`}
          />
        ))}
    </DetailSection>
  );
}
