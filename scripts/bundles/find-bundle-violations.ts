const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|__tests__|e2e|bench)\//;

export interface Bundle {
  platform: string;
  /** The source map's `sources`, which are relative to the project root. */
  modulePaths: string[];
  /** Null if the bundle was exported without bytecode. */
  bytecodeBytes: number | null;
}

/** Returns one message for each reason why `bundle` must not be released. */
export function findBundleViolations({ platform, modulePaths, bytecodeBytes }: Bundle): string[] {
  const violations = modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The ${platform} bundle contains ${modulePath}.`);
  // A change in the format of `sources` would otherwise disable the check above unnoticed.
  if (!modulePaths.some((modulePath) => /^\/?App\.tsx$/.test(modulePath))) {
    violations.push(`The ${platform} source map does not list App.tsx at the project root.`);
  }
  if (bytecodeBytes !== null && bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `The ${platform} bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return violations;
}
