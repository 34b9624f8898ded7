const { startCommand } = require('./command');

/** Serves the production build with the command that users install. */
module.exports = async () => {
  const { server, url } = await startCommand('bin/neon-sign-workshop.mjs', '8348');
  globalThis.server = server;
  process.env.APP_URL = url;
};
