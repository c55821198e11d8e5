import React from 'react';
import { StyleSheet, View } from 'react-native';
import StateMessage from './common/StateMessage';

/** A `StateMessage` centered in the free height of its page. */
const PageMessage: React.FC<React.ComponentProps<typeof StateMessage>> = (props) => (
  <View style={styles.container}>
    <StateMessage {...props} />
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});

export default PageMessage;
