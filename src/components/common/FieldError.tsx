import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText';

interface FieldErrorProps {
  message: string;
}

const FieldError: React.FC<FieldErrorProps> = ({ message }) => (
  <AppText role="alert" aria-live="polite" variant="badge" color="error" style={styles.message}>
    {message}
  </AppText>
);

const styles = StyleSheet.create({
  message: { textAlign: 'right' },
});

export default FieldError;
