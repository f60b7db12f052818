#!/usr/bin/env node
import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { LENGTHS } from '#core/briefing/request.js';
import { DEFAULT_COHOST_IDS, DEFAULT_TALK, TALK_LEVELS } from '#core/cohosts.js';
import { INSTRUMENT_TYPES } from '#core/instruments.js';
import { COST_METHODS } from '#core/ledger/fold.js';
import { Refusal } from '#core/refusal.js';
import { version } from '../version.js';
import { printable } from './printable.js';

function fixedClock(text) {
  if (!z.union([z.iso.datetime({ offset: true }), z.iso.date()]).safeParse(text).success) {
    throw new InvalidArgumentError('Expected a time such as 2025-02-25T12:00:00Z.');
  }
  return () => Date.parse(text);
}

const nowOption = () =>
  new Option('--now <ISO>', 'fix the clock').argParser(fixedClock).default(Date.now, 'the present');
const feedOption = () =>
  new Option('--feed <file>', 'a records file, a feed description or "sample" (or MARKET_FEED)');
const commaList = (text) => text.split(',').map((item) => item.trim().toLowerCase());

// Commands load on demand, so that help and mistakes in the arguments are answered at once.
const program = new Command('portfolio-podcast')
  .description('Turns your stocks, crypto, forex and indexes into a two-host podcast.')
  .version(version);

program
  .command('serve')
  .description('run the server and the browser app')
  .addOption(feedOption())
  .addOption(nowOption())
  .action(async (options) => (await import('./serve.js')).serveCommand(options));

program
  .command('worker')
  .description('voice briefings for the servers that share DATABASE_URL')
  .action(async () => (await import('./worker.js')).workerCommand());

program
  .command('brief')
  .description('turn a holdings file into a spoken briefing')
  .argument('<holdings.csv>')
  .option('--out <file>', 'the MP3 to write', 'briefing.mp3')
  .addOption(feedOption())
  .addOption(nowOption())
  .addOption(new Option('--length <length>').choices(LENGTHS).default('standard'))
  .option('--cohosts <a,b>', 'two cohosts; the first leads', commaList, DEFAULT_COHOST_IDS)
  .option('--theme <id>', 'a music theme, or "none"')
  .addOption(new Option('--theme-file <audio>', 'your own music as the theme').conflicts('theme'))
  .addOption(
    new Option('--talk <level>').choices(TALK_LEVELS.map(({ id }) => id)).default(DEFAULT_TALK),
  )
  .addOption(new Option('--cost-method <method>').choices(COST_METHODS).default('average'))
  .option('--memory <file>', 'what was heard before: read if it exists, and written back')
  .option('--currency <code>', 'the currency of the totals', (code) => code.toUpperCase(), 'USD')
  .option('--script-only', 'print the script and make no audio')
  .option('--json', 'print positions, total, stories and segments as JSON')
  .action(async (file, options) => (await import('./brief.js')).briefCommand(file, options));

program
  .command('check-feed')
  .description('try a feed description and say which field is missing or wrong')
  .argument('<file>')
  .argument('<symbols...>')
  .addOption(new Option('--type <type>').choices(INSTRUMENT_TYPES))
  .addOption(nowOption())
  .action(async (file, symbols, options) => {
    process.exitCode = await (await import('./check-feed.js')).checkFeed(file, symbols, options);
  });

try {
  await program.parseAsync();
} catch (error) {
  const isExpected = error instanceof Refusal || error.syscall;
  console.error(isExpected ? `error: ${printable(error.message)}` : error);
  process.exit(1);
}
