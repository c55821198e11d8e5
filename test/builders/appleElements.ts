import { formatAppleTime } from './archives';

// Elements inside a `Workout` of an Apple Health export.

export function formatLapEvent(
  type: string,
  offsetSec: number,
  durationSec: number,
  children: string,
) {
  const tag = formatEvent(type, offsetSec, `duration="${durationSec / 60}" durationUnit="min"`);
  return `${tag.replace('/>', '>')}${children}</WorkoutEvent>`;
}

export function formatActivity(fromSec: number, toSec: number, children: string) {
  const times = `startDate="${formatAppleTime(fromSec)}" endDate="${formatAppleTime(toSec)}"`;
  return `<WorkoutActivity uuid="${fromSec}" ${times}>${children}</WorkoutActivity>`;
}

export function formatEvent(type: string, offsetSec: number, attributes = '') {
  return `<WorkoutEvent type="HKWorkoutEventType${type}" date="${formatAppleTime(offsetSec)}" ${attributes}/>`;
}

export function formatMetadata(key: string, value: string) {
  return `<MetadataEntry key="${key}" value="${value}"/>`;
}
