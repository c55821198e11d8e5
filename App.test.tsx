import { buildServices } from '@test/builders/services';
import { flushPromises } from '@test/renderApp';
import { render } from '@testing-library/react-native';
import { createAppServices } from '@/context/appServices';
import App from './App';

describe('App', () => {
  it('calls onReady only after the stored settings have been read', async () => {
    const onReady = jest.fn();
    render(<App services={createAppServices(buildServices())} onReady={onReady} />);
    expect(onReady).not.toHaveBeenCalled();

    await flushPromises();

    expect(onReady).toHaveBeenCalledTimes(1);
  });
});
