import { plainWords } from '../cells/text.js';
import { isMoney } from '../cells/units.js';

// The headings of each role that a column can have, the most trusted first, as `nameOf` spells them.
const HEADINGS = {
  symbol: `symbol ticker tickersymbol stocksymbol tradingsymbol symbolcusip symbolisin stockticker
    instrumentsymbol instrumentcode securitysymbol instrument epic tidm stockcode asxcode scrip
    symbole simbolo symbool kurzel code asset coin token pair 銘柄コード 证券代码 代码`,
  isin: 'isin isincode codeisin',
  name: `displayname name investmentname securityname companyname assetname stockname instrumentname
    fundname company security stock investment holding product produkt produit title naam nom nome
    nombre namn wertpapier bezeichnung titolo libelle vardepapper vardepapperbeskrivning
    holdingname securitydescription description descrizione`,
  exchange: `exchange listingexchange market marketcode mic venue beurs borse borsa bourse marche
    mercado exchangedescription`,
  type: `assettype securitytype assetclass assetcategory instrumenttype investmenttype classedactif
    basetype type`,

  action: `transactiontype action side buysell transcode tradetype activity activitytype transaction
    transactionkind operation direction event typavtransaktion transaktionstyp transaktion
    typedetransaction tipooperazione operazione operacion typemutatie transactietype way`,
  category: 'type kind category transactioncategory transfertype ordertype typ tipo art sens',
  comment:
    'comment description transactiondescription details omschrijving beschreibung notes note',
  status: 'status state orderstatus',
  id: 'transactionid tradeid txid id',

  tradeDate: `tradedate tradedatetime transactiondate transactiontime activitydate executiondate
    rundate purchasedate buydate datebought datedetransaction dataoperazione handelsdag`,
  date: 'date datetime timestamp datum data fecha dato asofdate time 約定日 日付 日期',
  settleDate: 'settlementdate settledate datedereglement',
  soldOn: 'datesold solddate selldate saledate closedate closeddate',
  time: 'time tijd zeit uhrzeit heure ora hora',

  quantity: `quantity qty shares units numberofshares noofshares sharesheld sharesowned quantityheld
    unitsheld quantityavailable assetquantity filledqty position anzahl stuck stuckzahl menge aantal
    quantitytransacted antal antall quantite quantita cantidad quantidade 数量 保有数量`,
  volume: 'volume',
  avgCost: `avgcost averagecost averagecostbasis avgcostbasis costpershare costshare unitcost
    costbasispershare averagecostpershare avgcostpershare averageprice avgprice averagebuyprice
    avgbuyprice costprice einstandskurs einstandspreis pru prixderevient prezzomedio preciomedio gav`,
  paid: 'purchaseprice buyprice pricepaid kaufkurs kaufpreis prixdachat preciodecompra aankoopkoers',
  totalCost: `costbasistotal totalcostbasis totalcost costbasis costbasismoney bookcost bookvalue
    invested amountinvested einstandswert`,
  unclearCost: 'cost',
  price: `tradeprice tprice executionprice fillprice pricepershare priceshare unitprice priceperunit
    assetprice shareprice quoteprice priceattransaction spotpriceattransaction price kurs koers
    cours prix preis prezzo precio preco 単価`,
  currentPrice: 'currentprice lastprice marketprice closeprice ltp last',
  amount: `netamount totalamount transactionamount totaltradevalue netcash cashflow total
    quoteamount nativeamount receivedpaidamount amount
    proceeds consideration betrag bedrag mutatie belopp montant montantdeloperation importo importe`,
  debit: 'debit debitamount moneyout',
  credit: 'credit creditamount moneyin',
  marketValue: 'currentvalue marketvalue mktval curval endingvalue positionvalue',
  value: 'totalvalue value wert waarde valeur',
  fee: `fee fees commission commissions feescomm commfee commissionfees ibcommission brokerage costs
    charges transactionfee feeamount stampduty stampdutyreservetax fxfeeamount currencyconversionfee
    tax taxes courtage gebuhr gebuhren provision steuern kosten transactiekosten frais
    commissionpayee commissioni comision feesandorspread feesandcommissions`,
  rate: 'exchangerate fxrate currencyrate fx valutakurs wechselkurs wisselkoers',
  received: 'receivedamount receivedquantity buyamount toamount buy',
  sent: 'sentamount sentquantity sellamount sell',

  currency: 'quotecurrency currency ccy currencyprimary wahrung valuta devise divisa moneda',
  priceCurrency: 'instrumentcurrency assetcurrency tradecurrency instrumentvaluta',
  amountCurrency: `accountcurrency transactioncurrency settlementcurrency transaktionsvaluta
    deviseducompte valutamutatie`,

  newShares: 'newshares',
  oldShares: 'oldshares',
  counted: 'counted',
  until: 'until',
  entryOrder: 'entryorder',
  sayAs: 'sayas',
  costMethod: 'costmethod',
};

const ROLES = Object.entries(HEADINGS).map(([role, names]) => [role, names.split(/\s+/)]);
const KNOWN = new Set(ROLES.flatMap(([, names]) => names));
const LONGEST = 60;

/** "Avg. cost (GBP)", "Avg cost in GBP" and "avg_cost" are all "avgcost". */
export const nameOf = (heading) =>
  plainWords(
    heading
      .slice(0, LONGEST)
      .replace(/\(?%\)?/, ' percent')
      .replace(/\(.*\)|\[.*\]| euros?$/gi, '')
      .replace(/(?: in)?[ _]([A-Z]{3})$/, (unit, code) => (isMoney(code) ? '' : unit)),
  ).replace(/ /g, '');

export const isKnownName = (name) => KNOWN.has(name);

/** For each role, those of `columns` whose `name` is one of its headings. */
export const byRole = (columns) =>
  Object.fromEntries(
    ROLES.map(([role, names]) => [
      role,
      columns
        .filter(({ name }) => names.includes(name))
        .sort((a, b) => names.indexOf(a.name) - names.indexOf(b.name)),
    ]),
  );
