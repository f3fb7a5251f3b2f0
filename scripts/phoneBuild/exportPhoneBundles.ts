import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy, uniq } from 'es-toolkit';
import * as z from 'zod';
import { PROJECT_ROOT, runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.cache/phone-bundles');
const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface PhoneBundle {
  platform: (typeof PLATFORMS)[number];
  bytecodeSizeMb: number;
  assetSizeMb: number;
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getOutputSizeMb(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size / 1e6;
}

/** Compiles the production entry to Hermes bytecode for both platforms. Throws if either fails. */
export function exportPhoneBundles(): PhoneBundle[] {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

  const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
    return {
      platform,
      bytecodeSizeMb: getOutputSizeMb(bundle),
      assetSizeMb: sumBy(uniq(assets.map((asset) => asset.path)), getOutputSizeMb),
      sourcePaths: sources.map((source) => source.replace(/^\//, '')),
    };
  });
}
