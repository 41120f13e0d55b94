import { spawn } from 'node:child_process';

/** Starts React Native's bundler in a child process that ends with this one. */
export function startMetro(host: string, port: number): void {
  const metro = spawn(
    'react-native',
    ['start', '--no-interactive', '--host', host, '--port', String(port)],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => metro.kill());
}
