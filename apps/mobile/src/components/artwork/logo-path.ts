export const LOGO_VIEW_BOX_SIZE = 96;

const BODY =
  'M7 62l1.6-28C9.3 22.5 16 17 27 17h37c6.5 0 10.5 3 12.7 8.5L84 44c2.7 2.7 4 6.5 3.8 11.7A15 15 0 0 0 66.1 67H39.9a15 15 0 0 0-29.8 0C8 66.5 7 65 7 62z';
const PASSENGER_DOOR = 'M33 27c-3.5 0-5 1.7-5 5v10c0 2 1 3 3 3 5 0 7.5 2 9.5 6l2.5 5c1 2 2 3 4.5 3H51V27z';
const DRIVER_DOOR = 'M56 27v32h4c2.5 0 3.8-1 4.6-3.3L68 47c.6-1.4 1.5-2 3-2h7l-6-15c-.9-2.2-2.2-3-4.5-3z';
const REAR_WINDOW = 'M19 28c-2.7 0-4 1.7-4.2 4.5l-.2 4.5c0 1.4.7 2 2 2H20c1.4 0 2-.6 2-2v-7c0-1.4-.6-2-2-2z';

function createWheelPath(centerX: number): string {
  return `M${centerX} 58a11 11 0 1 0 0 22 11 11 0 0 0 0-22zm0 7a4 4 0 1 1 0 8 4 4 0 0 1 0-8z`;
}

/** An autorickshaw in one colour, for the even-odd fill rule. The app icons are rendered from it too. */
export const LOGO_PATH = [
  BODY,
  PASSENGER_DOOR,
  DRIVER_DOOR,
  REAR_WINDOW,
  createWheelPath(25),
  createWheelPath(81),
].join('');
