import { existsSync } from 'node:fs';
import { mkdir, rename, rm, symlink, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { accessLog, applicationLog, ordersCsv, trafficChart } from './sample-activity';
import * as texts from './sample-texts';

const HOUR_MS = 60 * 60 * 1000;

type SampleFile = [name: string, content: string | Uint8Array, hoursOld: number, mode?: number];

/** The home of someone who runs a small web shop. */
function sampleFiles(now: number): SampleFile[] {
  return [
    ['.bashrc', texts.BASHRC, 2000],
    ['.hushlogin', '', 2000],
    ['README.md', texts.README, 300],
    ['backups/orders.csv.gz', gzipSync(ordersCsv(40_000, now)), 9, 0o600],
    ['config/.env', texts.ENVIRONMENT, 170, 0o600],
    ['config/compose.yaml', texts.COMPOSE, 170],
    ['config/nginx.conf', texts.NGINX, 52],
    ['logs/access.log', accessLog(30_000, now), 0],
    ['logs/access.log.1.gz', gzipSync(accessLog(8000, now - 24 * HOUR_MS)), 24],
    ['logs/app.log', applicationLog(400, now), 0],
    ['reports/orders.csv', ordersCsv(250, now), 5],
    ['reports/traffic.svg', trafficChart(), 5],
    ['scripts/backup.sh', texts.BACKUP_SCRIPT, 700, 0o755],
    ['scripts/deploy.sh', texts.DEPLOY_SCRIPT, 120, 0o755],
    ['site/releases/1.4.0/index.html', texts.homePage('Winter blends are here'), 400],
    ['site/releases/1.4.0/style.css', texts.STYLES, 400],
    ['site/releases/1.5.0/index.html', texts.homePage('Free delivery this week'), 28],
    ['site/releases/1.5.0/style.css', texts.STYLES, 28],
  ];
}

/** Fills `home` at first start. After that it is the developer's to change. */
export async function furnishHome(home: string): Promise<void> {
  if (existsSync(home)) {
    return;
  }
  const now = Date.now();
  const draft = `${home}.draft`;
  await rm(draft, { recursive: true, force: true });
  for (const [name, content, hoursOld, mode] of sampleFiles(now)) {
    const path = join(draft, name);
    const modified = new Date(now - hoursOld * HOUR_MS);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content, { mode });
    await utimes(path, modified, modified);
  }
  await symlink('releases/1.5.0', join(draft, 'site/current'));
  await rename(draft, home);
}
