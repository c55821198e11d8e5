import { readFileSync } from 'node:fs';
import { PRIVACY_POLICY, PRIVACY_SUMMARY } from './privacyPolicy';

describe('the privacy policy', () => {
  it('is the same in the app and in the store listing, as Google Play requires', () => {
    const sections = PRIVACY_POLICY.flatMap(({ title, paragraphs }) => [
      `### ${title}`,
      ...paragraphs,
    ]);

    expect(readFileSync('docs/store-listing.md', 'utf8')).toContain(
      [PRIVACY_SUMMARY, ...sections].join('\n\n'),
    );
  });
});
