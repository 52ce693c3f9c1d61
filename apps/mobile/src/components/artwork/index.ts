export { Illustration, type IllustrationName } from './illustration';
export { Logo } from './logo';
export { VehicleSideView } from './vehicle-side-view';
export { VehicleTopView } from './vehicle-top-view';
export { WelcomeIllustration } from './welcome-illustration';
