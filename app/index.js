import './src/services/widgets/register';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
