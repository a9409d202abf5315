/** ESLint's `import/no-cycle` passes over imports of types, so those circles are caught here. */
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const SOURCE = join(__dirname, '..', 'src');

it('has no circle of imports, not even of types', () => {
  const imports = new Map<string, string[]>();
  for (const path of readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })) {
    if (!/\.tsx?$/.test(path) || path.includes('.test.')) continue;
    const names = [
      ...readFileSync(join(SOURCE, path), 'utf8').matchAll(/ from '((?:@\/|\.).*)';/g),
    ];
    imports.set(
      path.replace(/(\/index)?\.tsx?$/, ''),
      names.map(([, name]) => (name.startsWith('@/') ? name.slice(2) : join(dirname(path), name))),
    );
  }
  const circles: string[] = [];
  const done = new Set<string>();
  const visit = (name: string, trail: string[]) => {
    if (trail.includes(name)) circles.push([...trail.slice(trail.indexOf(name)), name].join(' > '));
    if (done.has(name)) return;
    done.add(name);
    for (const next of imports.get(name) ?? []) visit(next, [...trail, name]);
  };
  for (const name of imports.keys()) visit(name, []);

  expect(imports.get('store/createStore')).toContain('store/state');
  expect(circles).toEqual([]);
});
