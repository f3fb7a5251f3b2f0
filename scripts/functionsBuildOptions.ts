import type { BuildOptions } from 'esbuild';
import { dependencies } from '../functions/package.json';

/** Inlines every dependency except those that the Cloud Functions runtime installs. */
export function getFunctionsBuildOptions(entryPoint: string, outfile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
