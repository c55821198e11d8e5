import { completeTask } from '@/utils/task';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildContent, buildRecord } from '@test/builders/workouts';
import { buildCardContent, describeCard, selectCardStats, toggleStatLabel } from './cardContent';

describe('buildCardContent', () => {
  it.each([
    ['Lake tempo', 'Card: Lake tempo · Running · 9 May 2026, Time 50:00'],
    ['Track 1', 'Card: Running · 9 May 2026, Time 50:00'],
  ])('gives a run titled "%s" its activity and date', (title, expectedText) => {
    const content = completeTask(
      buildCardContent(buildRecord(buildContent({ title })), METRIC_FORMAT),
    );

    expect(describeCard(content, selectCardStats(content, null))).toBe(expectedText);
  });
});

describe('toggleStatLabel', () => {
  it.each([
    ['adds a stat at the end', ['Time'], 'Pace', ['Time', 'Pace']],
    ['removes a chosen stat', ['Time', 'Pace'], 'Time', ['Pace']],
    ['keeps the only stat', ['Time'], 'Time', ['Time']],
    [
      'replaces the fourth stat',
      ['Time', 'Pace', 'Climb', 'Energy'],
      'Steps',
      ['Time', 'Pace', 'Climb', 'Steps'],
    ],
  ])('%s', (_title, labels, label, expectedLabels) => {
    expect(toggleStatLabel(labels, label)).toEqual(expectedLabels);
  });
});
