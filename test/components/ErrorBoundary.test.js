import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import ErrorBoundary from '../../components/ErrorBoundary';

jest.mock('../../components/Icon', () => () => null);

const renderError = new Error('render failed');
const onError = jest.fn();
const Content = jest.fn();

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw renderError;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
});

it('reports a render error', () => {
  expect(onError).toHaveBeenCalledWith(renderError);
});

it('renders its children again on retry', () => {
  Content.mockImplementation(() => <Text>Projects</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Projects')).toBeOnTheScreen();
});
