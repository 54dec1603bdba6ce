import '@fontsource-variable/inter';
import { createRoot } from 'react-dom/client';

createRoot(document.getElementById('root')!).render(<h1>{document.title}</h1>);
