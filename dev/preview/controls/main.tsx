import { createRoot } from 'react-dom/client';
import { ControlPage } from './ControlPage';

createRoot(document.getElementById('controls')!).render(<ControlPage />);
