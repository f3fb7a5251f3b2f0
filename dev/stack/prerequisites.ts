import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function checkPrerequisites(): void {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new Error(`Node.js 20.19 or later is required; found ${process.versions.node}`);
  }
  if (!which.sync('java', { nothrow: true })) {
    throw new Error('Java 17 or later is required: "java" is not on PATH');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI is required: npm install --global firebase-tools@14');
  }
}

export function findChromium(): string {
  const configuredPath: unknown = process.env.CHROMIUM_PATH;
  const path = (typeof configuredPath === 'string' ? [configuredPath] : CHROMIUM_COMMANDS)
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error('Chromium is required: put it on PATH or set CHROMIUM_PATH');
  return path;
}
