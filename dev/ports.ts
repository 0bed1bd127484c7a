import process from 'node:process';
import getPort from 'get-port';

const first = Number(process.env.DEV_PORT ?? 8081);

/** They stay the same between starts, since the browser keeps the preview's data by address. */
export const PORTS = {
  app: first,
  server: first + 1,
  web: first + 2,
  demoHost: first + 3,
  ai: first + 4,
};

export async function exitIfPortTaken(host: string): Promise<void> {
  for (const port of Object.values(PORTS)) {
    if (await getPort({ host, port }) !== port) {
      console.error(`Port ${port} is taken. Stop what uses it, or set DEV_PORT=${first + 100}.`);
      process.exit(1);
    }
  }
}
