import { fireEvent, render, screen } from '@testing-library/react-native';

import SiteMap from './SiteMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const NEW_COORDINATE = { latitude: 45, longitude: -73 };

const getElement = type => screen.root.findByType(type);

function renderMap(props) {
  const animateCamera = jest.fn();
  render(<SiteMap lat={44.5} lng={-72.5} {...props} />, {
    createNodeMock: () => ({ animateCamera }),
  });
  return { animateCamera };
}

test('draws the pin at lat and lng', () => {
  renderMap();

  expect(getElement('Marker')).toHaveProp('coordinate', {
    latitude: 44.5,
    longitude: -72.5,
  });
});

test('uses the dark map when isDark is set', () => {
  renderMap({ isDark: true });

  expect(getElement('MapView')).toHaveProp('userInterfaceStyle', 'dark');
});

test('ignores touches without onPinMove', () => {
  renderMap();

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});

test('enables panning and dragging with onPinMove', () => {
  renderMap({ onPinMove: jest.fn() });

  expect(getElement('MapView')).toHaveProp('scrollEnabled', true);
  expect(getElement('Marker')).toHaveProp('draggable', true);
});

test.each([
  ['MapView', 'press'],
  ['MapView', 'poiClick'],
  ['Marker', 'dragEnd'],
])('moves the pin on %s %s', (type, eventName) => {
  const onPinMove = jest.fn();
  renderMap({ onPinMove });

  fireEvent(getElement(type), eventName, {
    nativeEvent: { coordinate: NEW_COORDINATE },
  });

  expect(onPinMove).toHaveBeenCalledWith({ lat: 45, lng: -73 });
});

test('does not move the pin when the pin itself is tapped', () => {
  const onPinMove = jest.fn();
  renderMap({ onPinMove });

  fireEvent.press(getElement('MapView'), {
    nativeEvent: { action: 'marker-press', coordinate: NEW_COORDINATE },
  });

  expect(onPinMove).not.toHaveBeenCalled();
});

test('centers the camera on changed coordinates', () => {
  const { animateCamera } = renderMap();
  fireEvent(getElement('MapView'), 'mapReady');

  screen.rerender(<SiteMap lat={45} lng={-73} />);

  expect(animateCamera.mock.lastCall[0]).toEqual({ center: NEW_COORDINATE });
});

test('does not move the camera before the map is ready', () => {
  const { animateCamera } = renderMap();

  screen.rerender(<SiteMap lat={45} lng={-73} />);

  expect(animateCamera).not.toHaveBeenCalled();
});
