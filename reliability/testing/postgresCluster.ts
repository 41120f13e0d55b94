import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Debian keeps the server programs off `PATH`, in the directory that `pg_config` reports. */
function findProgram(name: string) {
  const { stdout } = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' });
  const programPath = path.join(stdout?.trim() ?? '', name);
  return existsSync(programPath) ? programPath : name;
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedIds() {
  return process.getuid?.() === 0
    ? {
        uid: Number(execFileSync('id', ['-u', 'nobody'])),
        gid: Number(execFileSync('id', ['-g', 'nobody'])),
      }
    : null;
}

/** Starts a cluster in a temporary directory. It listens only on a Unix socket there, so a restart cannot lose its port. */
export async function startPostgresCluster() {
  const directory = mkdtempSync(path.join(tmpdir(), 'frimas-'));
  const ids = getUnprivilegedIds();
  if (ids) {
    chownSync(directory, ids.uid, ids.gid);
  }

  function runProgram(name: string, ...options: string[]) {
    return promisify(execFile)(findProgram(name), options, {
      ...ids,
      cwd: directory,
      env: { PATH: process.env.PATH, PGDATA: directory, LC_ALL: 'C' },
    });
  }

  const start = () =>
    runProgram(
      'pg_ctl',
      'start',
      '--log=postgres.log',
      `--options=-h '' -k '${directory}'`,
    );
  /** Stops with no checkpoint, so that the next start runs crash recovery. */
  const crash = () => runProgram('pg_ctl', 'stop', '--mode=immediate');

  await runProgram(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(directory)}`,
    start,
    crash,
    async destroy() {
      if (existsSync(path.join(directory, 'postmaster.pid'))) {
        await crash();
      }
      rmSync(directory, { recursive: true });
    },
  };
}

export type PostgresCluster = Awaited<ReturnType<typeof startPostgresCluster>>;
