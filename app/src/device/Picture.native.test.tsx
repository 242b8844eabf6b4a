import {fireEvent, render, screen} from '@testing-library/react-native';
import {Picture} from './Picture';

test('a picture is named, sends its headers to the native view, and reports a failure', () => {
  const source = {uri: 'https://audit.test/photos/1', headers: {Authorization: 'Bearer token'}};
  const onError = jest.fn();
  render(<Picture {...source} label="Ramp" style={{width: 96, height: 96}} onError={onError} />);

  const picture = screen.getByRole('img', {name: 'Ramp'});
  const nativeView = picture.find(
    node => typeof node.type === 'string' && 'onFastImageError' in node.props,
  );
  expect(nativeView.props.source).toMatchObject({
    uri: source.uri,
    headers: [{name: 'Authorization', value: 'Bearer token'}],
  });
  fireEvent(nativeView, 'fastImageError');
  expect(onError).toHaveBeenCalledTimes(1);
});
