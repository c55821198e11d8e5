import React from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import AppText from './AppText';

interface FieldErrorProps {
  message: string;
}

const FieldError: React.FC<FieldErrorProps> = ({ message }) => {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="badge" color="error" style={styles.message}>
      {message}
    </AppText>
  );
};

const styles = StyleSheet.create({
  message: { textAlign: 'right' },
});

export default FieldError;
