import { program } from 'commander';
import { StartupError } from './config/settings';
import { startDemo } from './demo/start-demo';

program
  .name('intercity')
  .command('demo')
  .description('serve the demo: the API, and the web app under /app')
  .action(async () => {
    const server = await startDemo(process.env);
    console.log(`Intercity demo: ${server.url}/app/`);
    for (const signal of ['SIGINT', 'SIGTERM'])
      process.once(signal, () => void server.stop().then(() => process.exit()));
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
