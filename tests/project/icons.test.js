import * as ICON_SET from '@mdi/js';
import camelCase from 'lodash/camelCase';
import { readdirSync, readFileSync } from 'node:fs';

import OUTLINES from '../../components/icon_outlines';

const source = ['components', 'pages']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => file.endsWith('.js') && !file.endsWith('icon_outlines.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

const found = (pattern) => Array.from(source.matchAll(pattern), ([, name]) => name);
const strings = found(/['"]([a-z0-9-]+)['"]/g);

test('every icon that a screen names has its outline', () => {
    const named = [
        ...found(/(?:\bicon[=:] ?|<Icon\s+name=)['"](.+?)['"]/g),
        ...strings.filter((name) => name.includes('-') && camelCase(`mdi-${name}`) in ICON_SET),
    ];
    expect(named).toContain('cog-outline');
    expect(named.filter((name) => !OUTLINES[name])).toEqual([]);
});

test('no icon is shipped that no screen names', () => {
    expect(Object.keys(OUTLINES).filter((name) => !strings.includes(name))).toEqual([]);
});
