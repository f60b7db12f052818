const table = (entries) =>
  new Map(entries.split(/;\s+/).map((entry) => entry.match(/^(\S+) (.+)$/).slice(1)));

/** For tickers that come with no name, in a quote or a headline. None of these is also a word. */
export const COMPANIES = table(`AAPL Apple; MSFT Microsoft; GOOG Alphabet; GOOGL Alphabet;
  AMZN Amazon; NVDA Nvidia; TSLA Tesla; NFLX Netflix; AVGO Broadcom; ORCL Oracle; INTC Intel;
  CSCO Cisco; ADBE Adobe; QCOM Qualcomm; PLTR Palantir; BABA Alibaba; JPM JPMorgan Chase;
  WMT Walmart; XOM Exxon Mobil; CVX Chevron; JNJ Johnson & Johnson; PFE Pfizer; LLY Eli Lilly;
  ABBV AbbVie; UNH UnitedHealth; NKE Nike; MCD McDonald's; SBUX Starbucks; PYPL PayPal;
  ABNB Airbnb; EBAY eBay; RIVN Rivian; GME GameStop; DOCU DocuSign; BMBL Bumble; MDB MongoDB;
  KSS Kohl's; DKS Dick's Sporting Goods; DVN Devon Energy; FCX Freeport-McMoRan; SFIX Stitch Fix;
  SPCE Virgin Galactic; ULTA Ulta Beauty; ONON On Holding; CHTR Charter Communications;
  BRK-B Berkshire Hathaway; BRK.B Berkshire Hathaway; BRK-A Berkshire Hathaway`);

/** What people call a company, by what is left of its registered name. */
export const EVERYDAY_NAMES = new Map([
  ['Amazon.com', 'Amazon'],
  ['Meta Platforms', 'Meta'],
  ['Advanced Micro Devices', 'AMD'],
  ['International Business Machines', 'IBM'],
  ['Walt Disney', 'Disney'],
  ['Ford Motor', 'Ford'],
  ['Toyota Motor', 'Toyota'],
  ['Honda Motor', 'Honda'],
  ['Cisco Systems', 'Cisco'],
  ['Costco Wholesale', 'Costco'],
  ['Palantir Technologies', 'Palantir'],
  ['Uber Technologies', 'Uber'],
  ['Spotify Technology', 'Spotify'],
  ['Micron Technology', 'Micron'],
  ['Verizon Communications', 'Verizon'],
  ['Taiwan Semiconductor Manufacturing', 'TSMC'],
  ['Türk Hava Yollari', 'Turkish Airlines'],
  ['Bayerische Motoren Werke', 'BMW'],
  ['LVMH Moët Hennessy - Louis Vuitton', 'LVMH'],
  ['State Street SPDR S&P 500 ETF', 'the SPDR S&P 500 ETF'],
  ['NVIDIA', 'Nvidia'],
  ['NIKE', 'Nike'],
]);

const ORDINARY_WORDS = `news booking sage match ball carrier crown standard compass admiral next block
  root affirm upstart arm on nu grab sea pool fox post man spirit frontier waters mosaic travelers
  discovery marathon carnival viking circle range rank restaurant chase first united allied premier
  pioneer summit victory liberty freedom heritage legacy service energy power gold star sun`;

/** Alone, these would not be heard as a company: "News fell 2%". */
export const ORDINARY_WORD = new RegExp(
  `^(?:${ORDINARY_WORDS.split(/\s+/).join('|')}|[a-z]+(?:[ht]ern|ive|[nrs]al))$`,
  'i',
);

export const COINS = table(`BTC Bitcoin; ETH Ethereum; USDT Tether; USDC USD Coin; BNB BNB; XRP XRP;
  SOL Solana; ADA Cardano; DOGE Dogecoin; TRX Tron; LTC Litecoin; BCH Bitcoin Cash; DOT Polkadot;
  LINK Chainlink; AVAX Avalanche; SHIB Shiba Inu; XLM Stellar; XMR Monero; UNI Uniswap;
  ATOM Cosmos; ETC Ethereum Classic; MATIC Polygon; TON Toncoin; HBAR Hedera; XTZ Tezos;
  ALGO Algorand; FIL Filecoin; AAVE Aave; PEPE Pepe; SUI Sui; APT Aptos; ARB Arbitrum; ZEC Zcash;
  BTT BitTorrent; HOT Holo`);

export const INDEXES = table(`^GSPC S&P 500; ^SPX S&P 500; ^DJI Dow Jones; ^IXIC Nasdaq Composite;
  ^NDX Nasdaq 100; ^RUT Russell 2000; ^VIX VIX; ^VXAPL Apple VIX; ^FTSE FTSE 100; ^GDAXI DAX;
  ^FCHI CAC 40; ^STOXX50E Euro Stoxx 50; ^STOXX Stoxx 600; ^SSMI Swiss Market Index;
  ^IBEX Ibex 35; ^N225 Nikkei 225; ^HSI Hang Seng; ^KS11 Kospi; ^NSEI Nifty 50; ^BSESN Sensex;
  ^AXJO ASX 200; ^GSPTSE TSX Composite; ^BVSP Bovespa`);

export const METALS = table('XAU gold; XAG silver; XPT platinum; XPD palladium');
