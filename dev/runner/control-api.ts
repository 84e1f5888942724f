import { milliseconds } from 'date-fns/milliseconds';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { CONTROL_PATHS, type DevState, type Message } from '../app/src/control-contract.ts';
import { LOOPBACK_HOST } from './network.ts';

const MAX_CLOCK_STEP_MS = milliseconds({ years: 1 });

const clockBodySchema = z.object({ durationMs: z.int().positive().max(MAX_CLOCK_STEP_MS) });

export interface Controls {
  getState: () => DevState;
  listMessages: () => Message[];
  advanceClock: (durationMs: number) => Promise<void>;
}

/** Serves `controls` to the desk and mailbox pages. */
export async function startControlApi(
  controls: Controls,
): Promise<{ url: string; close: () => Promise<void> }> {
  const app = fastify().setValidatorCompiler(validatorCompiler).withTypeProvider<ZodTypeProvider>();
  app.get(CONTROL_PATHS.state, controls.getState);
  app.get(CONTROL_PATHS.messages, controls.listMessages);
  app.post(CONTROL_PATHS.clock, { schema: { body: clockBodySchema } }, async ({ body }) => {
    await controls.advanceClock(body.durationMs);
    return controls.getState();
  });
  return { url: await app.listen({ host: LOOPBACK_HOST, port: 0 }), close: () => app.close() };
}
