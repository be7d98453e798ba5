import { LICENSE_NOTICES } from '@/lib/settings/license-notices';
import { dependencies } from '@/package.json';

const findNotice = (name) => LICENSE_NOTICES.find((notice) => notice.name === name);

test('every dependency has a notice (if not, run `npm run generate:licenses`)', () => {
  expect(Object.keys(dependencies).filter((name) => !findNotice(name))).toEqual([]);
});

test.each(['nunito', 'ibm-plex-mono'])('the %s notice holds the Open Font License', (font) => {
  const text = findNotice(`@expo-google-fonts/${font}`).paragraphs.join('\n');

  expect(text).toContain('SIL OPEN FONT LICENSE Version 1.1');
});
