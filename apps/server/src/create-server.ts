import { createSystemContext } from './core/context.ts';
import { openServices } from './core/open-services.ts';
import type { Dependencies, Services } from './core/services.ts';
import { runDueWork } from './due-work.ts';
import { refreshMapTiles } from './features/explore/tile-refresh.ts';
import { registerStaffPages } from './features/card/staff-routes.ts';
import { registerDeletionPage } from './features/deletion/deletion-page.ts';
import { registerAssociationFiles } from './features/links/association-files.ts';
import { registerSharePages } from './features/links/share-routes.ts';
import { startImportRunner, type ImportRunner } from './features/imports/runner.ts';
import { startEmailSender, type EmailSender } from './features/notifications/email-sender.ts';
import { registerUnsubscribePage } from './features/notifications/unsubscribe.ts';
import { registerMarkdownPages } from './features/pages/markdown-pages.ts';
import { createApp } from './http/create-app.ts';
import { registerWebApp } from './http/web-app.ts';
import { startWorker, type Worker } from './jobs/worker.ts';
import { registerSockets } from './realtime/socket-server.ts';
import { createRoutes } from './routes.ts';
import { createSocketRoutes } from './socket-routes.ts';

export interface ServerOptions extends Dependencies {
  /** The directory of the browser build. Without one, only the API is served. */
  webRoot?: string;
}

export interface Server {
  services: Services;
  /** Starts the job runner and listens on the configured host and port. Returns the URL. */
  listen: () => Promise<string>;
  runDueWork: () => Promise<void>;
  /** Finishes requests and jobs in flight. The caller still owns the database connection. */
  close: () => Promise<void>;
}

/** Migrates the database and assembles the server. */
export async function createServer({ webRoot, ...dependencies }: ServerOptions): Promise<Server> {
  const { settings } = dependencies;
  const services = await openServices(dependencies);

  const app = await createApp(services, createRoutes(services));
  await registerMarkdownPages(app, settings);
  registerUnsubscribePage(app, services);
  registerDeletionPage(app, services);
  await registerStaffPages(app, services);
  registerSharePages(app, services);
  registerAssociationFiles(app, settings);
  await registerSockets(app, services, createSocketRoutes);
  await registerWebApp(app, webRoot);

  let worker: Worker | undefined;
  let emailSender: EmailSender | undefined;
  let importRunner: ImportRunner | undefined;
  return {
    services,
    listen: async () => {
      // After a migration or a long stop, the map is slow until this has run.
      await refreshMapTiles(createSystemContext(services));
      worker = await startWorker(services, () => runDueWork(services));
      emailSender = startEmailSender(services);
      importRunner = startImportRunner(services);
      return app.listen({ host: settings.host, port: settings.port });
    },
    runDueWork: () => runDueWork(services),
    close: async () => {
      await app.close();
      await worker?.stop();
      await emailSender?.stop();
      await importRunner?.stop();
      await services.bus.close();
    },
  };
}
