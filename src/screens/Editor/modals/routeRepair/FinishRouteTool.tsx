import React from 'react';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import FinishEditor, { FINISH_TITLES } from './FinishEditor';
import MissingRouteMessage from './MissingRouteMessage';

const FinishRouteTool: React.FC<RepairToolProps> = (toolProps) => {
  if (toolProps.content.route.length > 1) return <FinishEditor {...toolProps} />;
  return (
    <ToolLayout {...toolProps} {...FINISH_TITLES} command={null}>
      <MissingRouteMessage onClose={toolProps.onClose} />
    </ToolLayout>
  );
};

export default FinishRouteTool;
