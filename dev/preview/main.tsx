// The browser preview's entry point: the app with stand-ins for the phone's capabilities.
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserServices } from './browserServices';
import { scaleText, setFontScale, unscaleText } from './fontScale';
import './preview.css';

const MAX_PHONE_WIDTH = 500;

// For the screenshot command.
Object.assign(window, { setFontScale, scaleText, unscaleText });

createRoot(document.getElementById('root')!).render(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <iframe className="phone-frame" title="Curlew" src={window.location.href} />
  ) : (
    <App services={createBrowserServices()} />
  )
);
