import React, { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppText from '@/components/common/AppText';
import DoubleTapGuard from '@/components/common/DoubleTapGuard';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import Sheet from '@/components/common/Sheet';
import { ThemeProvider } from '@/context/ThemeContext';
import { getOpenPrompt, subscribeToPrompts } from './promptStore';

/** Draws the open prompt above the app, as the system would. */
const PromptHost: React.FC = () => {
  const prompt = useSyncExternalStore(subscribeToPrompts, getOpenPrompt);
  if (!prompt) return null;
  return (
    <ThemeProvider>
      <SafeAreaProvider style={StyleSheet.absoluteFill}>
        <DoubleTapGuard>
          <Sheet key={prompt.title} title={prompt.title} onClose={() => prompt.onAnswer(null)}>
            {prompt.message !== undefined && (
              <AppText variant="paragraph" color="body">
                {prompt.message}
              </AppText>
            )}
            {prompt.content}
            <RowGroup>
              {prompt.choices.map((choice) => (
                <ListRow key={choice} label={choice} onPress={() => prompt.onAnswer(choice)} />
              ))}
            </RowGroup>
          </Sheet>
        </DoubleTapGuard>
      </SafeAreaProvider>
    </ThemeProvider>
  );
};

export default PromptHost;
