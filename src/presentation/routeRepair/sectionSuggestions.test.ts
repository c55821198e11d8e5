import { completeTask } from '@/utils/task';
import { analyzeContent } from '@test/builders/analysis';
import { buildRoute } from '@test/builders/repair';
import { buildContent, buildRange } from '@test/builders/workouts';
import { describeSectionSuggestion, listSectionSuggestions } from './sectionSuggestions';

const ROUTE = buildRoute([3000, 3]);
const ROUTE_WITH_GAP = ROUTE.filter((_, offsetSec) => offsetSec <= 600 || offsetSec >= 720);

describe('listSectionSuggestions', () => {
  it.each([
    [[], { route: ROUTE }],
    [[], { route: ROUTE.filter((_, offsetSec) => offsetSec % 60 === 0) }],
    [['There is no GPS from 10:00 to 12:00.'], { route: ROUTE_WITH_GAP }],
    [['There is no GPS from 0:00 to 3:00.'], { route: ROUTE.slice(180) }],
    [
      ['You moved while paused from 10:00 to 12:00.'],
      { route: ROUTE_WITH_GAP, pauses: [buildRange(600, 720)] },
    ],
    [['The pace jumps from 9:30 to 15:30.'], { route: buildRoute([600, 3], [300, 9], [2100, 3]) }],
  ])('gives %j', (expectedTexts, overrides) => {
    const content = buildContent(overrides);

    const suggestions = completeTask(
      listSectionSuggestions(content, analyzeContent(content).distanceCurve),
    );

    expect(suggestions.map(describeSectionSuggestion)).toEqual(expectedTexts);
  });
});
