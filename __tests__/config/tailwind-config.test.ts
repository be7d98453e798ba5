import resolveConfig from 'tailwindcss/resolveConfig';
import tailwindConfig from '@/tailwind.config';

// NativeWind has a separate preset for phones, which the browser tests never load.
test('keeps the bundled monospace font under the native preset', () => {
  jest.replaceProperty(process, 'env', { ...process.env, NATIVEWIND_OS: 'android' });

  expect(resolveConfig(tailwindConfig).theme.fontFamily.mono).toBe('IBMPlexMono_500Medium');
});
