// Runs the app's tests under Jest's iOS and Android presets. A process has one
// time zone, so the journeys that depend on it run again for each.
import { spawnSync } from 'node:child_process';

const RUNS = [
  ['America/Sao_Paulo'],
  ['America/Rio_Branco', 'test/planning'],
  ['Europe/Lisbon', 'test/planning'],
];

for (const [zone, ...only] of RUNS) {
  process.stdout.write(`\nPhones in ${zone}\n`);
  const { status } = spawnSync('npx', ['jest', ...only], {
    cwd: 'mobile',
    stdio: 'inherit',
    env: { ...process.env, DEVICE_ZONE: zone },
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
