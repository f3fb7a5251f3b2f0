import path from 'node:path';
import { findContentDirectory } from './contentDirectory';

function setContentDirectory(configuredPath: string): void {
  jest.replaceProperty(process, 'env', { ...process.env, CONTENT_DIRECTORY: configuredPath });
}

afterEach(() => jest.restoreAllMocks());

describe('findContentDirectory', () => {
  it.each([
    ['an absolute', __dirname],
    ['a project-relative', 'scripts/catalog'],
  ])('resolves %s CONTENT_DIRECTORY', (_description, configuredPath) => {
    setContentDirectory(configuredPath);

    expect(findContentDirectory()).toBe(__dirname);
  });

  it('rejects a CONTENT_DIRECTORY that does not exist', () => {
    setContentDirectory(path.join(__dirname, 'missing'));

    expect(findContentDirectory).toThrow('CONTENT_DIRECTORY does not exist');
  });
});
