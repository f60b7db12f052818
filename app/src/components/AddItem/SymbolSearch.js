import { ActivityIndicator, View } from 'react-native';
import { INSTRUMENT_TYPES, symbolSchema } from '#core/instruments.js';
import { useSymbolSearch } from '../../hooks/useSymbolSearch';
import { colors } from '../../theme';
import { TYPE_NAMES } from '../../utils/words';
import { AppText, Button, Chip, Field, Notice, Row, Segments } from '../ui';

const TYPES = INSTRUMENT_TYPES.map((value) => ({ value, label: TYPE_NAMES[value] }));
const EXAMPLES = {
  stock: 'Apple or AAPL',
  crypto: 'Bitcoin or BTC',
  forex: 'EURUSD',
  index: 'S&P 500 or FTSE',
};

/** A feed may price more than it can search for, and offline nothing can be searched. */
function AddAsTyped({ type, text, results, onPick }) {
  const { data: symbol } = symbolSchema.safeParse(text.toUpperCase());
  const listed = results.some((result) => result.symbol.toUpperCase() === symbol);
  if (!symbol || symbol.includes(' ') || listed) return null;
  return (
    <Button
      variant={results.length > 0 ? 'text' : 'secondary'}
      label={`Add the symbol ${symbol} anyway`}
      onPress={() => onPick({ type, symbol, displayName: symbol, unlisted: true })}
    />
  );
}

/** `query` is `{type, text}`; `refusal` is `{symbol, message}` for a pick that cannot be added. */
export function SymbolSearch({ query, onChange, refusal, onPick }) {
  const { type, text } = query;
  const { results, searching, error, retry } = useSymbolSearch(type, text);
  const refused = refusal && <Notice tone="error" message={refusal.message} />;
  const unanswered = text.trim() !== '' && results.length === 0;
  return (
    <>
      <Segments
        label="Type"
        options={TYPES}
        value={type}
        onChange={(next) => onChange({ text, type: next })}
      />
      <Field
        autoFocus
        label="Search by name or symbol"
        placeholder={EXAMPLES[type]}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={60}
        value={text}
        onChangeText={(next) => onChange({ type, text: next })}
      />
      {results.length > 0 && (
        <View>
          {results.map((result) => (
            <View key={result.symbol}>
              <Row
                testID={`result-${result.symbol}`}
                label={result.symbol}
                detail={result.displayName}
                trailing={
                  result.exchange && <Chip label={result.exchange} style={{ maxWidth: '40%' }} />
                }
                onPress={() => onPick(result)}
              />
              {refusal?.symbol === result.symbol && refused}
            </View>
          ))}
        </View>
      )}
      {unanswered && searching && <ActivityIndicator aria-label="Searching" color={colors.brand} />}
      {unanswered &&
        !searching &&
        (error ? (
          <Notice
            tone="warning"
            message={error.message}
            action={{ label: 'Try again', onPress: retry }}
          />
        ) : (
          <AppText role="status" color="muted" align="center">
            Nothing under {TYPE_NAMES[type]} matches “{text.trim()}”. Check the spelling, or try
            another type.
          </AppText>
        ))}
      {!searching && <AddAsTyped type={type} text={text} results={results} onPick={onPick} />}
      {!results.some(({ symbol }) => symbol === refusal?.symbol) && refused}
    </>
  );
}
