import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { VehicleTopView } from '@/components/artwork';
import { GoogleMapView } from './google-map-view';

const mockMapHandle = { setCamera: jest.fn(), animateCamera: jest.fn(), getCamera: jest.fn() };
const mockOnMapRender = jest.fn();

// The library requires its native module on import.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    Marker: (props) => <View testID={`${props.identifier}-marker`} {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMapHandle);
      mockOnMapRender();
      return <View testID="map" {...props} />;
    },
  };
});

const PICKUP = { lat: 12.9352, lng: 77.6245 };
const DRIVER_START = { lat: 12.94, lng: 77.61 };
const DRIVER_EAST = { lat: 12.94, lng: 77.612 };

function renderLaidOutMap(props = {}) {
  render(<GoogleMapView accessibilityLabel="Map" focusPoints={[PICKUP]} pickup={PICKUP} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 640 } } });
}

function renderReadyMap(props = {}) {
  renderLaidOutMap(props);
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function renderMapWithDriver() {
  const store = createStore(() => DRIVER_START);
  const positionSource = { subscribe: store.subscribe, getSnapshot: store.getState };
  renderReadyMap({ driver: { mode: 'auto', positionSource, destination: PICKUP } });
  return { sendPing: (position) => act(() => store.setState(position)) };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function startRegionChange(details) {
  fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, details);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

it('uses the Google provider', () => {
  renderReadyMap();

  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
});

it('sends neither padding nor a camera before the native map is ready', () => {
  renderLaidOutMap({ padding: { top: 50, bottom: 300 } });

  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
  expect(mockMapHandle.setCamera).not.toHaveBeenCalled();
});

it('pads the ready map by the height of the sheet', () => {
  renderReadyMap({ padding: { top: 50, bottom: 300 } });

  expect(screen.getByTestId('map')).toHaveProp('mapPadding', { top: 50, bottom: 300, left: 0, right: 0 });
});

it('reports where a marker was dropped', () => {
  const onMarkerDragEnd = jest.fn();
  renderReadyMap({ onMarkerDragEnd });

  fireEvent(screen.getByTestId('pickup-marker'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 12.9, longitude: 77.6 } },
  });

  expect(onMarkerDragEnd).toHaveBeenCalledWith('pickup', { lat: 12.9, lng: 77.6 });
});

it('reports the camera target after a pan under the centre pin', async () => {
  const onMoveEnd = jest.fn();
  renderReadyMap({ centerPin: { kind: 'drop', onMoveEnd } });
  mockMapHandle.getCamera.mockResolvedValue({ center: { latitude: 12.9, longitude: 77.6 }, zoom: 16 });

  startRegionChange({ isGesture: true });
  await act(async () => screen.getByTestId('map').props.onRegionChangeComplete());

  expect(onMoveEnd).toHaveBeenCalledWith({ lat: 12.9, lng: 77.6 });
});

it('stops tracking view changes once a marker is drawn', () => {
  renderReadyMap();
  expect(screen.getByTestId('pickup-marker')).toHaveProp('tracksViewChanges', true);

  advanceTime(500);

  expect(screen.getByTestId('pickup-marker')).toHaveProp('tracksViewChanges', false);
});

describe('a driver ping', () => {
  it('moves the marker and the start of its line gradually', () => {
    const { sendPing } = renderMapWithDriver();

    sendPing(DRIVER_EAST);
    advanceTime(750);

    expect(screen.getByTestId('driver-marker').props.coordinate.longitude).toBeCloseTo(77.611, 6);
    expect(screen.getByTestId('polyline').props.coordinates[0].longitude).toBeCloseTo(77.611, 6);
  });

  it('turns the vehicle in the direction of travel', () => {
    const { sendPing } = renderMapWithDriver();

    sendPing(DRIVER_EAST);
    advanceTime(1500);

    expect(screen.UNSAFE_getByType(VehicleTopView).props.headingDegrees).toBe(90);
  });

  it('does not turn a parked vehicle whose position drifts by 3 m', () => {
    const { sendPing } = renderMapWithDriver();

    sendPing({ ...DRIVER_START, lng: DRIVER_START.lng + 0.00003 });
    advanceTime(1500);

    expect(screen.UNSAFE_getByType(VehicleTopView).props.headingDegrees).toBe(0);
  });

  it('does not re-render the map', () => {
    const { sendPing } = renderMapWithDriver();
    mockOnMapRender.mockClear();

    sendPing(DRIVER_EAST);
    advanceTime(1500);

    expect(mockOnMapRender).not.toHaveBeenCalled();
  });

  it('moves the camera when the last move was not a gesture', () => {
    const { sendPing } = renderMapWithDriver();
    startRegionChange({ isGesture: false });

    sendPing(DRIVER_EAST);

    expect(mockMapHandle.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('does not move the camera after a gesture', () => {
    const { sendPing } = renderMapWithDriver();
    startRegionChange({ isGesture: true });

    sendPing(DRIVER_EAST);

    expect(mockMapHandle.animateCamera).not.toHaveBeenCalled();
  });
});
