// The entry point for a real phone with test purchases. Every other adapter is the device's own.
import {DevSettings} from 'react-native';
import {registerApp} from '../registerApp';
import {createDeviceServices} from '../src/services/createDeviceServices';
import {FakeBilling, PURCHASE_BEHAVIORS} from './standIns/FakeBilling';

const services = createDeviceServices();
const billing = new FakeBilling(services.clock);

for (const behavior of PURCHASE_BEHAVIORS) {
  DevSettings.addMenuItem(`Next purchase: ${behavior}`, () => {
    billing.purchaseBehavior = behavior;
  });
}

registerApp({...services, billing});
