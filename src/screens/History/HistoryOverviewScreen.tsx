import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import Deferred from '@/components/Deferred';
import type { ScreenProps } from '@/navigation/routeParams';
import EmptyCalendar from './components/EmptyCalendar';
import HistoryBrowser from './components/HistoryBrowser';
import { useHistoryOverview } from './hooks/useHistoryOverview';

const HistoryOverviewScreen: React.FC<ScreenProps<'History'>> = ({ navigation }) => {
  const overview = useHistoryOverview();
  return (
    <Screen>
      <ScreenHeader title="History" onLeave={navigation.goBack} />
      {overview && overview.months.length > 0 ? (
        <HistoryBrowser overview={overview} />
      ) : (
        <Deferred>
          <ScrollBody>
            <EmptyCalendar />
          </ScrollBody>
        </Deferred>
      )}
    </Screen>
  );
};

export default HistoryOverviewScreen;
