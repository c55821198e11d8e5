import { METRIC_FORMAT } from '@test/builders/formats';
import { buildSummary } from '@test/builders/workouts';
import { getInitialTexts, reviewTexts } from './textForm';

function reviewName(title: string, storedTitle: string | null = null) {
  return reviewTexts({ title, notes: '' }, buildSummary({ title: storedTitle }), METRIC_FORMAT);
}

describe('getInitialTexts', () => {
  it('leaves the field empty for a generic name', () => {
    expect(getInitialTexts(buildSummary({ title: 'Track 1' })).title).toBe('');
  });
});

describe('reviewTexts', () => {
  it.each([
    [' Lake tempo ', null, { title: 'Lake tempo' }],
    ['Lake tempo ', 'Lake tempo', {}],
    ['', 'Lake tempo', { title: '' }],
  ])('for the name %j, stored as %j, gives the changes %j', (title, storedTitle, expected) => {
    expect(reviewName(title, storedTitle).changes).toEqual(expected);
  });

  it('says by how much a name is too long', () => {
    expect(reviewName('a'.repeat(103)).errors.title).toBe('Shorten this by 3 characters.');
  });

  it('accepts a long name from a file while it is unchanged', () => {
    expect(reviewName('a'.repeat(103), 'a'.repeat(103)).errors.title).toBeNull();
  });

  it('says how a typed generic name will be shown', () => {
    expect(reviewName('Track 1').nameHint).toMatch(/shows as “Running”/);
  });
});
