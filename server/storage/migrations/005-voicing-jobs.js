import { sql } from 'kysely';

const PART_BYTES = 256 * 1024;

async function splitMp3s(db) {
  const mp3s = db.selectFrom('briefing_files').where('name', '=', 'audio.mp3');
  for (const { briefing_id } of await mp3s.select('briefing_id').execute()) {
    const { bytes } = await db
      .deleteFrom('briefing_files')
      .where((eb) => eb.and({ briefing_id, name: 'audio.mp3' }))
      .returning('bytes')
      .executeTakeFirst();
    const parts = Array.from({ length: Math.ceil(bytes.length / PART_BYTES) }, (_, index) => ({
      briefing_id,
      name: `audio.mp3/${index}`,
      bytes: bytes.subarray(index * PART_BYTES, (index + 1) * PART_BYTES),
    }));
    await db.insertInto('briefing_files').values(parts).execute();
  }
}

async function markSegmentEnds(db) {
  for (const row of await db.selectFrom('briefings').select(['id', 'audio']).execute()) {
    const audio = JSON.parse(row.audio);
    for (const [at, line] of audio.lines.entries()) {
      line.endsSegment = audio.lines[at + 1]?.segment !== line.segment;
    }
    const update = db.updateTable('briefings').where('id', '=', row.id);
    await update.set({ audio: JSON.stringify(audio) }).execute();
  }
}

export async function up(db) {
  const alter = db.schema.alterTable('briefings');
  await alter.renameColumn('recording', 'audio').execute();
  await alter.renameColumn('plan', 'outline').execute();
  await alter
    .addColumn('wanted_until', 'double precision', (column) => column.notNull().defaultTo(0))
    .execute();
  await splitMp3s(db);
  await markSegmentEnds(db);

  // An unfinished briefing has no job in the new queue, and its plan lacks the voices.
  await db.updateTable('briefings').set({ owner: null }).execute();
  await db
    .updateTable('briefings')
    .set({
      phase: 'failed',
      error: 'The server was upgraded before the briefing was whole. Try again.',
      version: sql`version + 1`,
    })
    .where('phase', '=', 'working')
    .execute();
}
