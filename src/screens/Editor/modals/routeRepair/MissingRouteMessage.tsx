import RouteOff from 'lucide-react-native/icons/route-off';
import React from 'react';
import Button from '@/components/common/Button';
import PageMessage from '@/components/PageMessage';

interface MissingRouteMessageProps {
  onClose: () => void;
}

const MissingRouteMessage: React.FC<MissingRouteMessageProps> = ({ onClose }) => (
  <PageMessage
    icon={RouteOff}
    title="This tool needs the route"
    message="Allow access to this workout’s route in the editor, or import one from a file."
  >
    <Button label="Back to editor" variant="tinted" onPress={onClose} />
  </PageMessage>
);

export default MissingRouteMessage;
