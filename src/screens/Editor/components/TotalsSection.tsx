import React from 'react';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import type { DraftWorkout } from '@/editor/draft/draft';
import { SECONDARY_TOTAL_KINDS } from '@/editor/form/fields';
import type { FormView } from '@/presentation/editor/describeForm';
import ElevationOptions from './ElevationOptions';
import InputRow from './InputRow';

interface TotalsSectionProps {
  draft: DraftWorkout;
  fields: FormView['fields'];
  opensElevationOptions: boolean;
}

const TotalsSection: React.FC<TotalsSectionProps> = ({ draft, fields, opensElevationOptions }) => {
  const elevationOptions = (
    <ElevationOptions content={draft.content} isInitiallyOpen={opensElevationOptions} />
  );
  return (
    <>
      <SectionHeading title="Totals" />
      <RowGroup>
        {SECONDARY_TOTAL_KINDS.map(
          (kind) =>
            fields[kind] && (
              <React.Fragment key={kind}>
                <InputRow {...fields[kind]} iconKind={kind} />
                {kind === 'elevation' && elevationOptions}
              </React.Fragment>
            ),
        )}
      </RowGroup>
    </>
  );
};

export default TotalsSection;
