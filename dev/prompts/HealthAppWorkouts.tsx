import { format } from 'date-fns/format';
import React, { useState } from 'react';
import Button from '@/components/common/Button';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import SearchField from '@/components/common/SearchField';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { joinWithDots } from '@/presentation/format/textFormat';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { InMemoryHealthStore } from '../fakes/InMemoryHealthStore';

const MAX_ROW_COUNT = 12;

interface HealthAppWorkoutsProps {
  store: InMemoryHealthStore;
}

/** The health app's list of every app's workouts, each with a button that deletes it. */
const HealthAppWorkouts: React.FC<HealthAppWorkoutsProps> = ({ store }) => {
  const [summaries, setSummaries] = useState(() => store.listExternally());
  const [searchText, setSearchText] = useState('');

  const handleDelete = (id: string): void => {
    store.deleteExternally(id);
    setSummaries(store.listExternally());
  };
  const rows = summaries
    .map(({ id, activityType, durationSec, startMs, sourceName }) => ({
      id,
      label: joinWithDots([
        ACTIVITY_APPEARANCE[activityType].label,
        formatElapsedTime(durationSec),
      ]),
      description: joinWithDots([format(startMs, 'd MMM yyyy, H:mm'), sourceName]),
    }))
    .filter(({ description }) => description.toLowerCase().includes(searchText.toLowerCase()))
    .slice(0, MAX_ROW_COUNT);

  return (
    <>
      <SearchField label="Date or app" text={searchText} onChangeText={setSearchText} />
      <RowGroup>
        {rows.map(({ id, label, description }) => (
          <ListRow
            key={id}
            label={label}
            description={description}
            trailing={
              <Button
                label="Delete"
                accessibilityLabel={`Delete ${label}, ${description}`}
                variant="destructive"
                isCompact
                onPress={() => handleDelete(id)}
              />
            }
          />
        ))}
        {rows.length === 0 && <ListRow label="No workouts found" />}
      </RowGroup>
    </>
  );
};

export default HealthAppWorkouts;
