// The web build. Metro bundles the phones, but it cannot give two screens a chunk of their own or drop unused code.
import { readFileSync } from 'node:fs';
import { defineConfig } from 'vite';

const BASE_URL = '/app';
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

/** These draw with SVG's standard attributes only. */
const plainSvg = {
  name: 'plain-svg',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native-svg$/ },
    handler: (_id, importer) => (/lucide|RoadScene/.test(importer) ? `${import.meta.dirname}/web/svg-tags.ts` : null),
  },
};

/** A library's `require` would keep all of React Native. Each such file gets only the parts that it names. */
const namedParts = {
  name: 'named-parts',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native(-web)?$/ },
    handler(_id, importer, { kind }) {
      if (kind !== 'require-call') return null;
      const uses = [...readFileSync(importer, 'utf8').matchAll(/(?<!const |var )\breact_native_\d\b(?:\.(\w+))?/g)];
      const names = [...new Set(uses.map(([, name]) => name))].sort();
      return names.length > 0 && names.every(Boolean) ? `\0parts:${names.join()}` : null;
    },
  },
  load: { filter: { id: /^.parts:/ }, handler: (id) => `export { ${id.split(':')[1]} } from 'react-native-web';` },
};

export default defineConfig(({ mode }) => ({
  root: `${import.meta.dirname}/web`,
  base: `${BASE_URL}/`,
  plugins: [plainSvg, namedParts],
  // What Expo's own bundler tells React Native's libraries.
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': JSON.stringify('web'),
    'process.env.EXPO_BASE_URL': JSON.stringify(BASE_URL),
    'process.env.APP_MANIFEST': JSON.stringify({ extra: { router: { sitemap: false } } }),
  },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: `${import.meta.dirname}/` },
    ],
    dedupe: ['react-native-web'],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  build: {
    // Cheap phones keep the browser that they were sold with.
    target: ['chrome87', 'safari15', 'firefox100'],
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      // React Native's libraries are published with their JSX.
      moduleTypes: { '.js': 'jsx' },
      // Expo's packages import types as if they were values, and a `.web` twin exports only what the web uses.
      shimMissingExports: true,
      checks: { moduleLevelDirective: false, eval: false },
      output: {
        chunkFileNames: 'assets/[hash].js',
        codeSplitting: {
          groups: [
            { name: 'start', tags: ['$initial'], priority: 3 },
            // With all that they import, so that Home waits for one file and for nothing that only other screens share.
            { name: 'home', test: /\/(HomeScreen|AccountWork)\.tsx$/, priority: 2 },
            // A file costs a round trip, so the small parts that many screens share travel together.
            {
              name: 'shared',
              minShareCount: 6,
              maxModuleSize: 12_000,
              test: /mobile\/(components|lib)\/|lucide|packages\/core/,
              priority: 1,
            },
          ],
        },
      },
    },
  },
}));
