import { fileURLToPath } from 'node:url';
import { collectDefaultMetrics } from 'prom-client';
import { runCommand } from './commands/run-command';
import { loadConfig } from './config';
import { createSmsGateway } from './gateways/sms-gateway';
import { startServer } from './server';
import { stopOnSignal } from './shutdown';

runCommand(async () => {
  const config = loadConfig(process.env);
  if (config.metricsToken) collectDefaultMetrics();
  const server = await startServer({
    config,
    sms: createSmsGateway(config.smsGatewayUrl, config.smsTimeoutMs),
    // Relative to the bundle, dist/server/main.mjs.
    webDirectory: fileURLToPath(new URL('../web', import.meta.url)),
  });
  stopOnSignal(server.context.logger, server.stop);
});
