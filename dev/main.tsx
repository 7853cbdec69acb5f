import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { PreviewShell } from './panel/PreviewShell';
import { startPreview } from './preview/startPreview';
import './preview/phone.css';

/** A narrower window, such as the phone frame itself, shows only the app. */
const MIN_SHELL_WIDTH_PX = 720;

const root = createRoot(document.getElementById('root')!);

if (window.innerWidth >= MIN_SHELL_WIDTH_PX) {
  root.render(<PreviewShell />);
} else {
  root.render(<App services={await startPreview()} />);
}
