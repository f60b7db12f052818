import { useState } from 'react';
import { LEAVE_OUT } from '#core/holdings-file/questions/ask.js';
import { SymbolSearch } from '../AddItem/SymbolSearch';
import { Button, Screen } from '../ui';

/** Lets the listener say which instrument a file's rows mean. */
export function FindInstrument({ sought: { label, name, type, questionIds }, onAnswer, onClose }) {
  const [query, setQuery] = useState({ type, text: name ?? label });
  const settle = (value) => {
    onAnswer(Object.fromEntries(questionIds.map((id) => [id, value])));
    onClose();
  };
  const leaveOut = () => settle(LEAVE_OUT.value);
  return (
    <Screen
      title={`Which is ${label}?`}
      onBack={onClose}
      footer={<Button block variant="secondary" label={LEAVE_OUT.label} onPress={leaveOut} />}
    >
      <SymbolSearch
        query={query}
        onChange={setQuery}
        onPick={(result) => settle({ type: result.type, symbol: result.symbol })}
      />
    </Screen>
  );
}
