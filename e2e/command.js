const { spawn } = require('node:child_process');
const { once } = require('node:events');

/** Starts the serving command. Resolves with its process and the URL that it printed. */
exports.startCommand = async (path, port, cwd) => {
  const server = spawn(path, ['--port', port], { cwd, stdio: ['ignore', 'pipe', 'inherit'] });
  const [output] = await Promise.race([
    once(server.stdout, 'data'),
    once(server, 'exit').then(() => Promise.reject(new Error('The server stopped.'))),
  ]);
  return { server, url: /http:\S+/.exec(output)[0] };
};
