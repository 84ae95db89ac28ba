import type { App } from '../context';

const IDLE_CLOSE_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 5000;

/**
 * Node closes only the connections that are idle when a shutdown begins. One that was busy then,
 * or that a browser opened in advance, would hold the process until its keep-alive ends.
 */
export function registerConnectionDrain(app: App): void {
  app.addHook('preClose', async () => {
    const idleCloseTimer = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CLOSE_INTERVAL_MS,
    );
    const drainTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    app.server.once('close', () => {
      clearInterval(idleCloseTimer);
      clearTimeout(drainTimer);
    });
  });
}
