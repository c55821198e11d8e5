import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React, { useState } from 'react';
import Notice from '@/components/common/Notice';
import {
  describeSectionSuggestion,
  type SectionSuggestion,
} from '@/presentation/routeRepair/sectionSuggestions';
import type { ActivityType } from '@/workout/model/activity';
import type { SectionRange } from './useSectionRange';

interface SectionSuggestionsProps {
  /** Never empty. */
  suggestions: readonly SectionSuggestion[];
  activityType: ActivityType;
  selection: SectionRange;
}

/** One suggested section at a time. Its action selects it, and then the next. */
const SectionSuggestions: React.FC<SectionSuggestionsProps> = ({
  suggestions,
  activityType,
  selection,
}) => {
  const [index, setIndex] = useState(0);
  const suggestion = suggestions[index];
  const isSelected =
    suggestion.fromSec === selection.fromSec && suggestion.toSec === selection.toSec;

  const handlePress = (): void => {
    const nextIndex = isSelected ? (index + 1) % suggestions.length : index;
    setIndex(nextIndex);
    selection.selectSuggestion(suggestions[nextIndex]);
  };
  const action = { label: isSelected ? 'Next' : 'Select', onPress: handlePress };
  return (
    <Notice
      icon={WandSparkles}
      message={describeSectionSuggestion(suggestion, activityType, selection.scale)}
      action={isSelected && suggestions.length === 1 ? undefined : action}
    />
  );
};

export default SectionSuggestions;
