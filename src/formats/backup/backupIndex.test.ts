import { buildContent, buildRange } from '@test/builders/workouts';
import { formatIndexRow } from './backupIndex';

describe('formatIndexRow', () => {
  it('gives the local start and whole numbers', () => {
    const content = buildContent({
      ...buildRange(0, 600),
      timeZone: 'Asia/Tokyo',
      title: 'Lake loop',
      totals: { distance: 2000.4, energy: 151.6 },
    });

    expect(formatIndexRow(content, ['route'], 'workouts/a.fit')).toBe(
      '2026-05-09 14:30:00,UTC+09:00,running,"Lake loop",600,2000,152,,,route,workouts/a.fit\r\n',
    );
  });

  it.each([
    ['=HYPERLINK("x")', `"'=HYPERLINK(""x"")"`],
    ['\t+41 run', `"'+41 run"`],
    ['-5° and snow', `"'-5° and snow"`],
    ['@home', `"'@home"`],
    ['easy;=1+1', `"easy;'=1+1"`],
    ['easy\n=1+1', '"easy =1+1"'],
    ['10/5', `"'10/5"`],
    ['007', `"'007"`],
    ['5E3', `"'5E3"`],
    ['May 5', `"'May 5"`],
    ['6:30 am', `"'6:30 am"`],
    ['true', `"'true"`],
    ['5k, easy', '"5k, easy"'],
    ['Üetliberg 🏃', '"Üetliberg 🏃"'],
  ])('writes the name %j as %s', (title, expected) => {
    expect(formatIndexRow(buildContent({ title }), [], 'a.fit')).toContain(`,running,${expected},`);
  });
});
