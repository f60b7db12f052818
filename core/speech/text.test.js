import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { speakText } from './index.js';

const readsAs = (rows) => {
  for (const row of rows.trim().split('\n')) {
    const [written, spoken] = row.trim().split(' => ');
    test(written, () => assert.equal(speakText(written), spoken));
  }
};

describe('what stock front ends misread', () =>
  readsAs(`
    $0.0045 => zero point four five cents
    $1.085 => one point zero eight five dollars
    $5.2M, $3.2T => five point two million dollars, three point two trillion dollars
    $450K => four hundred fifty thousand dollars
    a $1.4 billion loan => a one point four billion dollar loan
    €45.20, ¥150 => forty-five euros and twenty cents, one hundred fifty yen
    5837 points => five thousand eight hundred thirty-seven points
    EUR/USD at 1.0850 => the euro against the dollar at one point zero eight five
    BTCUSDT, AAPL, ETFs, P/E => Bitcoin, Apple, E T Fs, price to earnings
    Amazon.com, Inc. => Amazon
    09:08 AM ET => nine oh eight A M Eastern
    Q3, 2025-01-10 => third quarter, January tenth, twenty twenty-five
    It fell 3.5% to $500. => It fell three point five percent to five hundred dollars.
    It’s up => It's up
    **up** => up
    🚀 up 📈 👍🏽 1️⃣ 🇺🇸 => up
  `));

describe('money in headlines', () =>
  readsAs(`
    $5-10 million => five to ten million dollars
    $900M-$1.2B => nine hundred million to one point two billion dollars
    $3 to $4 billion => three to four billion dollars
    between $3 and $4 million => between three and four million dollars
    pays $1 and $4 million in fees => pays one dollar and four million dollars in fees
    $5 - $10 a share => five dollars to ten dollars a share
    $10.3 bn or $2 TN or €5 m => ten point three billion dollars or two trillion dollars or five million euros
    $2 Billion Dollars => two billion dollars
    $5 T-shirt => five dollars T-shirt
    Apple's $500B plan => Apple's five hundred billion dollar plan
    £3 Billion Rescue Loan => three billion pound Rescue Loan
    It's $5 cheaper => It's five dollars cheaper
    $2 billion worth => two billion dollars worth
    -$0.12 or $-0.12 or −€5 => minus twelve cents or minus twelve cents or minus five euros
    €5 billion ($5.4 billion) => five billion euros, five point four billion dollars
    HK$5.2 billion, C$3 => five point two billion Hong Kong dollars, three Canadian dollars
    USD 5 mln, 20 EUR => five million dollars, twenty euros
    Rs 1,00,000 crore => one hundred thousand crore rupees
    464.7p, 50¢, £0.01 => four hundred sixty-four point seven pence, fifty cents, one penny
    $10/share => ten dollars per share
    $350/yr, $9/mo => three hundred fifty dollars a year, nine dollars a month
    $50 Million CAD, $3 (AUD) => fifty million Canadian dollars, three Australian dollars
    $1 $1.00 => one dollar, one dollar
  `));

describe('other figures', () =>
  readsAs(`
    S&P 500 2% higher => S and P five hundred, two percent higher
    in 2020 5% left => in twenty twenty, five percent left
    Shares -5.2%, +3-5% => Shares minus five point two percent, plus three to five percent
    up 1,5% or .5% => up one point five percent or zero point five percent
    20-30 million users => twenty to thirty million users
    3M has 5M users => three M has five million users
    100K 401(k) plans => one hundred thousand four oh one K plans
    10-for-1, or 10:1 => ten-for-one, or ten to one
    25bps, 5x, No. 1, 45th => twenty-five basis points, five times, number one, forty-fifth
    H100, 5G, B2B => H one hundred, five G, B two B
    2025 guidance => twenty twenty-five guidance
    1950 points => one thousand nine hundred fifty points
    It hit $45.20. 5 rose. => It hit forty-five dollars and twenty cents. five rose.
  `));

