import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp.js';
import { createServices } from './src/services.js';

registerRootComponent(createApp(createServices()));
