import './noEval.web';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {App} from './App';
import './theme/fonts.css';
import './theme/page.css';

// Without this, the controls of hidden tabs stay reachable by keyboard.
enableScreens();

const root = document.getElementById('root');
if (root) createRoot(root).render(<App />);
