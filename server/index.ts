import { readConfiguration } from './configuration';
import { createServer } from './createServer';
import { createStoreVerifier } from './entitlements/verifiers/createStoreVerifier';
import { closeOnSignal, exitWithStartupError } from './processLifecycle';

async function startServer(): Promise<void> {
  const { host, port, ...configuration } = readConfiguration(process.env);
  const server = createServer({
    ...configuration,
    verifyPurchase: createStoreVerifier(process.env),
  });
  await server.listen({ host, port });
  closeOnSignal(() => server.close());
}

startServer().catch(exitWithStartupError);
