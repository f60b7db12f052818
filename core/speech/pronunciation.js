/**
 * Words that the phonemizer reads wrongly, each with a spelling that it reads rightly. To add one,
 * try the spelling with `toPhonemes` in server/voices/phonemes.js.
 */
const NAMES = `AbbVie Abbvee; Adidas Ah-deedus; Adyen Ahdyen; Airbnb Air B N B; Allianz Ahlee-ahnts;
  Anheuser-Busch Anhyzer-Bush; ArcticZymes Arctic Zimes; Aviva Uh-veeva; Baidu By-doo;
  Bezos Bayzohs; Danone Dah-known; Deutsche Doycha; Diageo Dee-ahjeeo; DocuSign Dockyoo-sign;
  Eli Eelye; Freshpet Fresh-pet; Glencore Glen-core; Hermès Air-mez; Hermes Air-mez;
  Huawei Wah-way; Infineon Infinnion; Infosys Info-sis; Kering Kerring; L'Oréal Lorry-al;
  L'Oreal Lorry-al; Libre Leebray; Lufthansa Looft-hanza; Marvell Mar-vell; Meituan May-twahn;
  Michelin Meeshlin; Moderna Mo-durna; Mondelez Mondeleez; Nadella Nah-della; Nestle Nesslay;
  Nestlé Nesslay; Nike Nikey; Novartis No-vartiss; Ocado Oh-kahdo; Ørsted Ursted; Ozempic Oh-zempic;
  Paribas Pareeba; Peloton Pellatun; Petrobras Petro-brahs; Pinduoduo Pin-dwo-dwo; Porsche Porsha;
  Renault Rennoh; Roche Rosh; Santander Santandair; Schlumberger Shlumberzhay; Sichuan Sitchwahn;
  SoFi So-fye; Stellantis Stell-antiss; Synopsys Sin-opsis; Uber Oober; Unilever Yoonileever;
  Vodafone Vohdafone; Vuitton Veetahn; Wegovy Wig-ohvee; Xi Shee; Xiaomi Shao-mee;
  Aave Ahvay; Ethereum Itheerium; Hedera Hed-air-uh; Inu Eenoo; Monero Monairo; Zcash Zee-cash;
  Benzinga Ben-zinga; Bovespa Bo-vespa; Ebitda Eebit-dah; Reit Reet; Reits Reets; SaaS Sass;
  hryvnia rivnia; reais ray-ice; ringgit ring-git; riyal ree-yahl; rupiah roo-peea; tenge tengay;
  yuan you-ahn; krone krona`;

export const RESPELLINGS = new Map(
  NAMES.split(/;\s+/).map((entry) => entry.match(/^(\S+) (.+)$/).slice(1)),
);

const RULES = [
  [
    new RegExp(`(?<!\\p{L})(?:${[...RESPELLINGS.keys()].join('|')})(?!\\p{L})`, 'gu'),
    (name) => RESPELLINGS.get(name),
  ],
  // Among other letters, A would be read as the article and I without stress.
  [/(?<=[\p{L},] |-)A(?![\p{L}])|(?<!\p{L})A(?= [A-Z](?!\p{L}))/gu, 'eigh'],
  [/(?<=\b(?:[A-Z]|eigh) )I\b(?!'[mdvl])|\bI(?= (?:[A-Z]|eigh)\b)/g, 'eye'],
  [/(?<=\bKorean )won\b/g, 'wahn'],
  [/(?<=\bBrazilian )real\b/g, 'ray-al'],
  [/(?<=\b(?:[Tt]he|its|last|previous|day's) )close\b(?! (?:to|by|call))/g, 'cloze'],
];

/** Respells what the phonemizer would get wrong. Call it last: the result is only for the voice. */
export const respell = (spoken) =>
  RULES.reduce((text, [pattern, spelling]) => text.replace(pattern, spelling), spoken);
