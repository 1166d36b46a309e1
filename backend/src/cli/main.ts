import { parseArgs } from 'node:util';
import manifest from '../../../package.json' with { type: 'json' };
import { COMMANDS } from './commands.ts';
import { serve } from './serve.ts';
import { databaseAddress, readSettings, SETTINGS_HELP } from './settings.ts';

const HELP = `Usage: fleet-tracking [COMMAND]

With no command, serves the API and the web app.

Commands:
${Object.entries(COMMANDS)
  .map(([name, { argument, summary }]) => `  ${`${name} ${argument}`.padEnd(23)}${summary}`)
  .join('\n')}
  --help, --version

Settings, from the environment:
${SETTINGS_HELP}`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(manifest.version);
  const settings = readSettings(process.env);
  // The database and its backups hold signatures and the signing secret.
  process.umask(0o077);
  const [name, argument, ...rest] = positionals;
  if (name === undefined) return serve(settings, manifest.version);
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new Error(`There is no command "${name}". See fleet-tracking --help.`);
  if (argument === undefined || rest.length > 0) throw new Error(`Usage: fleet-tracking ${name} ${command.argument}`);
  await command.run(databaseAddress(settings), argument);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`fleet-tracking: ${error.message || error.code}`);
  process.exit(1);
});
