import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

function FailingScreen(): never {
  throw RENDER_ERROR;
}

test('a render error reaches the crash reporter', () => {
  const reportError = jest.fn();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();

  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <LocaleProvider locale="fr">
        <ErrorBoundary crashReporter={{ reportError, setUserId: jest.fn() }}>
          <FailingScreen />
        </ErrorBoundary>
      </LocaleProvider>
    </SafeAreaInsetsContext>,
  );

  expect(reportError).toHaveBeenCalledWith(RENDER_ERROR);
});
