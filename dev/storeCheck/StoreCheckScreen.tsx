import React, { useState } from 'react';
import { Platform } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import ProgressBar from '@/components/common/ProgressBar';
import RowGroup from '@/components/common/RowGroup';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import StatusBarScrim from '@/components/StatusBarScrim';
import { SPACE_SCALE } from '@/constants/theme';
import { useTopInset } from '@/hooks/useTopInset';
import { STORE_TEXTS } from '@/presentation/store/storeTexts';
import AssumptionRow from './AssumptionRow';
import { describeError, runStoreCheck, SCENARIOS_BY_PLATFORM } from './runStoreCheck';
import type { CheckTarget, ScenarioResult } from './storeScenario';

interface StoreCheckScreenProps {
  target: CheckTarget;
}

const StoreCheckScreen: React.FC<StoreCheckScreenProps> = ({ target }) => {
  const paddingTop = useTopInset() + SPACE_SCALE.lg;
  const [platform] = useState(() => target.createStore().capabilities.platform);
  const [results, setResults] = useState<readonly ScenarioResult[]>([]);
  const [state, setState] = useState<'idle' | 'running' | 'done' | { errorText: string }>('idle');
  const scenarios = SCENARIOS_BY_PLATFORM[platform];
  const testedCount = scenarios.filter((scenario) => scenario.run).length;
  const heldCount = results.filter(({ outcome }) => outcome === 'held').length;

  const handleRun = (): void => {
    setResults([]);
    setState('running');
    runStoreCheck(target, (result) => setResults((previous) => [...previous, result])).then(
      () => setState('done'),
      (error) => setState({ errorText: describeError(error) }),
    );
  };

  return (
    <Screen>
      <StatusBarScrim />
      <ScrollBody contentContainerStyle={{ paddingTop }}>
        <AppText role="heading" variant="title">
          Store check
        </AppText>
        <AppText variant="paragraph" color="body">
          {`Saves test workouts to ${STORE_TEXTS[platform].storeName}, reads them back and deletes them. It changes no other workout. Keep the app open until it ends.`}
        </AppText>
        {Platform.OS === 'web' && (
          <Notice tone="info" message="A browser has no health store, so this checks a stand-in." />
        )}
        {state === 'running' && (
          <ProgressBar label="Checking" fraction={results.length / scenarios.length} />
        )}
        {state === 'done' && (
          <Notice
            tone={heldCount === testedCount ? 'info' : 'warning'}
            message={`${heldCount} of ${testedCount} held. The test workouts are deleted.`}
          />
        )}
        {typeof state === 'object' && (
          <Notice
            tone="error"
            message={`The check stopped. Run it again to delete any test workout that is left. ${state.errorText}`}
          />
        )}
        <RowGroup>
          {scenarios.map(({ assumption }, index) => (
            <AssumptionRow key={assumption} assumption={assumption} result={results.at(index)} />
          ))}
        </RowGroup>
      </ScrollBody>
      <FooterBar>
        <Button
          label="Run check"
          isBusy={state === 'running'}
          onPress={handleRun}
          style={FOOTER_BUTTON_STYLE}
        />
      </FooterBar>
    </Screen>
  );
};

export default StoreCheckScreen;
