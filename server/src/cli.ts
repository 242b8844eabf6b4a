#!/usr/bin/env node
import {parseArgs} from 'node:util';
import {version} from '../../package.json';
import {admin, resetCode, signOutAll} from './commands/accounts';
import {backup} from './commands/backup';
import {serve} from './commands/serve';
import {OperatorError, readSettings, type Settings} from './settings';

const HELP = `Usage: accessibility-audit [COMMAND]

  serve              Serve the app and its API (the default)
  admin EMAIL        Make an existing account an admin
  reset-code EMAIL   Print a code with which that account can choose a new password
  sign-out-all       End every session, as is needed after restoring a pg_dump
  backup FOLDER      Copy the database and photos to a new folder, also while serving
  --help, --version

Settings are environment variables:

  PORT, HOST         Where to listen (8080, 127.0.0.1)
  DATA_DIR           The folder for the database, photos and model (./data)
  DATABASE_URL       Use PostgreSQL instead of the built-in database
  VISION_MODEL       A model name, a folder, or "off"
  SIGN_UP_CODE       Let only those who know this code sign up
  S3_BUCKET_URL, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY
  SMTP_URL, SMTP_FROM, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY
  TILE_URL, TILE_ATTRIBUTION, WEB_DIR, DISK_RESERVE_MB, LOG_LEVEL

docs/operating.md describes each.`;

interface Command {
  operands: string[];
  run: (settings: Settings, ...operands: string[]) => Promise<void>;
}

const COMMANDS = new Map<string, Command>([
  ['serve', {operands: [], run: serve}],
  ['admin', {operands: ['EMAIL'], run: admin}],
  ['reset-code', {operands: ['EMAIL'], run: resetCode}],
  ['sign-out-all', {operands: [], run: signOutAll}],
  ['backup', {operands: ['FOLDER'], run: backup}],
]);

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({strict: false, allowPositionals: true});
  if (values.help || values.h) return console.log(HELP);
  if (values.version || values.v) return console.log(version);
  const [option] = Object.keys(values);
  if (option)
    throw new OperatorError(
      `There is no option "${option}". Settings are environment variables; see --help.`,
    );

  const [name = 'serve', ...operands] = positionals;
  const command = COMMANDS.get(name);
  if (!command) throw new OperatorError(`There is no command "${name}". See --help.`);
  if (operands.length !== command.operands.length) {
    throw new OperatorError(['Usage: accessibility-audit', name, ...command.operands].join(' '));
  }
  await command.run(readSettings(process.env), ...operands);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error instanceof OperatorError ? error.message : `Stopped: ${error.message || error.code}`,
  );
  process.exit(1);
});
