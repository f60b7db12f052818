/** Typography and markup, reduced to the plain signs that the other rules read. */
export const TIDY_RULES = [
  [/[\u200b-\u200f\u202a-\u202e\u2060\ufeff\u00ad™®©]/g, ''],
  [/[\d#*]\ufe0f?\u20e3/gu, ' '],
  // An arrow or a chart carries a direction, but the words beside it say the same.
  [/[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]|\ufe0f/gu, ' '],
  [/<\/?[a-z]+\s*\/?>/gi, ' '],
  [/&amp;/g, '&'],
  [/[’‘ʼ`´]/g, "'"],
  [/[“”„«»"]/g, ''],
  [/[‐‑−]/g, '-'],
  [/(?<=\d)(?:ST|ND|RD|TH)\b/g, (ending) => ending.toLowerCase()],
  [/(?<=[\w%])–(?=[\w$€£])|(?<=^|\s|\()–(?=[\d$€£])/g, '-'],
  [/\*+|(?<![\p{L}\d])_+|_+(?![\p{L}\d])|^#+\s/gu, ''],
  [/\s+/g, ' '],
  [/(?<=\d%?) [-–] (?=[$€£]?\d)/g, '-'],
  [/\s*(?:[—–|•·…]|\.{3,}|--+)\s*| - /g, ', '],
];

/** What is left of signs once the figures have been read. */
export const SIGN_RULES = [
  [/\s*&\s*/g, ' and '],
  [/\s*\+/g, ' plus '],
  [/@/g, ' at '],
  [/\band\/or\b/gi, 'and or'],
  [/(?<=\p{L})\s*[/_]\s*(?=\p{L})/gu, ' '],
  [/#(?=\p{L})/gu, ''],
  [/\s*[()[\]]\s*/g, ', '],
  [/(?<!\p{L})'|'(?!\p{L})/gu, ''],
  [/(?<!\p{L})-|-(?!\p{L})/gu, ' '],
  [/(?<=\p{L})\.(?=\p{L})/gu, ' '],
  [/\s+/g, ' '],
  [/ (?=[,.?!:;])/g, ''],
  [/[,:;]+(?=[,.?!:;])|(?<=[.?!])[,.?!:;]+/g, ''],
  [/([,:;])(?=\p{L})/gu, '$1 '],
  [/^[ ,.?!:;]+|[ ,:;]+$/g, ''],
];
