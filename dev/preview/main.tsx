import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import { DevPanel } from '../panel/DevPanel';
import { exposeDevice } from '../panel/exposeDevice';
import { createPreviewDevice } from './createPreviewDevice';
import { renderBesideFrame, renderPhoneFrame, shouldShowPhoneFrame } from './phoneFrame';
import { renderPhonePage } from './renderPhonePage';

if (shouldShowPhoneFrame()) {
  renderPhoneFrame();
} else {
  const device = createPreviewDevice(new URLSearchParams(location.search));
  const services = createServices(device);
  exposeDevice(device, services);
  void renderPhonePage(<App services={services} />);
  renderBesideFrame(<DevPanel device={device} services={services} />);
}
