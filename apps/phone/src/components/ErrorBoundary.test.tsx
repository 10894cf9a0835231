import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { reportCrash } from '@/services/device/crashReports.service';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('@/services/device/crashReports.service');

test('a failing screen is reported, leaves the rest running, and can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let failure = new Error('Broken');
  function Fragile() {
    if (failure) throw failure;
    return <AppText>Working again</AppText>;
  }
  renderScreen(() => (
    <>
      <ErrorBoundary>
        <Fragile />
      </ErrorBoundary>
      <AppText>Tab bar</AppText>
    </>
  ));
  expect(screen.getByText('Tab bar')).toBeOnTheScreen();
  expect(reportCrash).toHaveBeenCalledWith(failure);

  failure = null;
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Working again')).toBeOnTheScreen();
});
