import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from '@/App';
import { readAppConfig } from '@/lib/config';
import { createDeviceServices } from '@/lib/device/createDeviceServices';
import MapLibreMapView from '@/lib/device/map/MapLibreMapView';

const config = readAppConfig();
const services = createDeviceServices(config.apiUrl, MapLibreMapView);

registerRootComponent(() => createElement(App, { config, services }));
