// The browser preview's entry point: the app with stand-ins for the phone's capabilities.
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserServices } from './browserServices';
import './preview.css';

const MAX_PHONE_WIDTH = 500;

createRoot(document.getElementById('root')!).render(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <iframe className="phone-frame" title="Curlew" src={window.location.href} />
  ) : (
    <App services={createBrowserServices()} />
  )
);
