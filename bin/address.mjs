// A browser keeps data per port, so every way of serving the app shares this one.
export const DEFAULT_PORT = 8347;
export const HOST = '127.0.0.1';
