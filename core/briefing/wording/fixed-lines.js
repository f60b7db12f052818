import { COHOSTS } from '../../cohosts.js';
import { ownLines } from '../phrasebook/index.js';

/** Each is voiced as one piece, and holds nothing that changes from one briefing to the next. */
const GREETINGS = ['greet', 'join'];
const EARLY = ['mood'];

/** The lines that open every show, to be voiced before anyone asks for them. */
export const fixedLines = () =>
  COHOSTS.flatMap(({ id }) =>
    [...GREETINGS, ...EARLY].flatMap((kind) =>
      ownLines(kind, id).map(({ template }) => ({
        cohostId: id,
        spoken: template,
        greeting: GREETINGS.includes(kind),
      })),
    ),
  );
