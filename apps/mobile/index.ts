import { registerRootComponent } from 'expo';
import App from './App';
import './src/styles/tailwind.css';

registerRootComponent(App);
