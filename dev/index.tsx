import './reportRendererVersion';
import { AppRegistry } from 'react-native';
import { App } from '../src/App';
import { createBrowserServices } from './browserServices';

const services = createBrowserServices(new URLSearchParams(location.search).get('sample'));

AppRegistry.registerComponent('Wearworth', () => () => <App services={services} />);
AppRegistry.runApplication('Wearworth', { rootTag: document.getElementById('root') });
