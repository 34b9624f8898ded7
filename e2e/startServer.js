const { spawn } = require('node:child_process');
const { once } = require('node:events');

const PORT = '8348';

/** Serves the production build with the command that users install. */
module.exports = async () => {
  globalThis.server = spawn(process.execPath, ['bin/neon-sign-workshop.mjs', '--port', PORT], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [output] = await Promise.race([
    once(globalThis.server.stdout, 'data'),
    once(globalThis.server, 'exit').then(() => Promise.reject(new Error('The server stopped.'))),
  ]);
  [process.env.APP_URL] = /http:\S+/.exec(output);
};
