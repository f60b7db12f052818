import { dequal } from 'dequal';
import { useState } from 'react';
import {
  beatLine,
  inParts,
  mannerLine,
  nameLine,
  voiceLine,
} from '../services/cohosts/sampleLines';
import { useVoiceSamples } from './useVoiceSamples';

export const DRAFT = 'draft';

/** What is said when a field changes. The waits let a thumb finish typing or sliding. */
const SAID_ON_CHANGE = {
  name: { lineOf: nameLine, afterMs: 350 },
  voice: { lineOf: voiceLine, afterMs: 100 },
  manner: { lineOf: mannerLine },
  beat: { lineOf: beatLine },
};

/** An own cohost that is being edited, and speaks after each change. */
export function useCohostDraft(initial) {
  const [opened] = useState(initial);
  const [cohost, setCohost] = useState(opened);
  const voices = useVoiceSamples();

  const setter = (field) => (value) => {
    if (dequal(value, cohost[field])) return;
    const next = { ...cohost, [field]: value };
    setCohost(next);
    const said = SAID_ON_CHANGE[field];
    if (said) voices.play(DRAFT, [{ lines: inParts(said.lineOf(next)) }], said);
  };

  return { cohost, setter, voices, dirty: !dequal(cohost, opened) };
}
