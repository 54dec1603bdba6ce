import { createRoot } from 'react-dom/client';
import { StandinPage } from './StandinPage';
import './theme.css';
import './page.css';

createRoot(document.getElementById('root')!).render(<StandinPage />);