describe('dates and times', () =>
  readsAs(`
    Feb. 27, 2025 => February twenty-seventh, twenty twenty-five
    3 March 2005 => March third, two thousand five
    In May 5% closed => In May five percent closed
    4pm, 14:30 GMT => four P M, fourteen thirty G M T
    at 640 a.m. or 1030pm => at six forty A M or ten thirty P M
    Q3'24 and FY25 => third quarter twenty-four and fiscal twenty-five
    15-01-2025, 4/29/2026 => January fifteenth, twenty twenty-five, April twenty-ninth, twenty twenty-six
    Oct-Dec, Sept. 28-Oct. 2 => October to December, September twenty-eighth to October second
    mid-80s, low 90s => mid-eighties, low nineties
    Feb. sales, FYQ3, Q1 CY2026 => February sales, fiscal third quarter, first quarter twenty twenty-six
    the 1990s => the nineteen nineties
  `));

describe('headlines in capitals', () => {
  readsAs(`
    ZIPCO INC. REPORTS FIRST QUARTER RESULTS ON MARCH 4TH => Zipco Reports First Quarter Results On March fourth
    ACME'S CEO SEES GROWTH, WON'T CUT US JOBS => Acme's C E O Sees Growth, Won't Cut U S Jobs
    ACME CORP TO PAY $5 MILLION BY DEC. 31 => Acme To Pay five million dollars By December thirty-first
    WORLD HEALTH UNIT WINS FDA NOD FOR EIGHT DRUGS => World Health Unit Wins F D A Nod For Eight Drugs
  `);

  test('a word in them is not taken for a held ticker', () => {
    const instruments = [{ symbol: 'COST', type: 'stock', displayName: 'Costco' }];
    assert.equal(speakText('ACME PLANS COST CUTS', { instruments }), 'Acme Plans Cost Cuts');
  });
});

describe('models, versions and measures', () =>
  readsAs(`
    737 MAX => seven thirty-seven Max
    Boeing sells 787-9 jets and 777s => Boeing sells seven eighty-seven dash nine jets and seven seventy-sevens
    A320s, 737 jobs => A three twenties, seven hundred thirty-seven jobs
    Phase IV, Phase I/II, Phase IIb, an IV drug => Phase four, Phase one two, Phase two B, an I V drug
    Cloud 2.0, Up 2.0% => Cloud two point oh, Up two percent
    a 50 MW plant adds 2 GW of power => a fifty megawatt plant adds two gigawatts of power
    24.7X earnings, AT1 bonds => twenty-four point seven times earnings, A T one bonds
    cut to BBB- from A+ => cut to B B B minus from A plus
  `));

describe('names, tickers and abbreviations', () => {
  readsAs(`
    Apple (NASDAQ:AAPL) and Cronos (CRO) => Apple and Cronos
    BP p.l.c. (LSE:BP.) and Audi (XTRA:VOW3)'s unit => B P and Audi's unit
    U.S. Korea pact => U S Korea pact
    Main St. Meets St. Louis => Main Street Meets Saint Louis
    Analysis-S.Korea and the Justice Dept. agree => Analysis: South Korea and the Justice Department agree
    $TSLA and $XYZQ => Tesla and X Y Z Q
    A US bank's Class A share => a U S bank's Class A share
    BUZZ: STOCKS and the BoE => Buzz: Stocks and the B O E
    U.S. GDP vs. plan => U S G D P versus plan
    AT&T, M&A, OpenAI => A T and T, M and A, Open A I
    JPMorgan Chase & Co. said => J P Morgan Chase said
    profit & loss => profit and loss
    GLOBAL MARKETS — HSBC up => Global Markets, H S B C up
  `);

  test('a held ticker is read as its name, unless it is also everyday initials', () => {
    const instruments = [
      { symbol: 'OCDO.L', type: 'stock', displayName: 'Ocado Group plc' },
      { symbol: 'AI', type: 'stock', displayName: 'C3.ai, Inc.' },
    ];
    assert.equal(speakText('OCDO.L bets on AI', { instruments }), 'Ocado bets on A I');
  });
});
