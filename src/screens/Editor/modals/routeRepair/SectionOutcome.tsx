import React from 'react';
import AppText from '@/components/common/AppText';
import ChangeRow from '@/components/common/ChangeRow';
import RowGroup from '@/components/common/RowGroup';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { SectionMethod } from '@/editor/routeRepair/planSection';
import { listStatChanges } from '@/presentation/repair/repairStats';
import {
  describeSectionChange,
  describeSectionEffect,
} from '@/presentation/routeRepair/describeSection';
import type { RoutePreview } from '@/presentation/routeRepair/routePreview';
import type { TotalCurve } from '@/workout/series/totalCurve';

interface SectionOutcomeProps {
  preview: RoutePreview;
  method: SectionMethod;
  recordedCurve: TotalCurve;
}

/** The section and the whole workout, before and after. */
const SectionOutcome: React.FC<SectionOutcomeProps> = ({
  preview: { section, before, after },
  method,
  recordedCurve,
}) => {
  const format = useDisplayFormat();
  const changes = listStatChanges(before, after, format).filter(
    (change) => change.before !== change.after,
  );
  return (
    <>
      <RowGroup>
        {[describeSectionChange(section, recordedCurve, format), ...changes].map((change) => (
          <ChangeRow key={change.label} {...change} />
        ))}
      </RowGroup>
      <AppText variant="small" color="secondary">
        {describeSectionEffect(section, method)}
      </AppText>
    </>
  );
};

export default SectionOutcome;
