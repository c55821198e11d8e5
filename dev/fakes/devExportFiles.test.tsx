import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '@/context/ThemeContext';
import { getOpenPrompt } from '../prompts/promptStore';
import { DEV_EXPORT_FILES } from './devExportFiles';

describe('DEV_EXPORT_FILES on a phone', () => {
  it('shows the summary as text, without a browser element', async () => {
    const file = await DEV_EXPORT_FILES.printPdfFile('run.pdf', '<h1>Running</h1>');

    void DEV_EXPORT_FILES.shareFile(file);
    render(<ThemeProvider>{getOpenPrompt()!.content}</ThemeProvider>);

    expect(screen.getByText('<h1>Running</h1>')).toBeOnTheScreen();
  });
});
