import { XMLParser } from 'fast-xml-parser';

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  textNodeName: 'text',
  parseTagValue: false,
  htmlEntities: true,
});

const listOf = (value) => [value ?? []].flat();
const textOf = (node) => (typeof node === 'object' ? node?.text : node);
const withoutTags = (text) => text?.replace(/<\/?[a-z][^<>]*>/gi, '');

function parseXml(text) {
  return xml.parse(text, true);
}

/** RSS 2.0 or Atom, as `[{headline, source, publishedAt, summary, url, tags}]`. */
function parseSyndication(text) {
  const { rss, feed } = parseXml(text);
  const channel = rss?.channel ?? feed;
  if (!channel) throw new Error('there is no RSS channel or Atom feed in it');
  return listOf(channel.item ?? channel.entry).map((item) => ({
    headline: withoutTags(textOf(item.title)),
    source: textOf(item.source?.title ?? item.source) ?? textOf(channel.title),
    publishedAt: textOf(item.pubDate ?? item.published ?? item.updated ?? item['dc:date']),
    summary: withoutTags(textOf(item.description ?? item.summary)),
    url: listOf(item.link).map((link) => link.href ?? textOf(link))[0],
    tags: listOf(item.category).map((category) => category.term ?? textOf(category)),
  }));
}

export const PARSERS = { json: JSON.parse, xml: parseXml, rss: parseSyndication };
