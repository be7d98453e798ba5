import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { AndroidPermission, NativeConfig } from './find-privacy-violations';

const elementsSchema = z.array(z.object({ $: z.record(z.string(), z.string()) })).default([]);

const manifestSchema = z.object({
  manifest: z.object({
    'uses-permission': elementsSchema,
    'uses-permission-sdk-23': elementsSchema,
  }),
});

const exclusionsSchema = z.array(z.object({ exclude: elementsSchema })).default([]);

const extractionRulesSchema = z.object({
  'data-extraction-rules': z.object({
    'cloud-backup': exclusionsSchema,
    'device-transfer': exclusionsSchema,
  }),
});

async function readPermissions(manifestPath: string): Promise<AndroidPermission[]> {
  if (!existsSync(manifestPath)) return [];
  const document = await XML.readXMLAsync({ path: manifestPath });
  // xml2js parses an element with no attributes and no children as a string.
  if (typeof document.manifest === 'string') return [];
  const { manifest } = manifestSchema.parse(document);
  return [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(({ $ }) => ({
    name: String($['android:name']).replace('android.permission.', ''),
    isRemoved: $['tools:node'] === 'remove',
    maxSdkVersion: $['android:maxSdkVersion'],
    flags: $['android:usesPermissionFlags'],
  }));
}

function listPackageDirectories(directory: string): string[] {
  return readdirSync(directory).flatMap((name) => {
    const entryPath = path.join(directory, name);
    return name.startsWith('@') ? listPackageDirectories(entryPath) : [entryPath];
  });
}

async function readLibraryPermissions(projectDirectory: string): Promise<AndroidPermission[]> {
  const manifestPaths = listPackageDirectories(path.join(projectDirectory, 'node_modules')).map(
    (directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'),
  );
  return (await Promise.all(manifestPaths.map(readPermissions))).flat();
}

/** `resourceReference` is a manifest attribute value such as "@xml/rules". */
async function readExcludedDomains(
  mainDirectory: string,
  resourceReference: string | undefined,
): Promise<NativeConfig['excludedDomains']> {
  if (!resourceReference) return { 'cloud-backup': [], 'device-transfer': [] };
  const rulesPath = path.join(mainDirectory, 'res', `${resourceReference.slice(1)}.xml`);
  const document = extractionRulesSchema.parse(await XML.readXMLAsync({ path: rulesPath }));
  const listDomains = (section: keyof NativeConfig['excludedDomains']): string[] =>
    document['data-extraction-rules'][section]
      .flatMap(({ exclude }) => exclude)
      .filter(({ $ }) => $.path === '.')
      .map(({ $ }) => String($.domain));
  return {
    'cloud-backup': listDomains('cloud-backup'),
    'device-transfer': listDomains('device-transfer'),
  };
}

function readPlist(plistPath: string): Record<string, unknown> {
  return { ...(plist.parse(readFileSync(plistPath, 'utf8')) as Record<string, unknown>) };
}

/** Reads the output of `expo prebuild` in `projectDirectory`, and the libraries' own manifests. */
export async function readNativeConfig(projectDirectory: string): Promise<NativeConfig> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src');
  const mainDirectory = path.join(sourceDirectory, 'main');
  const mainManifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(
    await AndroidConfig.Manifest.readAndroidManifestAsync(mainManifestPath),
  );
  return {
    appPermissions: [
      ...(await readPermissions(mainManifestPath)),
      ...(await readPermissions(path.join(sourceDirectory, 'release/AndroidManifest.xml'))),
    ],
    libraryPermissions: await readLibraryPermissions(projectDirectory),
    allowBackup: application['android:allowBackup'],
    excludedDomains: await readExcludedDomains(
      mainDirectory,
      application['android:dataExtractionRules'],
    ),
    infoPlist: readPlist(path.join(projectDirectory, 'ios/Trundle/Info.plist')),
    entitlements: readPlist(path.join(projectDirectory, 'ios/Trundle/Trundle.entitlements')),
  };
}
