import { parseArgs } from 'node:util';
import { exportPhoneBundles } from './phoneBuild/exportPhoneBundles';
import { findBundleErrors } from './phoneBuild/findBundleErrors';
import { findNativeConfigErrors } from './phoneBuild/findNativeConfigErrors';

function reportResult(checkName: string, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const error of errors) console.error(`  ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}

const { values: flags } = parseArgs({ options: { 'config-only': { type: 'boolean' } } });

reportResult('native configuration', findNativeConfigErrors());

if (!flags['config-only']) {
  for (const bundle of exportPhoneBundles()) {
    const sizes = `${bundle.bytecodeSizeMb.toFixed(1)} MB bytecode, ${bundle.assetSizeMb.toFixed(1)} MB assets`;
    reportResult(`${bundle.platform} bundle (${sizes})`, findBundleErrors(bundle));
  }
}
