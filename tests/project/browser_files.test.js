import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import metro from '../../metro.config';

const WEB = join(dirname(require.resolve('expo-sqlite/package.json')), 'web');
const source = (file) => readFileSync(join(WEB, file), 'utf8');

test('expo-sqlite’s worker gets its files from browser_files.js', () => {
    const worker = source('worker.ts');
    const [, name] = worker.match(/import \{ AccessHandlePoolVFS \} from '(.+)'/);
    const context = { resolveRequest: (_, resolved) => resolved };
    expect(metro.resolver.resolveRequest(context, name, 'web')).toBe(
        require.resolve('../../storage/browser_files'),
    );
    expect(new Set(worker.match(/\w+(?=VFS\.create\()/g))).toEqual(new Set(['AccessHandlePool', 'Memory']));
});

test('the file layer still writes through the one method that browser_files.js guards', () => {
    expect(source('wa-sqlite/AccessHandlePoolVFS.js')).toMatch(/^ {2}jWrite\(fileId, pData, iOffset\) \{$/m);
});
