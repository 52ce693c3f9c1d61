import './global.css';
import { registerRootComponent } from 'expo';
import { startPhone } from './src/device/start-phone';
import { applyFontScale } from './src/page/font-scale';
import { PhonePage } from './src/page/phone-page';
import { SIDE_BY_SIDE_MIN_WIDTH, SideBySidePage } from './src/page/side-by-side-page';
import { parsePreviewSettings } from './src/preview-settings';

const query = new URLSearchParams(window.location.search);

if (query.has('phone') || window.innerWidth < SIDE_BY_SIDE_MIN_WIDTH) {
  const settings = parsePreviewSettings(query);
  if (settings.fontScale !== 1) applyFontScale(settings.fontScale);
  const services = startPhone(settings);
  registerRootComponent(() => <PhonePage services={services} showToasts={settings.toasts === 'on'} />);
} else {
  registerRootComponent(SideBySidePage);
}
