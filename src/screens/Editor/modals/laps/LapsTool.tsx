import React, { useState } from 'react';
import SegmentedControl from '@/components/common/SegmentedControl';
import { useDisplayFormat } from '@/context/SettingsContext';
import { parseLapRule, proposeLapInterval } from '@/presentation/repair/describeLaps';
import { getIntervalTitle, listLapChanges } from '@/presentation/repair/lapsPreview';
import type { LapRule } from '@/workout/edits/relapWorkout';
import ChangeList from '../repair/ChangeList';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import { useDirtyReport } from '../repair/useDirtyReport';
import { useRangePreview } from '../repair/useRangePreview';
import IntervalField from './IntervalField';
import LapList from './LapList';
import LapsMap from './LapsMap';
import MarkEditor from './MarkEditor';
import { useLapMarks } from './useLapMarks';
import { useLapsPreview } from './useLapsPreview';

const MODE_OPTIONS = [
  { value: 'marks', label: 'Marks' },
  { value: 'distance', label: 'By distance' },
  { value: 'time', label: 'By time' },
] as const;

const LapsTool: React.FC<RepairToolProps> = ({ content, onDirtyChange, ...layoutProps }) => {
  const format = useDisplayFormat();
  const rangePreview = useRangePreview(content, 'prorate');
  const marks = useLapMarks(content);
  const [mode, setMode] = useState<LapRule['by']>('marks');
  const [intervalRule, setIntervalRule] = useState<LapRule | null>(null);
  const rule = mode === 'marks' ? marks.rule : intervalRule;
  const recorded = useLapsPreview(content, null);
  const preview = useLapsPreview(content, rule);
  const isDistanceDivided = rangePreview?.curves.distance?.resolution === 'fine';
  const canApply = rule !== null && (mode !== 'marks' || marks.isValid);
  useDirtyReport(marks.rule !== null, onDirtyChange);

  const handleSelectMode = (newMode: LapRule['by']): void => {
    setMode(newMode);
    if (newMode === 'marks') return;
    const text = proposeLapInterval(content, newMode, format);
    setIntervalRule(parseLapRule(text, newMode, content, format).rule);
  };

  return (
    <ToolLayout
      {...layoutProps}
      title="Laps"
      subtitle={mode === 'marks' ? 'Select a lap to edit' : 'Replaces all laps'}
      command={canApply ? { type: 'laps', elapsedMs: content.endMs - content.startMs, rule } : null}
      map={content.route.length > 0 && <LapsMap content={content} preview={preview} />}
    >
      <SegmentedControl
        label="Laps from"
        options={MODE_OPTIONS.filter(({ value }) => value !== 'distance' || isDistanceDivided)}
        selectedValue={mode}
        onSelect={handleSelectMode}
      />
      {mode === 'marks' ? (
        <MarkEditor
          content={content}
          preview={rangePreview}
          marks={marks}
          title={preview ? getIntervalTitle(preview, marks.lapIndex) : ''}
        />
      ) : (
        <IntervalField key={mode} content={content} measure={mode} onChange={setIntervalRule} />
      )}
      <ChangeList changes={recorded && preview && listLapChanges(recorded, preview, format)} />
      {preview && preview.laps.length > 0 && (
        <LapList
          laps={preview.laps}
          selectedIndex={mode === 'marks' ? marks.lapIndex : null}
          onSelect={marks.selectLap}
        />
      )}
    </ToolLayout>
  );
};

export default LapsTool;
