// Copies the English voices out of kokoro-js, so that an install needs neither it nor its runtime.
import { cpSync, readdirSync } from 'node:fs';

const kokoroJs = new URL('..', import.meta.resolve('kokoro-js'));
const target = new URL('../server/voices/styles/', import.meta.url);
const copy = (folder, name) => cpSync(new URL(name, folder), new URL(name, target));

const voices = new URL('voices/', kokoroJs);
for (const name of readdirSync(voices).filter((file) => /^[ab]/.test(file))) copy(voices, name);
copy(kokoroJs, 'LICENSE');
