import path from 'node:path';

// Workers inherit the id from the runner, so each run keeps to a folder of its own.
const runId = (process.env.CORSIA_FLOW_RUN ??= String(process.pid));

export const RUN_FOLDER = path.join(__dirname, '../../../build/flows', runId);
export const BUNDLE_FILE = path.join(RUN_FOLDER, 'app.js');
