import React, { useMemo } from 'react';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Sheet from '@/components/common/Sheet';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { FilterSet } from '@/history/search/filter';
import { filterWorkouts, listByFrequency } from '@/history/search/filterWorkouts';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { formatCount } from '@/presentation/format/textFormat';
import BoundsFilter from '../components/BoundsFilter';
import DateFilter from '../components/DateFilter';
import MultiChoiceChips from '../components/MultiChoiceChips';
import { useFilterForm } from '../hooks/useFilterForm';

interface FilterSheetProps {
  initialFilter: FilterSet;
  /** The whole history, which supplies the activities and sources to choose from. */
  workouts: readonly IndexedWorkout[];
  /** The workouts that the live count starts from, so that it equals the count of the list. */
  textMatches: readonly IndexedWorkout[];
  /** Also called when the sheet is swiped away, so no choice is lost. */
  onApply: (filter: FilterSet) => void;
}

const FilterSheet: React.FC<FilterSheetProps> = ({
  initialFilter,
  workouts,
  textMatches,
  onApply,
}) => {
  const format = useDisplayFormat();
  const { filter, duration, distance, changeChoices, resetForm } = useFilterForm(initialFilter);
  const activityOptions = useMemo(() => listByFrequency(workouts, 'activityType'), [workouts]);
  const sourceOptions = useMemo(() => listByFrequency(workouts, 'sourceName'), [workouts]);
  const matchCount = filterWorkouts(textMatches, filter, format.units).length;

  const footer = (
    <>
      <Button label="Reset" variant="tinted" onPress={resetForm} />
      <Button
        label={`Show ${formatCount(matchCount, 'workout', format)}`}
        isDisabled={duration.error !== null || distance.error !== null}
        onPress={() => onApply(filter)}
        style={FOOTER_BUTTON_STYLE}
      />
    </>
  );

  return (
    <Sheet title="Filter" footer={footer} onClose={() => onApply(filter)}>
      <MultiChoiceChips
        title="Activity"
        options={activityOptions}
        selectedValues={filter.activityTypes}
        getLabel={(activityType) => ACTIVITY_APPEARANCE[activityType].label}
        onChange={(activityTypes) => changeChoices({ activityTypes })}
      />
      <DateFilter range={filter} onChange={changeChoices} />
      <BoundsFilter label="Duration" field={duration} />
      <BoundsFilter label="Distance" field={distance} />
      <MultiChoiceChips
        title="Source app"
        options={sourceOptions}
        selectedValues={filter.sources}
        getLabel={(sourceName) => sourceName}
        onChange={(sources) => changeChoices({ sources })}
      />
    </Sheet>
  );
};

export default FilterSheet;
