import {registerApp} from './registerApp';
import {createDeviceServices} from './src/services/createDeviceServices';

registerApp(createDeviceServices());
