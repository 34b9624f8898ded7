#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { DEFAULT_PORT, HOST } from './address.mjs';
import { serveBuild } from './server.mjs';

const USAGE = `Usage: neon-sign-workshop [--port N]

Serves the app on ${HOST}, by default at port ${DEFAULT_PORT}.
The browser keeps records per port, so use the same port every time.`;

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  const port = /^\d+$/.test(values.port) ? Number(values.port) : 0;
  if (port < 1 || port > 65535) throw new Error('The port must be a whole number from 1 to 65535.');
  const { url } = await serveBuild(port);
  return console.log(`Neon Sign Workshop is at ${url}`);
}

main().catch((error) => {
  const cause =
    error.code === 'EADDRINUSE' ? `Port ${error.port} is already in use.` : error.message;
  console.error(`${cause}\n\n${USAGE}`);
  process.exitCode = 1;
});
