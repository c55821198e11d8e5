import React from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { listStatChanges, type RepairStats } from '@/presentation/repair/repairStats';
import ChangeList from './ChangeList';

interface StatChangesProps {
  /** Both are undefined while they are being computed. */
  before: RepairStats | undefined;
  after: RepairStats | undefined;
}

const StatChanges: React.FC<StatChangesProps> = ({ before, after }) => {
  const format = useDisplayFormat();
  return <ChangeList changes={before && after ? listStatChanges(before, after, format) : null} />;
};

export default StatChanges;
