// Runs the statements that sqlite-dialect.js sends.
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

let database;

function run({ sql, parameters }) {
  database ??= new Database(workerData.file);
  const statement = database.prepare(sql);
  if (statement.reader) return { rows: statement.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

parentPort.on('message', (query) => {
  if (!query) {
    database?.close();
    return parentPort.close();
  }
  try {
    parentPort.postMessage({ result: run(query) });
  } catch ({ message, code }) {
    parentPort.postMessage({ failure: { message, code } });
  }
});
