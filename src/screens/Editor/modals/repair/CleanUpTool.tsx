import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { useState } from 'react';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import Skeleton from '@/components/common/Skeleton';
import SwitchRow from '@/components/common/SwitchRow';
import MetricIcon, { type MetricIconKind } from '@/components/MetricIcon';
import PageMessage from '@/components/PageMessage';
import { CORNER_RADII } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { describeCleanUpScope } from '@/presentation/repair/describeCleanUpScope';
import type { CleanUpKind } from '@/workout/detectors/findings';
import { CLEAN_UP_KINDS } from '@/workout/edits/cleanUpWorkout';
import CleanUpMap from './CleanUpMap';
import StatChanges from './StatChanges';
import ToolLayout, { type RepairToolProps } from './ToolLayout';
import { useCleanUpPreview } from './useCleanUpPreview';

const ICON_KINDS: Record<CleanUpKind, MetricIconKind> = {
  gps: 'distance',
  altitude: 'elevation',
  heartRate: 'heartRate',
  power: 'power',
  stops: 'time',
};

const CleanUpTool: React.FC<RepairToolProps> = ({
  content,
  originals,
  hasSecondPart,
  request,
  ...layoutProps
}) => {
  const { haptics } = useServices();
  const [kinds, setKinds] = useState(request.cleanUpKinds ?? CLEAN_UP_KINDS);
  const { omissions, emptyTitle, emptyMessage } = describeCleanUpScope(
    content,
    originals,
    hasSecondPart,
  );
  const { inspection, cleaned } = useCleanUpPreview(content, kinds);
  const enabledFindings = inspection?.findings.filter(({ kind }) => kinds.includes(kind)) ?? [];
  const canApply = enabledFindings.length > 0 && cleaned?.kinds === kinds;

  const handleSwitch = (kind: CleanUpKind, isOn: boolean): void => {
    haptics.playSelection();
    setKinds(isOn ? [...kinds, kind] : kinds.filter((otherKind) => otherKind !== kind));
  };

  return (
    <ToolLayout
      {...layoutProps}
      title="Clean up"
      subtitle={inspection ? 'Spikes and long stops' : 'Checking…'}
      command={
        canApply ? { type: 'cleanUp', kinds: enabledFindings.map(({ kind }) => kind) } : null
      }
      map={
        content.route.length > 0 && (
          <CleanUpMap
            content={content}
            cleanContent={cleaned?.content ?? content}
            findings={enabledFindings}
          />
        )
      }
    >
      {omissions.map((message) => (
        <Notice key={message} message={message} />
      ))}
      {inspection?.findings.length === 0 ? (
        <PageMessage
          icon={omissions.length > 0 ? SearchX : CircleCheck}
          color={omissions.length > 0 ? undefined : 'success'}
          title={emptyTitle}
          message={emptyMessage}
        >
          <Button label="Back to editor" variant="tinted" onPress={layoutProps.onClose} />
        </PageMessage>
      ) : (
        <>
          {inspection ? (
            <RowGroup>
              {inspection.findings.map(({ kind, title, effect }) => (
                <SwitchRow
                  key={kind}
                  label={title}
                  description={effect}
                  leading={<MetricIcon kind={ICON_KINDS[kind]} />}
                  isOn={kinds.includes(kind)}
                  onChange={(isOn) => handleSwitch(kind, isOn)}
                />
              ))}
            </RowGroup>
          ) : (
            <Skeleton height={76} radius={CORNER_RADII.card} />
          )}
          <StatChanges before={inspection?.stats} after={cleaned?.stats} />
        </>
      )}
    </ToolLayout>
  );
};

export default CleanUpTool;
