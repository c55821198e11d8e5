import React from 'react';
import Notice from '@/components/common/Notice';

/** A toast would be hidden behind the native modal of a tool or a sheet. */
const ApplyFailureNotice: React.FC = () => (
  <Notice tone="error" message="That didn’t work. Your workout is unchanged." />
);

export default ApplyFailureNotice;
