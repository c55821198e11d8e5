import { completeTask } from '@/utils/task';
import { analyzeContent } from '@test/builders/analysis';
import { buildRoute } from '@test/builders/repair';
import { buildContent, buildRange } from '@test/builders/workouts';
import { METRIC_FORMAT } from '@test/builders/formats';
import { createDistanceScale } from '../repair/timelineScale';
import { describeSectionSuggestion, listSectionSuggestions } from './sectionSuggestions';

const ROUTE = buildRoute([3000, 3]);
const ROUTE_WITH_GAP = ROUTE.filter((_, offsetSec) => offsetSec <= 600 || offsetSec >= 720);
const ROUTE_WITH_DRIFT = buildRoute([600, 3], [300, 9], [2100, 3]);

function listSuggestionTexts(overrides) {
  const content = buildContent(overrides);
  const { distanceCurve } = analyzeContent(content);
  const scale = createDistanceScale(content, distanceCurve, METRIC_FORMAT);
  return completeTask(listSectionSuggestions(content, distanceCurve)).map((suggestion) =>
    describeSectionSuggestion(suggestion, content.activityType, scale),
  );
}

describe('listSectionSuggestions', () => {
  it.each([
    [[], { route: ROUTE }],
    [[], { route: ROUTE.filter((_, offsetSec) => offsetSec % 60 === 0) }],
    [['From 10:00 to 12:00 there is no GPS.'], { route: ROUTE_WITH_GAP }],
    [['From 0:00 to 3:00 there is no GPS.'], { route: ROUTE.slice(180) }],
    [
      ['From 10:00 to 12:00 you moved while paused.'],
      { route: ROUTE_WITH_GAP, pauses: [buildRange(600, 720)] },
    ],
    [['From 1.71 km to 4.59 km the pace jumps.'], { route: ROUTE_WITH_DRIFT }],
    [
      ['From 1.71 km to 4.59 km the speed jumps.'],
      { route: ROUTE_WITH_DRIFT, activityType: 'cycling' },
    ],
  ])('gives %j', (expectedTexts, overrides) => {
    expect(listSuggestionTexts(overrides)).toEqual(expectedTexts);
  });
});
