import { ensureChromium } from './chromium';
import { EMULATOR_ENV } from './emulators';
import { bundleFunctions } from './functionsBundle';
import { main, runTool } from './processes';
import { buildWeb } from './webBuild';

async function playwright(projects: string[], args: string[]): Promise<void> {
  await ensureChromium();
  await runTool(['playwright', 'test', ...projects.map((project) => `--project=${project}`), ...args]);
}

const STEPS = {
  async lint() {
    await runTool(['eslint', '.', '--max-warnings=0']);
    await runTool(['tsc', '--noEmit']);

    bundleFunctions();
    await runTool(['tsc', '--project', 'functions']);
    await runTool(['knip']);
    await runTool(['knip', '--cycles']);
  },
  jest: (args) => runTool(['jest', ...args]),
  bundles: () =>
    runTool(
      [
        'expo',
        'export',
        '-p',
        'ios',
        '-p',
        'android',
        '--no-bytecode',
        '--no-minify',
        '--output-dir',
        'dist/phones',
      ],
      { quiet: true },
    ),

  e2e: (args) => playwright(['e2e'], args),
  rules: (args) => playwright(['rules'], args),
  screenshots: (args) => playwright(['screenshots'], args),
} satisfies Record<string, (args: string[]) => Promise<void>>;

main(async ([only, ...args]) => {
  if (only) return STEPS[only as keyof typeof STEPS](args);
  // Metro and Jest each keep one core busy, so they run side by side. The browser tests get the machine alone.
  const lanes = await Promise.allSettled([
    STEPS.lint().then(() => STEPS.jest([])),
    ensureChromium()
      .then(() => buildWeb(EMULATOR_ENV))
      .then(STEPS.bundles),
  ]);
  for (const lane of lanes) if (lane.status === 'rejected') throw lane.reason;
  await playwright(['rules', 'e2e'], []);
});
