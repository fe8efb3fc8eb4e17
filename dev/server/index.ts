import { formatStartupError } from '@boxturtle/server/errorDetails';
import { closeOnSignal, exitWithStartupError } from '@boxturtle/server/processLifecycle';
import { createDevServer } from './createDevServer';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './postgres';
import { startSmtpServer } from './startSmtpServer';

const DEFAULT_PORT = 3000;

async function startDevServer(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('boxturtle_dev');
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.log(
      `PostgreSQL is unreachable (${formatStartupError(error)}). The app runs offline; ` +
        'for sync and the assistant, start PostgreSQL or set DATABASE_URL.',
    );
    return;
  }

  const smtpServer = await startSmtpServer((email, code) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const server = createDevServer({ databaseUrl, smtpUrl: smtpServer.url, log: { level: 'warn' } });
  server.addHook('onClose', () => smtpServer.close());
  const url = await server.listen({
    host: process.env.HOST || '0.0.0.0',
    port: Number(process.env.PORT || DEFAULT_PORT),
  });
  closeOnSignal(() => server.close());
  console.log(`Server listening at ${url}; sign-in codes are printed here.`);
}

startDevServer().catch(exitWithStartupError);
