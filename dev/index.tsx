import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { browserServices } from './browser/browserServices';
import { demoCamera } from './demo/demoCamera';

declare global {
  interface Window {
    /** Set before the page loads by whatever drives it, to hand in services of its own. */
    standIns?: Partial<Services>;
  }
}

const root = createRoot(document.querySelector('main')!);
const demoBox = document.querySelector<HTMLInputElement>('#demo')!;

function render() {
  const camera = demoBox.checked ? demoCamera : browserServices.camera;
  // A phone has its models from the start. Camera setup reports a failure, and retries.
  camera.detector.load().catch(() => {});
  root.render(<App services={{ ...browserServices, camera, ...window.standIns }} />);
}

// The choice lives in the address, so that it survives a reload without being stored.
demoBox.checked = new URLSearchParams(location.search).has('demo');
demoBox.addEventListener('change', () => {
  history.replaceState(null, '', demoBox.checked ? '?demo' : '/');
  render();
});
render();
