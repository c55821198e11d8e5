import React from 'react';
import AppText from '@/components/common/AppText';

/** Text that ignores the system text size, because the card is an image of a fixed size. */
const CardText: React.FC<React.ComponentProps<typeof AppText>> = (textProps) => (
  <AppText allowFontScaling={false} {...textProps} />
);

export default CardText;
