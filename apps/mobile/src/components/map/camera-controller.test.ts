import { CameraController } from './camera-controller';

const PICKUP = { lat: 12.9352, lng: 77.6245 };
const DROP = { lat: 12.9116, lng: 77.6474 };
const PANNED_CAMERA = { center: { lat: 12.94, lng: 77.63 }, zoom: 17 };

function matchCameraAt({ lat, lng }) {
  return expect.objectContaining({ center: { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) } });
}

/** Returns a controller that has made its first fit, with `moveCamera` cleared. */
function createController(initialProps = {}) {
  const moveCamera = jest.fn();
  const controller = new CameraController(moveCamera);
  const updateProps = (props) =>
    controller.updateViewport(
      { focusPoints: [PICKUP], recenterCount: 0, ...initialProps, ...props },
      { width: 360, height: 640 },
    );
  const panMap = () => {
    controller.handleGestureStart();
    controller.handleCameraIdle(PANNED_CAMERA);
  };
  updateProps({});
  moveCamera.mockClear();
  return { controller, moveCamera, updateProps, panMap };
}

describe('the camera', () => {
  it('stays still when a render repeats the same points', () => {
    const { moveCamera, updateProps } = createController();

    updateProps({ focusPoints: [{ ...PICKUP }] });

    expect(moveCamera).not.toHaveBeenCalled();
  });

  it('stays where the user panned it when the GPS position drifts by 20 m', () => {
    const { moveCamera, updateProps, panMap } = createController();
    panMap();

    updateProps({ focusPoints: [{ ...PICKUP, lat: PICKUP.lat + 0.00018 }] });

    expect(moveCamera).not.toHaveBeenCalled();
  });

  it('moves to new points after a pan', () => {
    const { moveCamera, updateProps, panMap } = createController();
    panMap();

    updateProps({ focusPoints: [DROP] });

    expect(moveCamera).toHaveBeenCalledWith(matchCameraAt(DROP), 450);
  });

  it('returns to the same points when recenterCount increases', () => {
    const { moveCamera, updateProps, panMap } = createController();
    panMap();

    updateProps({ recenterCount: 1 });

    expect(moveCamera).toHaveBeenCalledWith(matchCameraAt(PICKUP), 450);
  });

  it('repeats its move when the padding changes, which cancels an animation on Android', () => {
    const { moveCamera, updateProps } = createController();

    updateProps({ padding: { top: 50, bottom: 300 } });

    expect(moveCamera).toHaveBeenCalledWith(matchCameraAt(PICKUP), 450);
  });

  it('jumps to another city without an animation', () => {
    const { moveCamera, updateProps } = createController();
    const mumbai = { lat: 19.076, lng: 72.8777 };

    updateProps({ focusPoints: [mumbai] });

    expect(moveCamera).toHaveBeenCalledWith(matchCameraAt(mumbai), 0);
  });

  it('centres the pickup during a search', () => {
    const { moveCamera, updateProps } = createController({ focusPoints: [PICKUP, DROP], pickup: PICKUP });

    updateProps({ isSearching: true });

    expect(moveCamera).toHaveBeenCalledWith(matchCameraAt(PICKUP), 450);
  });
});

describe('the centre pin', () => {
  function createPinController() {
    const onMoveEnd = jest.fn();
    return { onMoveEnd, ...createController({ centerPin: { kind: 'drop', onMoveEnd } }) };
  }

  it('does not report its initial position', () => {
    const { controller, onMoveEnd } = createPinController();

    controller.handleCameraIdle({ center: PICKUP, zoom: 16 });

    expect(onMoveEnd).not.toHaveBeenCalled();
  });

  it('reports a position once, although the map settles on it twice', () => {
    const { controller, onMoveEnd, panMap } = createPinController();

    panMap();
    controller.handleCameraIdle(PANNED_CAMERA);

    expect(onMoveEnd.mock.calls).toEqual([[PANNED_CAMERA.center]]);
  });

  it('reports the position that the locate button leads to', () => {
    const { controller, onMoveEnd, updateProps } = createPinController();

    updateProps({ focusPoints: [DROP], recenterCount: 1 });
    controller.handleCameraIdle({ center: DROP, zoom: 16 });

    expect(onMoveEnd).toHaveBeenCalledWith(DROP);
  });

  it.each([
    ['the sheet grows', { top: 0, bottom: 240 }],
    ['a notice appears', { top: 68, bottom: 0 }],
  ])('keeps the chosen point when %s', (_cause, padding) => {
    const { moveCamera, updateProps, panMap } = createPinController();
    updateProps({ padding: { top: 0, bottom: 0 } });
    panMap();
    moveCamera.mockClear();

    updateProps({ padding });

    expect(moveCamera.mock.calls).toEqual([[PANNED_CAMERA, 0]]);
  });
});
