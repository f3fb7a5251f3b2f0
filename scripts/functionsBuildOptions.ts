import type { BuildOptions } from 'esbuild';

/** Inlines every dependency except the two that the Cloud Functions runtime must resolve. */
export function getFunctionsBuildOptions(entryPoint: string, outfile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  };
}
