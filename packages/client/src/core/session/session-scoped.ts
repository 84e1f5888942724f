import type { SessionServices } from './services.ts';

/**
 * Returns a getter for a feature's service, of which each session has one. `createService` runs on
 * first use, and must stop the service's timers and sockets when `session.signal` is aborted.
 */
export function createSessionScoped<Service extends object>(
  createService: (session: SessionServices) => Service,
): (session: SessionServices) => Service {
  // Commands and screens hold different objects for one session, which share its signal.
  const servicesBySignal = new WeakMap<AbortSignal, Service>();
  return (session) => {
    const service = servicesBySignal.get(session.signal) ?? createService(session);
    servicesBySignal.set(session.signal, service);
    return service;
  };
}
