module.exports = () => globalThis.server.kill();
