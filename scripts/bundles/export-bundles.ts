import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { PROJECT_DIRECTORY, runExpo } from '../run-expo';
import type { Bundle } from './find-bundle-violations';

const PLATFORMS = ['android', 'ios'] as const;
// The hermes-compiler package has no binary for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Exports the production bundle of each platform, with its source map, to `outputDirectory`. */
export function exportBundles(outputDirectory: string): Bundle[] {
  runExpo(PROJECT_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    return {
      platform,
      modulePaths: sourceMapSchema.parse(readJson(`${bundlePath}.map`)).sources,
      bytecodeBytes: CAN_COMPILE_BYTECODE ? statSync(bundlePath).size : null,
    };
  });
}
