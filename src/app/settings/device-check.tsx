export { DeviceCheckScreen as default } from '../../screens/device-check/DeviceCheckScreen';
